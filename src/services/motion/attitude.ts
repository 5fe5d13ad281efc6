import type { Orientation } from "../../validation";

/** Anticlockwise quarter turns of the device from upright portrait. */
export type Turns = 0 | 1 | 2 | 3;

export type Attitude = { turns: Turns; rollDeg: number };

const FLAT_BELOW = 0.35;
const LEVEL_WITHIN_DEG = 1;

/** From gravity in the device's axes. A device lying flat has no attitude. */
export const attitudeOf = ({ x, y, z }: Record<"x" | "y" | "z", number>): Attitude | null => {
  if (!(Math.hypot(x, y) > FLAT_BELOW * Math.hypot(x, y, z))) return null;
  const degrees = (Math.atan2(-x, -y) * 180) / Math.PI;
  const quarters = Math.round(degrees / 90);
  return {
    turns: ((quarters + 4) % 4) as Turns,
    rollDeg: Math.round((degrees - quarters * 90) * 10) / 10 + 0,
  };
};

export const isLevel = (rollDeg: number): boolean => Math.abs(rollDeg) <= LEVEL_WITHIN_DEG;

/** Upside-down counts as portrait, since the picture is turned upright. */
export const orientationOf = (turns: Turns): Orientation =>
  turns === 1 ? "landscapeLeft" : turns === 3 ? "landscapeRight" : "portrait";
