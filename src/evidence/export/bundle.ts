import type { ReadyCapture } from "../../validation";
import { namesOf } from "../capture/names";
import { utf8 } from "../file/text";
import type { Bytes } from "../ports";
import { checkingNote, NOTE_NAME, PAGE_NAME, SUMS_NAME } from "./bundle-notes";

/** More than both headers of an entry, with its name and ZIP64 fields. */
const ENTRY_OVERHEAD_BYTES = 512;
const BATCH_ENTRIES = 100;
const BATCH_BYTES = 32 * 1024 * 1024;
/** Above a usual manifest's size. */
const MANIFEST_BYTES = 8 * 1024;

/** Without `bytes` it is the capture folder's file of this name, and `size` is only expected. */
export type BundleEntry = { name: string; size: number; bytes?: Bytes };

export type BundleExtras = { page?: Bytes; hostedPage?: string };

const bytesEntry = (name: string, bytes: Bytes): BundleEntry => ({
  name,
  size: bytes.length,
  bytes,
});

/** Lists what goes into the ZIP of some ready captures. No file is opened until it is written. */
export const planBundle = (
  captures: ReadyCapture[],
  { page, hostedPage }: BundleExtras,
): BundleEntry[] => {
  const stored = captures.flatMap(({ fileName, sizeBytes }) => [
    { name: fileName, size: sizeBytes },
    { name: namesOf(fileName).manifest, size: MANIFEST_BYTES },
  ]);
  // The hashes recorded at capture, never fresh ones: a file altered since then must fail.
  const sums = captures.map(({ sha256, fileName }) => `${sha256}  ${fileName}\n`).join("");
  const note = checkingNote({ example: captures[0]?.fileName ?? "", hasPage: !!page, hostedPage });
  return [
    bytesEntry(NOTE_NAME, utf8(note)),
    ...(page ? [bytesEntry(PAGE_NAME, page)] : []),
    bytesEntry(SUMS_NAME, utf8(sums)),
    ...stored,
  ];
};

export const contentBytes = (entries: { size: number }[]): number =>
  entries.reduce((sum, { size }) => sum + size, 0);

/** A ZIP of these is no larger, even as uncompressed deflate blocks. */
export const zipBytesAtMost = (entries: { size: number }[]): number =>
  Math.ceil(contentBytes(entries) * 1.001) + ENTRY_OVERHEAD_BYTES * (entries.length + 1);

/** Splits entries, in order, into runs that are few and small enough to handle at once. A large one is alone. */
export const inBatches = <Entry extends { size: number }>(entries: Entry[]): Entry[][] => {
  const batches: Entry[][] = [];
  let bytes = 0;
  for (const entry of entries) {
    const last = batches[batches.length - 1];
    bytes += entry.size;
    if (last && last.length < BATCH_ENTRIES && bytes <= BATCH_BYTES) last.push(entry);
    else {
      batches.push([entry]);
      bytes = entry.size;
    }
  }
  return batches;
};
