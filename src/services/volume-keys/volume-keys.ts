import { VolumeManager } from "react-native-volume-manager";

import { logError } from "../../utils";
import { createVolumePresses, PARKED_LEVEL } from "./volume-presses";

/** iOS applies a new level a moment after the call returns. */
const SETTLE_MS = 150;

export type VolumeKeys = { rotated(): void; stop(): void };

/** One visit ends before the next starts, or the next would take our level for the user's. */
let lastVisit: Promise<unknown> = Promise.resolve();

const park = (): Promise<void> => VolumeManager.setVolume(PARKED_LEVEL, { showUI: false });

/** Takes over the volume keys until stopped, then puts the level back. Null where there are none. */
export const takeVolumeKeys: ((onPress: () => void) => VolumeKeys) | null = (onPress) => {
  const presses = createVolumePresses();
  let stopped = false;

  const subscription = VolumeManager.addVolumeListener(({ volume, type = "music" }) => {
    if (type !== "music") return;
    const meaning = presses.levelChanged(volume, performance.now());
    if (meaning !== "echo") park().catch(logError("resetting the volume"));
    if (meaning === "press") onPress();
  });

  const before = lastVisit.then(async () => {
    // iOS reports the level only to an active audio session, and leaving the app ends that.
    await VolumeManager.setActive(true);
    const { volume } = await VolumeManager.getVolume();
    await VolumeManager.showNativeVolumeUI({ enabled: false });
    await park();
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    if (!stopped) presses.parkedAt((await VolumeManager.getVolume()).volume);
    return volume;
  });
  before.catch(logError("taking the volume keys"));

  return {
    rotated: () => presses.rotated(performance.now()),
    stop: () => {
      stopped = true;
      subscription.remove();
      lastVisit = before
        // Android rounds down, so a level that is a hair short would lose a whole step.
        .then((volume) => VolumeManager.setVolume(Math.min(1, volume * 1.001), { showUI: false }))
        .then(() => new Promise((resolve) => setTimeout(resolve, SETTLE_MS)))
        .finally(() => VolumeManager.showNativeVolumeUI({ enabled: true }))
        .catch(logError("restoring the volume"));
    },
  };
};
