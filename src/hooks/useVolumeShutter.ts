import { useEffect } from "react";

import { takeVolumeKeys } from "../services";
import { useCamera, useNotices, useSettings } from "../stores";
import { useIsAppIn } from "./useIsOnScreen";

/** Makes the volume keys call `press` while `active`. `press` must keep its identity. */
export const useVolumeShutter = (active: boolean, press: () => void): void => {
  const wanted = useSettings((settings) => settings.volumeShutter);
  // Under Control Centre, a call or Siri, a change of volume is meant as one.
  const covered = useIsAppIn("inactive");
  useEffect(() => {
    if (!active || covered || !wanted || !takeVolumeKeys) return;
    const keys = takeVolumeKeys(() => {
      if (!useNotices.getState().question) press();
    });
    const unsubscribe = useCamera.subscribe((now, before) => {
      const turned = before.deviceTurns !== null && now.deviceTurns !== before.deviceTurns;
      if (turned || now.screenTurns !== before.screenTurns) keys.rotated();
    });
    return () => {
      unsubscribe();
      keys.stop();
    };
  }, [active, covered, wanted, press]);
};
