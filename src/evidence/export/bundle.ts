import type { ReadyCapture } from "../../validation";
import { openExisting } from "../capture/folder-io";
import { namesOf } from "../capture/names";
import { utf8 } from "../file/text";
import { mapWithProgress } from "../map-with-progress";
import type { Bytes, Folder, ReadableFile, TaskOptions } from "../ports";
import { checkingNote, NOTE_NAME, PAGE_NAME, SUMS_NAME } from "./bundle-notes";

/** More than both headers of an entry, with its name and ZIP64 fields. */
const ENTRY_OVERHEAD_BYTES = 512;
const BATCH_ENTRIES = 100;
const BATCH_BYTES = 32 * 1024 * 1024;

export type BundleEntry<File> = { name: string; size: number } & (
  { file: File } | { bytes: Bytes }
);

export type BundleExtras = { page?: Bytes; hostedPage?: string };

const bytesEntry = (name: string, bytes: Bytes): BundleEntry<never> => ({
  name,
  size: bytes.length,
  bytes,
});

/** Lists what goes into the ZIP of some ready captures. It throws when one lacks a file. */
export const planBundle = async <File extends ReadableFile>(
  folder: Folder<File>,
  captures: ReadyCapture[],
  { page, hostedPage }: BundleExtras,
  options?: TaskOptions,
): Promise<BundleEntry<File>[]> => {
  const stored = await mapWithProgress(
    captures.flatMap(({ fileName }) => [fileName, namesOf(fileName).manifest]),
    async (name) => {
      const file = await openExisting(folder, name);
      return { name, size: file.size, file };
    },
    options,
  );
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
