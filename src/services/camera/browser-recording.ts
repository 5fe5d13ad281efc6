import {
  type EncodedPacket,
  getFirstEncodableAudioCodec,
  getFirstEncodableVideoCodec,
  MediaStreamAudioTrackSource,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";

import { type Bytes, containerTags, type Exposure, partialName } from "../../evidence";
import { logError, withinTime } from "../../utils";
import { browserDirectory, createWritable } from "../files/browser-paths";
import { betweenProbes } from "../files/browser-room";
import { loadStampPainter } from "../painter/stamp-painter";
import { createFrameStamper, type LiveCamera } from "./frame-stamper";
import type { Recording, RecordingJob } from "./types";

const BITS_PER_PIXEL_SECOND = 4;
/** A lone frame has no duration and does not play, so even a clip stopped at once runs this long. */
const SHORTEST_CLIP_SEC = 0.3;
const START_LIMIT_MS = 10_000;
const WRITE_CHUNK_BYTES = 1024 * 1024;

const openMicrophone = async (): Promise<MediaStreamAudioTrack | undefined> => {
  // Call-style filters would take the sounds of the scene out.
  const audio = { echoCancellation: false, noiseSuppression: false };
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio })
    .catch(logError("opening the microphone"));
  return stream?.getAudioTracks()[0];
};

const record = async (
  camera: LiveCamera,
  job: RecordingJob,
  stopped: Promise<void>,
): Promise<Exposure> => {
  const { shot, timeAndPlace, style } = job.snapshot;
  // Encoders take only even sizes.
  const size = { width: camera.frame.width & ~1, height: camera.frame.height & ~1 };
  const quality = new Quality({ bitrate: size.width * size.height * BITS_PER_PIXEL_SECOND });
  const [painter, videoCodec, audioCodec] = await Promise.all([
    loadStampPainter(style),
    getFirstEncodableVideoCodec(["avc", "vp9"], { ...size, quality }),
    getFirstEncodableAudioCodec(["aac", "opus"]),
  ]);
  if (!videoCodec) throw new Error("This browser cannot encode video of this size");

  const file = await createWritable(browserDirectory("captures"), partialName(shot.fileName));
  let end = 0;
  const toFile = new WritableStream<StreamTargetChunk>({
    write: (chunk) => {
      end = Math.max(end, chunk.position + chunk.data.length);
      return betweenProbes(() => file.write(chunk));
    },
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false, metadataFormat: "udta" }),
    target: new StreamTarget(toFile, { chunked: true, chunkSize: WRITE_CHUNK_BYTES }),
  });
  const { createdAtMs, position } = containerTags(timeAndPlace);
  output.setMetadataTags({
    creationTime: new Date(createdAtMs),
    raw: position ? { "©xyz": position.iso6709 } : {},
  });

  let durationSec = 0;
  let onLongEnough: () => void = () => undefined;
  const longEnough = new Promise<void>((resolve) => (onLongEnough = resolve));
  const onEncodedPacket = ({ timestamp, duration }: EncodedPacket): void => {
    durationSec = Math.max(durationSec, timestamp + duration);
  };
  const onVideoPacket = (packet: EncodedPacket): void => {
    onEncodedPacket(packet);
    if (packet.type === "delta" && packet.timestamp >= SHORTEST_CLIP_SEC) onLongEnough();
  };
  const frameStamper = createFrameStamper(job, camera, size, painter);
  const microphone = audioCodec ? await openMicrophone() : undefined;
  try {
    const video = new MediaStreamVideoTrackSource(
      camera.track,
      {
        codec: videoCodec,
        quality,
        onEncodedPacket: onVideoPacket,
        sizeChangeBehavior: "passThrough",
        transform: { process: frameStamper.process },
      },
      // Where the browser can hand over the camera's own frames, none is repeated to fill a gap.
      { frameRate: "MediaStreamTrackProcessor" in window ? null : undefined },
    );
    output.addVideoTrack(video);
    const failures = [video.errorPromise];
    if (microphone && audioCodec) {
      const audio = new MediaStreamAudioTrackSource(microphone, {
        codec: audioCodec,
        quality: new Quality("high"),
        onEncodedPacket,
      });
      output.addAudioTrack(audio);
      failures.push(audio.errorPromise);
    } else job.onSilent();

    await output.start();
    await Promise.race([
      Promise.all([withinTime(START_LIMIT_MS, longEnough), stopped]),
      ...failures,
    ]);
    await output.finalize();

    const outcome = {
      widthPx: size.width,
      heightPx: size.height,
      durationSec: Math.round(durationSec * 1000) / 1000,
      stampLines: frameStamper.firstLines(),
    };
    const close = async (trailer: Bytes): Promise<void> => {
      await file.write({ type: "write", position: end, data: trailer });
      await file.close();
    };
    return { type: "clip", outcome, close };
  } catch (error) {
    if (output.state === "started") await output.cancel().catch(logError("cancelling a recording"));
    await file.abort().catch(logError("discarding a recording"));
    throw error;
  } finally {
    microphone?.stop();
    frameStamper.dispose();
  }
};

/** Burns the stamp in while recording, and writes to storage as it goes. */
export const recordInBrowser = (camera: LiveCamera, job: RecordingJob): Recording => {
  let stop: () => void = () => undefined;
  const stopped = new Promise<void>((resolve) => (stop = resolve));
  camera.track.addEventListener("ended", stop, { once: true });
  return { done: record(camera, job, stopped), stop, bytesToCopy: () => 0 };
};
