import { logError } from "../../utils";
import type { CaptureKind, Lens, VideoRes } from "../../validation";
import { type CameraInfo, type CameraTrouble, resolutionsUpTo, VIDEO_SIDES } from "./types";

/** Chromium's extras, which the DOM typings lack. */
type Capabilities = MediaTrackCapabilities & {
  zoom?: { min: number; max: number };
  torch?: boolean;
};
type Controls = { zoom?: number; torch?: boolean };

export type BrowserCamera = {
  stream: MediaStream;
  track: MediaStreamVideoTrack;
  info: Omit<CameraInfo, "frame">;
  /** False when zooming has to be done by cropping. */
  zoomsItself: boolean;
  adjust(controls: Controls): Promise<void>;
};

export const troubleOf = ({ name }: DOMException): CameraTrouble =>
  name === "NotAllowedError" ? "denied" : name === "NotFoundError" ? "absent" : "failed";

/** Why a track has ended by itself. */
export const troubleAfterEnd = async (): Promise<CameraTrouble> => {
  const permission = await navigator.permissions
    .query({ name: "camera" })
    .catch(logError("reading the camera permission"));
  return permission && permission.state !== "granted" ? "denied" : "stopped";
};

const openTrack = async (video: MediaTrackConstraints): Promise<MediaStreamVideoTrack> => {
  const [track] = (await navigator.mediaDevices.getUserMedia({ video })).getVideoTracks();
  if (!track) throw new DOMException("No video track", "NotFoundError");
  return track;
};

export const openBrowserCamera = async (
  lens: Lens,
  mode: CaptureKind,
  videoRes: VideoRes,
): Promise<BrowserCamera> => {
  // Asked for nothing, a browser gives 640x480. These are wishes: it takes the nearest it has.
  const side = VIDEO_SIDES[videoRes];
  const size =
    mode === "photo"
      ? { width: 4096, height: 3072, resizeMode: "none" }
      : { width: (side * 16) / 9, height: side, frameRate: 30 };
  let track = await openTrack({ ...size, facingMode: lens === "back" ? "environment" : "user" });
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(
    ({ kind }) => kind === "videoinput",
  );
  // Cameras that report no facing ignore the wish, so the second one is asked for by its id.
  const first = track.getSettings();
  const other = cameras.find(({ deviceId }) => deviceId !== first.deviceId);
  if (lens === "front" && !first.facingMode && other) {
    track.stop();
    track = await openTrack({ ...size, deviceId: { exact: other.deviceId } });
  }
  const { zoom, torch, width, height }: Capabilities = track.getCapabilities();
  // Webcams report zoom in units of their own, from 100 up, which are no magnification.
  const zoomsItself = zoom !== undefined && zoom.min <= 1 && zoom.max > 1;
  const { facingMode } = track.getSettings();
  return {
    stream: new MediaStream([track]),
    track,
    zoomsItself,
    info: {
      maxZoom: zoomsItself ? zoom.max : Infinity,
      flashModes: torch ? ["off", "torch", "strobe"] : ["off"],
      videoResolutions: resolutionsUpTo(Math.min(width?.max ?? 0, height?.max ?? 0)),
      hasOtherLens: cameras.length > 1,
      facing: facingMode === "user" ? "front" : facingMode === "environment" ? "back" : undefined,
    },
    adjust: (controls) =>
      track.applyConstraints({ advanced: [controls as MediaTrackConstraintSet] }),
  };
};
