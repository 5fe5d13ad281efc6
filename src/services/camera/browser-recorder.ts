import { getFirstEncodableAudioCodec, getFirstEncodableVideoCodec, Quality } from "mediabunny";

import { logError } from "../../utils";
import type { StampStyle } from "../../validation";
import { loadStampPainter } from "../painter/stamp-painter";
import { recordClip } from "./browser-recording";
import type { LiveCamera } from "./frame-stamper";
import type { Recorder } from "./types";

const BITS_PER_PIXEL_SECOND = 4;

const openMicrophone = async (): Promise<MediaStreamAudioTrack | undefined> => {
  // Call-style filters would take the sounds of the scene out.
  const audio = { echoCancellation: false, noiseSuppression: false };
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio })
    .catch(logError("opening the microphone"));
  return stream?.getAudioTracks()[0];
};

/** Finds the encoders and opens the microphone, whose prompt can stay open for any time. */
export const prepareBrowserRecording = async (
  camera: LiveCamera,
  style: StampStyle,
): Promise<Recorder> => {
  // Encoders take only even sizes.
  const size = { width: camera.frame.width & ~1, height: camera.frame.height & ~1 };
  const quality = new Quality({ bitrate: size.width * size.height * BITS_PER_PIXEL_SECOND });
  const [painter, videoCodec, audioCodec] = await Promise.all([
    loadStampPainter(style),
    getFirstEncodableVideoCodec(["avc", "vp9"], { ...size, quality }),
    getFirstEncodableAudioCodec(["aac", "opus"]),
  ]);
  if (!videoCodec) throw new Error("This browser cannot encode video of this size");
  const microphone = audioCodec ? await openMicrophone() : undefined;
  const sound = microphone && audioCodec ? { microphone, codec: audioCodec } : undefined;
  const closeMicrophone = (): void => microphone?.stop();

  return {
    cancel: closeMicrophone,
    start: (job) => {
      let stop: () => void = () => undefined;
      const stopped = new Promise<void>((resolve) => (stop = resolve));
      camera.track.addEventListener("ended", stop, { once: true });
      const setup = { camera, size, quality, painter, videoCodec, sound };
      const done = recordClip(setup, job, stopped).finally(closeMicrophone);
      return { done, stop, bytesToCopy: () => 0 };
    },
  };
};
