import { BlobWriter, type FileEntry } from "@zip.js/zip.js/lib/zip-core.js";
import { createSHA256 } from "hash-wasm";
import pLimit from "p-limit";

import { type Bytes, ONE_SHOT_HASH_BYTES, type ReadableFile } from "../evidence/ports";
import type { PickedFile } from "../evidence/verify/archive";
import { baseName } from "../evidence/verify/sort-files";
import { DEFLATED } from "../evidence/zip/zip-format";
import { yieldIfBusy } from "../utils/yield-if-busy";
import { type BlobFile, blobFile, bytesFile } from "./blob-file";
import { withWorker } from "./worker-pool";

// A Blob's memory is hidden from the collector, so a check that made one of each entry would hold them all.

/** Expanding keeps a core busy, so more at once would only take more memory. */
const inTurn = pLimit(4);

/** Hands each expanded piece to `take`, with its offset, until that gives false. */
const eachPiece = async (
  entry: FileEntry,
  take: (piece: Bytes, at: number) => boolean,
): Promise<void> => {
  let [at, enough] = [0, false];
  const write = (piece: Bytes): Promise<void> => {
    if (at + piece.length > entry.uncompressedSize)
      throw new Error("An entry is larger than its ZIP states");
    enough = !take(piece, at);
    if (enough) throw new Error("The rest is not needed");
    at += piece.length;
    return yieldIfBusy();
  };
  await entry.getData(new WritableStream({ write })).catch((error: unknown) => {
    if (!enough) throw error;
  });
};

const readRange = async (entry: FileEntry, offset: number, length: number): Promise<Bytes> => {
  const end = Math.min(offset + length, entry.uncompressedSize);
  const bytes = new Uint8Array(Math.max(0, end - offset));
  await eachPiece(entry, (piece, at) => {
    const [from, to] = [Math.max(at, offset), Math.min(at + piece.length, end)];
    if (from < to) bytes.set(piece.subarray(from - at, to - at), from - offset);
    return to < end;
  });
  return bytes;
};

/** Expands the entry again for each question, and keeps none of it. */
const streamedFile = (name: string, entry: FileEntry): ReadableFile => ({
  name,
  size: entry.uncompressedSize,
  read: (offset, length) => inTurn(() => readRange(entry, offset, length)),
  sha256: ({ onProgress, signal } = {}) =>
    inTurn(async () => {
      const hasher = await createSHA256();
      await eachPiece(entry, (piece, at) => {
        signal?.throwIfAborted();
        hasher.update(piece);
        onProgress?.(at + piece.length);
        return true;
      });
      return hasher.digest("hex");
    }),
});

const expandInWorker = async (
  name: string,
  size: number,
  openPacked: () => Promise<BlobFile>,
): Promise<BlobFile> =>
  withWorker(size, async (ask) => {
    const packed = await openPacked();
    const bytes = await packed.read(0, packed.size);
    // A small entry is a view of bytes that its neighbours share.
    const inflate = bytes.length < bytes.buffer.byteLength ? bytes.slice() : bytes;
    return bytesFile(name, await ask({ inflate, size }));
  });

/** `openPacked` gives the entry's bytes as they lie in the ZIP. */
export const compressedEntry = (
  entry: FileEntry,
  openPacked: () => Promise<BlobFile>,
): Pick<PickedFile<BlobFile>, "open" | "openToRead"> => {
  const [name, size] = [baseName(entry.filename), entry.uncompressedSize];
  if (
    entry.compressionMethod === DEFLATED &&
    Math.max(size, entry.compressedSize) <= ONE_SHOT_HASH_BYTES
  )
    return { open: () => inTurn(expandInWorker, name, size, openPacked) };
  return {
    open: async () => blobFile(new File([await entry.getData(new BlobWriter())], name)),
    openToRead: async () => streamedFile(name, entry),
  };
};
