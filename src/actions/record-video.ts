import { canKeepRecording, type Exposure, LOW_SPACE_MB, roomBeforeRecording } from "../evidence";
import { type CameraHandle, captureQueue, hasRoom, i18n, type Recording } from "../services";
import { askToConfirm, currentSensors, showToast, showWarning, useCamera } from "../stores";
import { logError, once } from "../utils";
import { fetchMapFor, snapshotNow } from "./snapshot-now";

const SPACE_CHECK_MS = 1000;

export const hasRoomToRecord = async (): Promise<boolean> => {
  const room = await roomBeforeRecording(hasRoom);
  if (room === "none") showWarning(i18n.t("camera.noSpace"));
  if (room !== "low") return room === "enough";
  return askToConfirm(
    i18n.t("camera.lowSpace", { megabytes: LOW_SPACE_MB }),
    i18n.t("camera.recordAnyway"),
  );
};

/** Shows the recording in the store, and stops it while there is still room to finish. */
const trackRecording = (recording: Recording): Promise<Exposure> => {
  const state = {
    startedAtMs: performance.now(),
    stopping: false,
    stop: (): void => {
      clearInterval(timer);
      if (useCamera.getState().recording !== state) return;
      useCamera.setState({ recording: { ...state, stopping: true } });
      recording.stop();
    },
  };
  const checkSpace = async (): Promise<void> => {
    if (await canKeepRecording(hasRoom, recording.bytesToCopy())) return;
    showWarning(i18n.t("camera.stoppedForSpace"));
    state.stop();
  };
  const timer = setInterval(
    () => checkSpace().catch(logError("checking the free space")),
    SPACE_CHECK_MS,
  );
  useCamera.setState({ recording: state });
  return recording.done.finally(() => {
    clearInterval(timer);
    useCamera.setState({ recording: null });
  });
};

/** False when the shutter was not free. */
export const startRecording = (camera: CameraHandle): boolean => {
  const snapshot = snapshotNow("video");
  const map = once(() => fetchMapFor(snapshot));
  const onSilent = (): void => showToast(i18n.t("camera.silent"));
  const takePicture = (): Promise<Exposure> =>
    trackRecording(camera.record({ snapshot, sensors: currentSensors, map: map(), onSilent }));
  return captureQueue.take(snapshot, takePicture, map) !== null;
};
