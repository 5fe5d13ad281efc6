import type { Settings } from "../../validation";
import type { Point } from "./distance";

type Sexagesimal = { degrees: number; minutes: number; secondParts: number; negative: boolean };

/**
 * Splits an angle into degrees, minutes and parts of a second. It rounds once, before splitting,
 * so 60 seconds or 60 minutes cannot come out, and a value that rounds to zero has no sign.
 */
export const toSexagesimal = (angle: number, partsPerSecond: number): Sexagesimal => {
  const perMinute = 60 * partsPerSecond;
  const parts = Math.round(Math.abs(angle) * 60 * perMinute);
  const wholeMinutes = Math.floor(parts / perMinute);
  return {
    degrees: Math.floor(wholeMinutes / 60),
    minutes: wholeMinutes % 60,
    secondParts: parts % perMinute,
    negative: angle < 0 && parts > 0,
  };
};

const decimal = (angle: number): string => angle.toFixed(6).replace(/^-(?=0\.0+$)/, "");

const dms = (angle: number, positive: string, negative: string): string => {
  const parts = toSexagesimal(angle, 100);
  const minutes = String(parts.minutes).padStart(2, "0");
  const seconds = (parts.secondParts / 100).toFixed(2).padStart(5, "0");
  return `${parts.degrees}°${minutes}'${seconds}"${parts.negative ? negative : positive}`;
};

export const formatCoordinates = ({ lat, lon }: Point, format: Settings["coordFormat"]): string =>
  format === "dms"
    ? `${dms(lat, "N", "S")} ${dms(lon, "E", "W")}`
    : `${decimal(lat)}, ${decimal(lon)}`;

export const formatAccuracy = (accuracyM: number): string => `±${Math.ceil(accuracyM)} m`;
