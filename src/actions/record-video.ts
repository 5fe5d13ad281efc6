import { canKeepRecording, type Exposure, LOW_SPACE_MB, roomBeforeRecording } from "../evidence";
import {
  type CameraHandle,
  captureQueue,
  hasRoom,
  i18n,
  type Recorder,
  type Recording,
  stampStyleOf,
} from "../services";
import {
  askToConfirm,
  currentSensors,
  showToast,
  showWarning,
  useCamera,
  useSettings,
} from "../stores";
import { logError, once } from "../utils";
import { fetchMapFor, snapshotNow } from "./snapshot-now";
import { showRefusal } from "./take-photo";

const SPACE_CHECK_MS = 1000;

const hasRoomToRecord = async (): Promise<boolean> => {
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

const startRecording = (recorder: Recorder): boolean => {
  const snapshot = snapshotNow("video");
  const map = once(() => fetchMapFor(snapshot));
  const startCamera = (): Promise<Exposure> =>
    trackRecording(
      recorder.start({
        snapshot,
        sensors: currentSensors,
        map: map(),
        onNotice: (notice) =>
          (notice === "silent" ? showToast : showWarning)(i18n.t(`camera.${notice}`)),
      }),
    );
  return captureQueue.take(snapshot, startCamera, map) !== null;
};

/** `readyCamera` is asked again after each wait, since the user can leave during one. */
export const recordVideo = async (readyCamera: () => CameraHandle | null): Promise<void> => {
  if (!(await hasRoomToRecord())) return;
  const camera = readyCamera();
  const recorder = await camera?.prepareRecording(stampStyleOf(useSettings.getState()));
  if (recorder && readyCamera() === camera && startRecording(recorder)) return;
  recorder?.cancel();
  showRefusal();
};
