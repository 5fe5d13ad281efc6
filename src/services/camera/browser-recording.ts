import {
  type AudioCodec,
  type EncodedPacket,
  MediaStreamAudioTrackSource,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type VideoCodec,
} from "mediabunny";

import { containerTags, type Exposure, type Size } from "../../evidence";
import { logError, withinTime } from "../../utils";
import type { Outcome } from "../../validation";
import { isOutOfSpace } from "../files/files";
import type { StampPainter } from "../painter/stamp-painter";
import { openClipFiles } from "./clip-files";
import { createFrameStamper, type LiveCamera } from "./frame-stamper";
import type { RecordingJob } from "./types";

/** A lone frame has no duration and does not play, so even a clip stopped at once runs this long. */
const SHORTEST_CLIP_SEC = 0.3;
const START_LIMIT_MS = 10_000;
/** A kill loses the fragment that was being made, so at most about this much. */
const FRAGMENT_SEC = 1;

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
  if (!camera.frames.isCurrent()) await camera.frames.next();

  const files = await openClipFiles(shot.fileName);
  const output = new Output({
    format: new Mp4OutputFormat({
      fastStart: "fragmented",
      minimumFragmentDuration: FRAGMENT_SEC / 2,
      metadataFormat: "udta",
    }),
    target: new StreamTarget(files.clip),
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
  const progress = (): Omit<Outcome, "durationSec"> => ({
    widthPx: size.width,
    heightPx: size.height,
    ...frameStamper.stamped(),
  });
  const frameStamper = createFrameStamper(job, camera, size, painter, () => files.log(progress()));
  let ignoreStall: () => void = () => undefined;
  const stalled = new Promise<void>(
    (resolve) => (ignoreStall = camera.frames.onStopped(resolve)),
  ).then(() => {
    if (durationSec < SHORTEST_CLIP_SEC) throw new Error("The camera's frames have stopped");
    job.onNotice("stoppedNoPicture");
  });
  try {
    const video = new MediaStreamVideoTrackSource(
      camera.track,
      {
        codec: videoCodec,
        quality,
        onEncodedPacket: onVideoPacket,
        keyFrameInterval: FRAGMENT_SEC,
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
      // The muxer would otherwise hold every later frame back for sound that never comes.
      sound.microphone.onended = () => {
        audio.close();
        job.onNotice("microphoneLost");
      };
    } else job.onNotice("silent");

    await output.start();
    await Promise.race([
      Promise.all([withinTime(START_LIMIT_MS, longEnough), stopped]),
      stalled,
      ...failures,
    ]).finally(ignoreStall);
    await output.finalize();

    const outcome = { ...progress(), durationSec: Math.round(durationSec * 1000) / 1000 };
    return { type: "clip", outcome, close: files.close };
  } catch (error) {
    // The fragments written so far stay, and the queue makes a clip of them.
    if (output.state === "started") await output.cancel().catch(logError("ending a recording"));
    await files.close().catch(logError("closing a recording"));
    if (await isOutOfSpace(error)) job.onNotice("stoppedForSpace");
    throw error;
  } finally {
    ignoreStall();
    frameStamper.dispose();
  }
};
