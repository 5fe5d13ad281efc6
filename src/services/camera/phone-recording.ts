import type { CameraView, RecordingProgress } from "expo-camera";

import { type Exposure, namesOf, timelineLine, utf8 } from "../../evidence";
import { logError } from "../../utils";
import { readClock } from "../clock/clock";
import { cameraFileExposure, captureFile } from "../files/phone-paths";
import { appendToSync } from "../files/phone-writer";
import type { Recording, RecordingJob } from "./types";

const LOG_EVERY_MS = 1000;

export type PhoneRecording = Recording & { onProgress(progress: RecordingProgress): void };

/** expo-camera gives no frames, so the facts are logged now and burned in afterwards. */
export const recordOnPhone = (
  camera: CameraView,
  { snapshot, sensors }: RecordingJob,
): PhoneRecording => {
  const timeline = captureFile(namesOf(snapshot.shot.fileName).timeline);
  let [recordedBytes, stopping, reported] = [0, false, false];
  let lateStop: ReturnType<typeof setTimeout> | undefined;

  const log = (recordedMs: number | null): void =>
    appendToSync(
      timeline,
      utf8(timelineLine({ clock: readClock(), sensors: sensors(), recordedMs })),
    );
  // A line that cannot be written leaves a gap, over which the fix ages.
  const logIfPossible = (recordedMs: number | null): void => {
    try {
      log(recordedMs);
    } catch (error) {
      logError("logging a recording's time and place")(error);
    }
  };

  const record = async (): Promise<Exposure> => {
    log(null);
    const timer = setInterval(() => {
      if (!reported) logIfPossible(null);
      reported = false;
    }, LOG_EVERY_MS);
    try {
      const clip = await camera.recordAsync({ codec: "avc1", progressUpdateInterval: 0.5 });
      if (!clip) throw new Error("The camera gave no clip");
      return cameraFileExposure(clip.uri);
    } finally {
      clearInterval(timer);
      clearTimeout(lateStop);
    }
  };

  return {
    done: record(),
    stop: () => {
      stopping = true;
      // A clip stopped before its first frame is an error, so an early stop waits for a report.
      if (recordedBytes > 0) camera.stopRecording();
      else lateStop = setTimeout(() => camera.stopRecording(), 2 * LOG_EVERY_MS);
    },
    bytesToCopy: () => recordedBytes,
    onProgress: ({ duration, fileSize }) => {
      [recordedBytes, reported] = [fileSize, true];
      logIfPossible(duration * 1000);
      if (stopping && fileSize > 0) camera.stopRecording();
    },
  };
};
