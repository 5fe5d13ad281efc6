import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from "expo-screen-orientation";

import { logError } from "../../utils";
import type { Turns } from "./attitude";

// The interface's "landscape right" is the device turned to the left, on both platforms.
const TURNS: Partial<Record<Orientation, Turns>> = {
  [Orientation.LANDSCAPE_RIGHT]: 1,
  [Orientation.PORTRAIT_DOWN]: 2,
  [Orientation.LANDSCAPE_LEFT]: 3,
};

export const watchScreenTurns = (onChange: (turns: Turns) => void): (() => void) => {
  const tell = (orientation: Orientation): void => onChange(TURNS[orientation] ?? 0);
  getOrientationAsync().then(tell, logError("reading the orientation"));
  const subscription = addOrientationChangeListener(({ orientationInfo }) =>
    tell(orientationInfo.orientation),
  );
  return () => subscription.remove();
};

/**
 * Turns the interface and holds it there, even with rotation lock on; null lets it go. The function
 * is null where the interface cannot be turned.
 */
export const holdScreen: ((turns: Turns | null) => void) | null = (turns) => {
  const lock =
    turns === 1
      ? OrientationLock.LANDSCAPE_RIGHT
      : turns === 3
        ? OrientationLock.LANDSCAPE_LEFT
        : OrientationLock.PORTRAIT_UP;
  (turns === null ? unlockAsync() : lockAsync(lock)).catch(logError("turning the interface"));
};
