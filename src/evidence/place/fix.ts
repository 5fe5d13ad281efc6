import type { AltitudeDatum, Clock, HeldFix, LocationFix } from "../../validation";

export const FRESH_FOR_MS = 10_000;
const KEPT_FOR_MS = 3_600_000;
export const CLOCK_TOLERANCE_MS = 10_000;
const COARSE_OVER_M = 100;
const LAST_INSTANT_MS = Date.UTC(9999, 0);

/** A position as a platform reports it, before any check. */
export type Reading = {
  lat: number;
  lon: number;
  accuracyM: number | null;
  altitudeM: number | null;
  altitudeDatum: AltitudeDatum;
  speedMps: number | null;
  fixAtMs: number;
  mocked: boolean;
};

export type FixAge = { status: "fresh" | "stale" | "none"; ageMs: number; clockDiffers: boolean };

export const isCoarse = ({ accuracyM }: Pick<LocationFix, "accuracyM">): boolean =>
  accuracyM > COARSE_OVER_M;

export const judgeFix = ({ location, arrival, live }: HeldFix, now: Clock): FixAge => {
  const fixAtMs = live ? arrival.wallMs : Date.parse(location.fixAt);
  // The first term catches a phone that slept, the second a clock that was set back.
  const ageMs = Math.ceil(
    Math.max(
      now.wallMs - fixAtMs,
      Math.max(0, arrival.wallMs - fixAtMs) + Math.max(0, now.monotonicMs - arrival.monotonicMs),
    ),
  );
  const clockDiffers = fixAtMs - arrival.wallMs > CLOCK_TOLERANCE_MS;
  const isStale = clockDiffers || ageMs > FRESH_FOR_MS;
  return {
    status: ageMs > KEPT_FOR_MS ? "none" : isStale ? "stale" : "fresh",
    ageMs,
    clockDiffers,
  };
};

const within = (value: number | null, min: number, max: number): value is number =>
  typeof value === "number" && value >= min && value <= max;

// Wider than any real reading, and narrow enough for an EXIF rational.
const MAX_METRES = 40_000_000;
const MAX_SPEED_MPS = 100_000;

/** Null for a reading that is not a fix. */
export const toFix = (reading: Reading, arrival: Clock): HeldFix | null => {
  const { lat, lon, accuracyM, altitudeM, altitudeDatum, speedMps, fixAtMs, mocked } = reading;
  if (!within(lat, -90, 90) || !within(lon, -180, 180)) return null;
  if (!within(accuracyM, 0, MAX_METRES) || !within(fixAtMs, 0, LAST_INSTANT_MS)) return null;
  return {
    location: {
      lat,
      lon,
      altitudeM: within(altitudeM, -MAX_METRES, MAX_METRES) ? altitudeM : null,
      accuracyM,
      fixAt: new Date(fixAtMs).toISOString(),
    },
    altitudeDatum,
    speedMps: within(speedMps, 0, MAX_SPEED_MPS) ? speedMps : null,
    mocked,
    arrival,
  };
};
