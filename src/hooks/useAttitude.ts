import { useEffect } from "react";

import { holdScreen, watchAttitude, watchScreenTurns } from "../services";
import { useCamera } from "../stores";

/** Short of 45°, so that the interface does not flip back and forth on the diagonal. */
const TURNED_WITHIN_DEG = 40;

/** Keeps the interface turned the way the device is held, and still during a recording. */
export const useAttitude = (active: boolean): void => {
  const recording = useCamera((camera) => camera.recording !== null);
  const deviceTurns = useCamera((camera) => camera.deviceTurns);

  useEffect(() => {
    if (!active || recording) return;
    return watchScreenTurns((screenTurns) => useCamera.setState({ screenTurns }));
  }, [active, recording]);

  useEffect(() => {
    if (!active) return;
    const stop = watchAttitude((attitude) => {
      useCamera.setState({ rollDeg: attitude?.rollDeg ?? null });
      if (holdScreen && attitude && Math.abs(attitude.rollDeg) < TURNED_WITHIN_DEG) {
        useCamera.setState({ deviceTurns: attitude.turns });
      }
    });
    return () => {
      stop();
      holdScreen?.(null);
      useCamera.setState({ deviceTurns: null, rollDeg: null });
    };
  }, [active]);

  useEffect(() => {
    if (active) holdScreen?.(recording ? useCamera.getState().screenTurns : deviceTurns);
  }, [active, recording, deviceTurns]);
};
