import type { FlashMode, Lens } from "../../validation";

/** On for this long, then off for this long: 2 Hz. */
export const STROBE_HALF_PERIOD_MS = 250;

/** The front lens has no lamp, so every mode is off there. */
export const flashInUse = (
  mode: FlashMode,
  lens: Lens,
  offered: readonly FlashMode[],
): FlashMode => (lens === "back" && offered.includes(mode) ? mode : "off");
