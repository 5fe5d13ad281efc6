import { type RefObject, useCallback, useEffect, useRef, useSyncExternalStore } from "react";

import { hasRoomToRecord, showError, startRecording, takePhoto } from "../actions";
import type { ShutterState } from "../evidence";
import { type CameraHandle, captureQueue, i18n } from "../services";
import { showMinorToast, useCamera } from "../stores";

export const useShutterState = (): ShutterState =>
  useSyncExternalStore(captureQueue.subscribe, captureQueue.shutter);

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

    const attempt = (start: (handle: CameraHandle) => boolean): void => {
      const state = useCamera.getState();
      if (!state.info || state.mode !== mode || !camera.current || !start(camera.current))
        showMinorToast(i18n.t("camera.refused"));
    };
    if (mode === "photo") return attempt(takePhoto);
    if (preparing.current) return;
    preparing.current = true;
    hasRoomToRecord()
      .then((goAhead) => goAhead && attempt(startRecording))
      .catch(showError("starting a recording"))
      .finally(() => (preparing.current = false));
  }, [camera]);
};
