import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from "expo-screen-orientation";
import { Platform } from "react-native";

import { logError } from "../../utils";
import type { Turns } from "./attitude";

// The interface's "landscape right" is the device turned to the left, on both platforms.
const TURNS: Partial<Record<Orientation, Turns>> = {
  [Orientation.LANDSCAPE_RIGHT]: 1,
  [Orientation.PORTRAIT_DOWN]: 2,
  [Orientation.LANDSCAPE_LEFT]: 3,
};

/** Android reports a turn only when the window's size changes, which a half turn does not do. */
const ASK_EVERY_MS = 250;

export const watchScreenTurns = (onChange: (turns: Turns) => void): (() => void) => {
  let watching = true;
  let told: Orientation | undefined;
  const tell = (orientation: Orientation): void => {
    if (watching && orientation !== told) onChange(TURNS[orientation] ?? 0);
    told = orientation;
  };
  const ask = (): void =>
    void getOrientationAsync().then(tell, logError("reading the orientation"));
  ask();
  const timer = Platform.OS === "android" ? setInterval(ask, ASK_EVERY_MS) : undefined;
  const subscription = addOrientationChangeListener(({ orientationInfo }) =>
    tell(orientationInfo.orientation),
  );
  return () => {
    watching = false;
    clearInterval(timer);
    subscription.remove();
  };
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
