/** The level is parked here so that both keys can always change it. */
export const PARKED_LEVEL = 0.5;

const QUIET_AFTER_ROTATION_MS = 300;
/** Longer than the wait before a held key repeats. Android also reports a key's release. */
const SAME_PRESS_WITHIN_MS = 600;
/** A key moves the level by one step. A bigger jump is a change of audio route. */
const LARGEST_STEP = 0.15;
const SAME_LEVEL = 0.005;

export type VolumePresses = {
  /** The level that the system really took when asked to park. */
  parkedAt(level: number): void;
  rotated(nowMs: number): void;
  /** `echo` is our own parking coming back; anything else calls for parking again. */
  levelChanged(level: number, nowMs: number): "press" | "ignored" | "echo";
};

/** The system reports changes of level, not presses. This tells which changes are presses. */
export const createVolumePresses = (): VolumePresses => {
  let parked: number | undefined;
  let rotatedAt = -Infinity;
  let changedAt = -Infinity;
  return {
    parkedAt: (level) => {
      parked = level;
    },
    rotated: (nowMs) => {
      rotatedAt = nowMs;
    },
    levelChanged: (level, nowMs) => {
      if (parked === undefined || Math.abs(level - parked) < SAME_LEVEL) return "echo";
      const continues = nowMs - changedAt < SAME_PRESS_WITHIN_MS;
      changedAt = nowMs;
      const quiet = nowMs - rotatedAt < QUIET_AFTER_ROTATION_MS;
      return continues || quiet || Math.abs(level - parked) > LARGEST_STEP ? "ignored" : "press";
    },
  };
};
