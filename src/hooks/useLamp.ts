import { useEffect, useState } from "react";

import { flashInUse, STROBE_HALF_PERIOD_MS } from "../services";
import { changeSettings, useCamera, useSettings } from "../stores";
import type { FlashMode } from "../validation";

export const useFlashInUse = (): FlashMode => {
  const chosen = useSettings((settings) => settings.flashMode);
  return useCamera(({ lens, info }) => flashInUse(chosen, lens, info?.flashModes ?? []));
};

/** Whether the lamp is lit right now. The strobe ends for good on leaving, and on the front lens. */
export const useLamp = (active: boolean): boolean => {
  const flash = useFlashInUse();
  const lens = useCamera((camera) => camera.lens);
  const [pulse, setPulse] = useState(true);

  useEffect(() => {
    if (flash !== "strobe") return;
    const timer = setInterval(() => setPulse((lit) => !lit), STROBE_HALF_PERIOD_MS);
    return () => clearInterval(timer);
  }, [flash]);

  useEffect(() => {
    if ((!active || lens === "front") && useSettings.getState().flashMode === "strobe")
      changeSettings({ flashMode: "off" });
  }, [active, lens]);

  return active && (flash === "torch" || (flash === "strobe" && pulse));
};
