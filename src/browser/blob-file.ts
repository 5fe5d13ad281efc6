import { toHex } from "@exodus/bytes/hex.js";
import { createSHA256 } from "hash-wasm";

import {
  type Bytes,
  type HashAndStart,
  type HashOptions,
  ONE_SHOT_HASH_BYTES,
  type ReadableFile,
} from "../evidence/ports";
import { yieldIfBusy } from "../utils/yield-if-busy";
import { withWorker } from "./worker-pool";
import { DIGEST_BYTES } from "./worker-source";

/** Below this, a file is read in one go and hashed by the page, which is quicker than asking a worker. */
export const SMALL_FILE_BYTES = 256 * 1024;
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

const sha256Of = async (bytes: Bytes): Promise<string> =>
  toHex(new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)));

/** Each slice costs a message to the browser's own process, so the whole is read without one. */
export const readBlob = async (blob: Blob, start = 0, end = blob.size): Promise<Bytes> =>
  new Uint8Array(
    await (start === 0 && end >= blob.size ? blob : blob.slice(start, end)).arrayBuffer(),
  );

const hashOnPage = async (blob: Blob, startBytes: number): Promise<HashAndStart> => {
  const bytes = await readBlob(blob);
  return { sha256: await sha256Of(bytes), start: bytes.subarray(0, startBytes) };
};

const hashInWorker = async (blob: Blob, startBytes: number): Promise<HashAndStart> => {
  const reply = await withWorker(blob.size, (ask) =>
    // WebKit keeps files from the workers of a page that was opened from disk.
    ask({ hash: blob, startBytes }).catch(async () =>
      ask({ hash: await readBlob(blob), startBytes }),
    ),
  );
  return { sha256: toHex(reply.subarray(0, DIGEST_BYTES)), start: reply.subarray(DIGEST_BYTES) };
};

const hashAndStart = async (
  blob: Blob,
  startBytes: number,
  options: HashOptions,
): Promise<HashAndStart> => {
  options.signal?.throwIfAborted();
  if (blob.size > ONE_SHOT_HASH_BYTES)
    return {
      sha256: await streamedSha256(blob, options),
      start: await readBlob(blob, 0, startBytes),
    };
  const hashed = await (blob.size < SMALL_FILE_BYTES ? hashOnPage : hashInWorker)(blob, startBytes);
  options.onProgress?.(blob.size);
  return hashed;
};

/** A browser's file, for the app and the verifier page. Phones never import this. */
export const blobFile = (content: File): BlobFile => ({
  name: content.name,
  // The browser blocks while it looks up a picked file's size, so that waits until it is needed.
  get size() {
    return content.size;
  },
  content,
  read: (offset, length) => readBlob(content, offset, offset + length),
  sha256: async (options = {}) => (await hashAndStart(content, 0, options)).sha256,
  hashAndStart: (length, options) => hashAndStart(content, length, options),
});

/** A file that is in memory already. It becomes a `File` only if that is asked for. */
export const bytesFile = (name: string, bytes: Bytes): BlobFile => ({
  name,
  size: bytes.length,
  get content() {
    return new File([bytes], name);
  },
  read: async (offset, length) => bytes.subarray(offset, offset + length),
  sha256: (options) => {
    options?.onProgress?.(bytes.length);
    return sha256Of(bytes);
  },
});
