import { toHex } from "@exodus/bytes/hex.js";
import { createSHA256 } from "hash-wasm";

import { type HashOptions, ONE_SHOT_HASH_BYTES, type ReadableFile } from "../ports";

const CHUNK_BYTES = 4 * 1024 * 1024;

const streamedSha256 = async (blob: Blob, { onProgress, signal }: HashOptions): Promise<string> => {
  const hasher = await createSHA256();
  const chunkAt = (offset: number): Promise<ArrayBuffer> =>
    blob.slice(offset, offset + CHUNK_BYTES).arrayBuffer();
  // The next chunk is read while this one is hashed.
  let next = chunkAt(0);
  for (let offset = 0; offset < blob.size; offset += CHUNK_BYTES) {
    const chunk = await next;
    signal?.throwIfAborted();
    next = chunkAt(offset + CHUNK_BYTES);
    hasher.update(new Uint8Array(chunk));
    onProgress?.(offset + chunk.byteLength);
  }
  return hasher.digest("hex");
};

/** A browser's file, for the app and the verifier page. Phones never import this. */
export const blobFile = (content: File): ReadableFile & { content: File } => ({
  name: content.name,
  size: content.size,
  content,
  read: async (offset, length) =>
    new Uint8Array(await content.slice(offset, offset + length).arrayBuffer()),
  sha256: async (options = {}) => {
    options.signal?.throwIfAborted();
    if (content.size > ONE_SHOT_HASH_BYTES) return streamedSha256(content, options);
    const digest = await crypto.subtle.digest("SHA-256", await content.arrayBuffer());
    options.onProgress?.(content.size);
    return toHex(new Uint8Array(digest));
  },
});
