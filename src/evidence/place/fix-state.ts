import type { TimeAndPlace } from "../../validation";
import { FRESH_FOR_MS, isCoarse } from "./fix";

/** The state of a capture's fix. The stamp, the camera's bar, the details and verdicts show this. */
export type FixState = {
  quality: "fresh" | "coarse" | "stale" | "none" | "off";
  simulated: boolean;
  /** Fresh, not coarse and not simulated. */
  reliable: boolean;
  ageMs: number;
  accuracyM: number;
  /** It is stale because it was dated ahead of the device's clock. */
  clockDiffers: boolean;
};

export const fixStateOf = (stated: TimeAndPlace & { clockDiffers?: boolean }): FixState => {
  const { location, mocked } = stated;
  const locationStatus =
    location || stated.locationStatus === "off" ? stated.locationStatus : "none";
  const ageMs = stated.fixAgeMs ?? 0;
  const accuracyM = stated.worstAccuracyM ?? location?.accuracyM ?? 0;
  const coarse = locationStatus === "fresh" && isCoarse({ accuracyM });
  const quality = coarse ? "coarse" : locationStatus;
  return {
    quality,
    simulated: mocked,
    reliable: quality === "fresh" && !mocked,
    ageMs,
    accuracyM,
    // Stored facts lack the flag, but a young fix is stale only when it was dated ahead.
    clockDiffers: stated.clockDiffers ?? (quality === "stale" && ageMs <= FRESH_FOR_MS),
  };
};
