import { canKeepRecording, LOW_SPACE_MB, roomBeforeRecording, type Secure } from "../evidence";
import { type CameraHandle, captureQueue, hasRoom, i18n, type Recording } from "../services";
import { ask, currentSurroundings, notify, useCamera, warn } from "../stores";
import { once, report } from "../utils";
import { fetchMapFor, freezePress } from "./freeze-press";

const SPACE_CHECK_MS = 1000;

export const hasRoomToRecord = async (): Promise<boolean> => {
  const room = await roomBeforeRecording(hasRoom);
  if (room === "none") warn(i18n.t("camera.noSpace"));
  if (room !== "low") return room === "enough";
  return ask(i18n.t("camera.lowSpace", { megabytes: LOW_SPACE_MB }), i18n.t("camera.recordAnyway"));
};

/** Shows the recording in the store, and stops it while there is still room to finish. */
const supervise = (recording: Recording): Promise<Secure> => {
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
    warn(i18n.t("camera.stoppedForSpace"));
    state.stop();
  };
  const timer = setInterval(() => checkSpace().catch(report), SPACE_CHECK_MS);
  useCamera.setState({ recording: state });
  return recording.done.finally(() => {
    clearInterval(timer);
    useCamera.setState({ recording: null });
  });
};

/** False when the shutter was not free. */
export const startRecording = (camera: CameraHandle): boolean => {
  const snapshot = freezePress("video");
  const map = once(() => fetchMapFor(snapshot));
  const onSilent = (): void => notify(i18n.t("camera.silent"));
  const expose = (): Promise<Secure> =>
    supervise(camera.record({ snapshot, surroundings: currentSurroundings, map: map(), onSilent }));
  return captureQueue.take(snapshot, expose, map) !== null;
};
