import { type RefObject, useCallback, useEffect, useRef, useSyncExternalStore } from "react";

import { recordVideo, showError, showRefusal, takePhoto } from "../actions";
import type { ShutterState } from "../evidence";
import { type CameraHandle, captureQueue } from "../services";
import { useCamera } from "../stores";

export const useShutterState = (): ShutterState =>
  useSyncExternalStore(captureQueue.subscribe, captureQueue.shutter);

/**
 * The camera stays open until it has delivered the picture or clip that it is working on. While
 * it is `active` this does not change, so a press does not draw the whole screen again.
 */
export const useIsCameraOpen = (active: boolean): boolean =>
  useSyncExternalStore(
    captureQueue.subscribe,
    () => active || captureQueue.shutter() === "exposing",
  );

/** The one action behind the shutter button and the volume keys. Its identity never changes. */
export const useShutter = (
  camera: RefObject<CameraHandle | null>,
  active: boolean,
): (() => void) => {
  const preparing = useRef(false);
  const recording = useCamera((state) => state.recording);

  useEffect(() => {
    if (!active) recording?.stop();
  }, [active, recording]);

  return useCallback(() => {
    const { recording: running, mode } = useCamera.getState();
    if (running) return running.stop();

    const readyCamera = (): CameraHandle | null => {
      const now = useCamera.getState();
      return now.info && now.mode === mode ? camera.current : null;
    };
    if (mode === "photo") return takePhoto(readyCamera());
    if (preparing.current) return showRefusal();
    preparing.current = true;
    recordVideo(readyCamera)
      .catch(showError("starting a recording"))
      .finally(() => (preparing.current = false));
  }, [camera]);
};
