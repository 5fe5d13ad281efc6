import { type CameraHandle, captureQueue, playShutterSound } from "../services";
import { useSettings } from "../stores";
import { fetchMapFor, snapshotNow } from "./snapshot-now";

/** False when the shutter was not free. */
export const takePhoto = (camera: CameraHandle): boolean => {
  const snapshot = snapshotNow("photo");
  if (!captureQueue.take(snapshot, camera.takePicture, () => fetchMapFor(snapshot))) return false;
  if (useSettings.getState().audibleShutter) playShutterSound();
  return true;
};
