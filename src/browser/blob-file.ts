import { toHex } from "@exodus/bytes/hex.js";
import { createSHA256 } from "hash-wasm";

import {
  type Bytes,
  type HashOptions,
  ONE_SHOT_HASH_BYTES,
  type ReadableFile,
} from "../evidence/ports";
import { yieldIfBusy } from "../utils/yield-if-busy";
import { digestInWorker } from "./hash-workers";

/** Below this, handing the bytes to a worker takes longer than hashing them. */
const IN_WORKER_FROM_BYTES = 256 * 1024;
const BUFFER_BYTES = 1024 * 1024;
const BYTES_PER_REPORT = 24 * BUFFER_BYTES;

type Reader = {
  read(buffer: Bytes): Promise<{ value?: Bytes }>;
  cancel(): Promise<void>;
};

/** Reading into one reused buffer is a fifth faster. Older Safari cannot, and ignores the buffer. */
const readerOf = (blob: Blob): Reader => {
  try {
    return blob.stream().getReader({ mode: "byob" });
  } catch {
    return blob.stream().getReader();
  }
};

const streamedSha256 = async (blob: Blob, { onProgress, signal }: HashOptions): Promise<string> => {
  const hasher = await createSHA256();
  const reader = readerOf(blob);
  let [buffer, done, reported] = [new ArrayBuffer(BUFFER_BYTES), 0, 0];
  while (done < blob.size) {
    const { value } = await reader.read(new Uint8Array(buffer));
    if (!value?.length) throw new Error("The file ended early");
    hasher.update(value);
    [buffer, done] = [value.buffer, done + value.length];
    await yieldIfBusy();
    if (done - reported < BYTES_PER_REPORT) continue;
    onProgress?.((reported = done));
    if (signal?.aborted) await reader.cancel();
    signal?.throwIfAborted();
  }
  return hasher.digest("hex");
};

export type BlobFile = ReadableFile & { content: File };

/** A browser's file, for the app and the verifier page. Phones never import this. */
export const blobFile = (content: File): BlobFile => ({
  name: content.name,
  size: content.size,
  content,
  read: async (offset, length) => {
    // Each slice costs a message to the browser's own process.
    const part =
      offset === 0 && length >= content.size ? content : content.slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer());
  },
  sha256: async (options = {}) => {
    options.signal?.throwIfAborted();
    if (content.size > ONE_SHOT_HASH_BYTES) return streamedSha256(content, options);
    const digest = await (content.size < IN_WORKER_FROM_BYTES
      ? crypto.subtle.digest("SHA-256", await content.arrayBuffer())
      : digestInWorker(content));
    options.onProgress?.(content.size);
    return toHex(new Uint8Array(digest));
  },
});
