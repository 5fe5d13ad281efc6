import type { Ref } from "react";

import type { Bytes, Exposure, Size } from "../../evidence";
import type {
  CaptureKind,
  FlashMode,
  Lens,
  SensorState,
  Snapshot,
  StampStyle,
  VideoRes,
} from "../../validation";
import type { Turns } from "../motion/attitude";

/** The short side of each video resolution. */
export const VIDEO_SIDES: Record<VideoRes, number> = { "720p": 720, "1080p": 1080, "4K": 2160 };

export const resolutionsUpTo = (shortSide: number): VideoRes[] =>
  (Object.keys(VIDEO_SIDES) as VideoRes[]).filter(
    (res) => res === "720p" || VIDEO_SIDES[res] <= shortSide,
  );

export type CameraInfo = {
  /** The upright size of what will be saved. On phones only its shape is exact. */
  frame: Size;
  maxZoom: number;
  flashModes: FlashMode[];
  /** Empty when this camera cannot record. */
  videoResolutions: VideoRes[];
  hasOtherLens: boolean;
  /** Which way the camera says that it faces. A browser may not give the lens that was asked for. */
  facing?: Lens;
};

export type CameraTrouble = "denied" | "absent" | "failed" | "stopped";

export type RecordingJob = {
  snapshot: Snapshot;
  sensors(): SensorState;
  /** The map at the start, once it has come. */
  map: Promise<Bytes | null>;
  /** Something that the user should be told has happened to the recording. */
  onNotice(notice: "silent" | "microphoneLost" | "stoppedNoPicture" | "stoppedForSpace"): void;
};

export type Recording = {
  /** Settles when the camera has stopped, whoever stopped it. */
  done: Promise<Exposure>;
  stop(): void;
  /** Bytes that have been recorded and must still be written a second time. */
  bytesToCopy(): number;
};

/** Ready to record with no further wait. One of its two functions must be called. */
export type Recorder = { start(job: RecordingJob): Recording; cancel(): void };

export type CameraHandle = {
  takePicture(): Promise<Exposure>;
  /** Does all that can take long, such as a prompt for the microphone, before the time is read. */
  prepareRecording(style: StampStyle): Promise<Recorder>;
};

export type ViewfinderProps = {
  ref: Ref<CameraHandle>;
  size: Size;
  lens: Lens;
  mode: CaptureKind;
  videoRes: VideoRes;
  turns: Turns;
  zoom: number;
  flash: FlashMode;
  lampOn: boolean;
  /** Null while the camera is starting or has stopped. */
  onInfo(info: CameraInfo | null): void;
  onTrouble(trouble: CameraTrouble): void;
};

export const uprightSize = (short: number, long: number, turns: Turns): Size =>
  turns % 2 === 0 ? { width: short, height: long } : { width: long, height: short };
