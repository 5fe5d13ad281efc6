import {
  type AudioCodec,
  type EncodedPacket,
  MediaStreamAudioTrackSource,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
  type VideoCodec,
} from "mediabunny";

import { type Bytes, containerTags, type Exposure, partialName, type Size } from "../../evidence";
import { logError, withinTime } from "../../utils";
import { browserDirectory, createWritable } from "../files/browser-paths";
import { betweenProbes } from "../files/browser-room";
import type { StampPainter } from "../painter/stamp-painter";
import { createFrameStamper, type LiveCamera } from "./frame-stamper";
import type { RecordingJob } from "./types";

/** A lone frame has no duration and does not play, so even a clip stopped at once runs this long. */
const SHORTEST_CLIP_SEC = 0.3;
const START_LIMIT_MS = 10_000;
const WRITE_CHUNK_BYTES = 1024 * 1024;

export type ClipSetup = {
  camera: LiveCamera;
  size: Size;
  quality: Quality;
  painter: StampPainter;
  videoCodec: VideoCodec;
  sound?: { microphone: MediaStreamAudioTrack; codec: AudioCodec };
};

/** Burns the stamp in while recording, and writes to storage as it goes. */
export const recordClip = async (
  { camera, size, quality, painter, videoCodec, sound }: ClipSetup,
  job: RecordingJob,
  stopped: Promise<void>,
): Promise<Exposure> => {
  const { shot, timeAndPlace } = job.snapshot;
  await camera.frames.current();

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
  const onVideoPacket = (packet: EncodedPacket): void => {
    durationSec = Math.max(durationSec, packet.timestamp + packet.duration);
    if (packet.type === "delta" && packet.timestamp >= SHORTEST_CLIP_SEC) onLongEnough();
  };
  const frameStamper = createFrameStamper(job, camera, size, painter);
  let ignoreStall: () => void = () => undefined;
  const stalled = new Promise<void>(
    (resolve) => (ignoreStall = camera.frames.onStopped(resolve)),
  ).then(() => {
    if (durationSec < SHORTEST_CLIP_SEC) throw new Error("The camera's frames have stopped");
    job.onStalled();
  });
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
    if (sound) {
      const audio = new MediaStreamAudioTrackSource(sound.microphone, {
        codec: sound.codec,
        quality: new Quality("high"),
      });
      output.addAudioTrack(audio);
      failures.push(audio.errorPromise);
    } else job.onSilent();

    await output.start();
    await Promise.race([
      Promise.all([withinTime(START_LIMIT_MS, longEnough), stopped]),
      stalled,
      ...failures,
    ]).finally(ignoreStall);
    await output.finalize();

    const outcome = {
      widthPx: size.width,
      heightPx: size.height,
      durationSec: Math.round(durationSec * 1000) / 1000,
      ...frameStamper.stamped(),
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
    ignoreStall();
    frameStamper.dispose();
  }
};
