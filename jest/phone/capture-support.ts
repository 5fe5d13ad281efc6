import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { fileURLToPath } from "node:url";

import { ffprobe } from "../judges";
import { isAndroid, phone } from "./phone";

// The native module's contract, carried out by ffmpeg. It shows that the job is right, and says
// nothing about the Swift or the Kotlin.

/** Like native code, it leaves the JS thread free. */
const ffmpeg = (...args) =>
  new Promise((resolve, reject) =>
    execFile("ffmpeg", ["-v", "error", "-y", ...args], (error) =>
      error ? reject(error) : resolve(),
    ),
  );

export const captureSupport = {
  describeLens: async () => phone.lens,
  excludeFromBackup: async (uri) => void phone.excludedFromBackup.push(uri),
  satelliteClockOffset: async () => (isAndroid ? phone.satelliteOffsetMs : null),
  addToHash: async (id, uri, start, length) => {
    if (!phone.hashes.has(id)) phone.hashes.set(id, createHash("sha256"));
    const piece = createReadStream(fileURLToPath(uri), { start, end: start + length - 1 });
    for await (const bytes of piece) phone.hashes.get(id).update(bytes);
    if (piece.bytesRead < length) throw new Error("The file ended early");
  },
  endHash: async (id) => {
    const hasher = phone.hashes.get(id) ?? createHash("sha256");
    phone.hashes.delete(id);
    return hasher.digest("hex");
  },
  inspectClip: async (uri) => {
    const { streams, format } = ffprobe(fileURLToPath(uri));
    return {
      widthPx: streams[0].width,
      heightPx: streams[0].height,
      durationSec: Number(format.duration),
    };
  },
  burnIn: async (job) => {
    await phone.burnIn(job);
    const layers = job.spans.flatMap(({ startSec, pictures }, at) =>
      pictures.map((picture) => ({
        ...picture,
        when: `gte(t,${startSec})*lt(t,${job.spans[at + 1]?.startSec ?? 1e9})`,
      })),
    );
    const chain = layers.map(
      ({ x, y, when }, at) =>
        `[${at === 0 ? "0:v" : `v${at}`}][${at + 1}:v]overlay=${x}:${y}:enable='${when}'[v${at + 1}]`,
    );
    const inputs = [job.source, ...layers.map(({ uri }) => uri)].flatMap((uri) => [
      "-i",
      fileURLToPath(uri),
    ]);
    await ffmpeg(
      ...inputs,
      "-filter_complex",
      chain.join(";"),
      "-map",
      `[v${layers.length}]`,
      "-map",
      "0:a?",
      "-preset",
      "ultrafast",
      fileURLToPath(job.target),
    );
  },
  writeThumbnail: (source, target, width) =>
    ffmpeg(
      "-i",
      fileURLToPath(source),
      "-vf",
      `scale=${width}:-2`,
      "-frames:v",
      "1",
      fileURLToPath(target),
    ),
};
