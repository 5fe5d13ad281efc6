import type { Settings } from "../../validation";

export const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = 2.23694;

export const NO_READING = "—";

export const formatSpeed = (speedMps: number | null, unit: Settings["speedUnit"]): string => {
  if (speedMps === null || speedMps < 0) return NO_READING;
  return unit === "kmh"
    ? `${Math.round(speedMps * KMH_PER_MPS)} km/h`
    : `${Math.round(speedMps * MPH_PER_MPS)} mph`;
};
