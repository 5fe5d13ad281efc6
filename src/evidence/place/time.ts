import { lightFormat } from "date-fns/lightFormat";

import type { TimeAndPlace, StampStyle } from "../../validation";

type When = Pick<TimeAndPlace, "createdAt" | "tzOffsetMin">;
type TimeStyle = Pick<StampStyle, "clock24h" | "datePattern"> & {
  words: Pick<StampStyle["words"], "am" | "pm">;
};

const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const formatOffset = (tzOffsetMin: number): string => {
  const minutes = Math.abs(tzOffsetMin);
  const sign = tzOffsetMin < 0 ? "-" : "+";
  return `${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
};

/** With "UTC" in front, since `09:00:22 -05:00` reads as a span of time. */
export const formatZone = (tzOffsetMin: number): string => `UTC${formatOffset(tzOffsetMin)}`;

/** The instant at which UTC reads as the capture's own clock did. */
export const wallMs = (when: When): number =>
  Date.parse(when.createdAt) + when.tzOffsetMin * 60_000;

/** The date and time on the capture's own clock, whatever zone this code runs in. */
export const wallTime = (when: When): { date: string; time: string; millis: string } => {
  const iso = new Date(wallMs(when)).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 19), millis: iso.slice(20, 23) };
};

const twelveHour = (time: string, { am, pm }: TimeStyle["words"]): string => {
  const hour = Number(time.slice(0, 2));
  return `${twoDigits(hour % 12 || 12)}${time.slice(2)} ${hour < 12 ? am : pm}`;
};

/** `date` is an ISO date. Local noon is on the same day in every zone, daylight saving or not. */
export const formatDate = (date: string, style?: TimeStyle): string =>
  style?.datePattern ? lightFormat(new Date(`${date}T12:00:00`), style.datePattern) : date;

export const formatTimeOfDay = (when: When, style?: TimeStyle): string => {
  const { time } = wallTime(when);
  return style && !style.clock24h ? twelveHour(time, style.words) : time;
};

/** Without a style: the ISO date and the 24 h clock. */
export const formatTime = (when: When, style?: TimeStyle): string =>
  `${formatDate(wallTime(when).date, style)} ${formatTimeOfDay(when, style)} ${formatZone(when.tzOffsetMin)}`;

export const formatAge = (ageMs: number): string =>
  ageMs < 120_000 ? `${Math.ceil(ageMs / 1000)} s` : `${Math.ceil(ageMs / 60_000)} min`;

const SPAN_UNITS = [
  ["d", 86_400_000],
  ["h", 3_600_000],
  ["min", 60_000],
] as const;

/** To the nearest of the largest unit of which it has about two. */
export const formatTimeSpan = (ms: number): string => {
  const [unit, length] = SPAN_UNITS.find(([, each]) => ms >= 1.99 * each) ?? ["s", 1000];
  return `${Math.round(ms / length)} ${unit}`;
};

export const formatDuration = (seconds: number): string => {
  const whole = Math.floor(seconds);
  return `${twoDigits(Math.floor(whole / 60))}:${twoDigits(whole % 60)}`;
};

/** A finished clip's length, to the nearest second and never 00:00. */
export const formatClipLength = (seconds: number): string =>
  formatDuration(Math.max(1, Math.round(seconds)));
