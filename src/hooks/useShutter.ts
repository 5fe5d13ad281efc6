import { type RefObject, useCallback, useEffect, useRef, useSyncExternalStore } from "react";

import type { ShutterState } from "../evidence";
import { type CameraHandle, captureQueue, i18n, playShutterSound } from "../services";
import { mention, useCamera, useSettings, warn } from "../stores";
import { report } from "../utils";
import { fetchMapFor, freezePress } from "./freeze-press";
import { hasRoomToRecord, startRecording } from "./record-video";

export const useShutterState = (): ShutterState =>
  useSyncExternalStore(captureQueue.subscribe, captureQueue.shutter);

const takePhoto = (camera: CameraHandle): boolean => {
  const snapshot = freezePress("photo");
  if (!captureQueue.take(snapshot, camera.expose, () => fetchMapFor(snapshot))) return false;
  if (useSettings.getState().audibleShutter) playShutterSound();
  return true;
};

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
        mention(i18n.t("camera.refused"));
    };
    if (mode === "photo") return attempt(takePhoto);
    if (preparing.current) return;
    preparing.current = true;
    hasRoomToRecord()
      .then((goAhead) => goAhead && attempt(startRecording))
      .catch((error: unknown) => {
        report(error);
        warn(i18n.t("common.failed"));
      })
      .finally(() => (preparing.current = false));
  }, [camera]);
};
