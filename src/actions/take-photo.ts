import { type CameraHandle, captureQueue, i18n, playShutterSound } from "../services";
import { showWarning, useSettings } from "../stores";
import { fetchMapFor, snapshotNow } from "./snapshot-now";

export const showRefusal = (): void => showWarning(i18n.t("camera.refused"));

export const takePhoto = (camera: CameraHandle | null): void => {
  const snapshot = snapshotNow("photo");
  if (!camera || !captureQueue.take(snapshot, camera.takePicture, () => fetchMapFor(snapshot)))
    return showRefusal();
  if (useSettings.getState().audibleShutter) playShutterSound();
};
