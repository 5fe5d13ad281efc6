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
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { ...size, facingMode: lens === "back" ? "environment" : "user" },
  });
  const [track] = stream.getVideoTracks();
  if (!track) throw new DOMException("No video track", "NotFoundError");
  const { zoom, torch, width, height }: Capabilities = track.getCapabilities();
  // Webcams report zoom in units of their own, from 100 up, which are no magnification.
  const zoomsItself = zoom !== undefined && zoom.min <= 1 && zoom.max > 1;
  const { facingMode } = track.getSettings();
  const devices = await navigator.mediaDevices.enumerateDevices();
  return {
    stream,
    track,
    zoomsItself,
    info: {
      maxZoom: zoomsItself ? zoom.max : Infinity,
      flashModes: torch ? ["off", "torch", "strobe"] : ["off"],
      videoResolutions: resolutionsUpTo(Math.min(width?.max ?? 0, height?.max ?? 0)),
      hasOtherLens: devices.filter(({ kind }) => kind === "videoinput").length > 1,
      facing: facingMode === "user" ? "front" : facingMode === "environment" ? "back" : undefined,
    },
    adjust: (controls) =>
      track.applyConstraints({ advanced: [controls as MediaTrackConstraintSet] }),
  };
};
