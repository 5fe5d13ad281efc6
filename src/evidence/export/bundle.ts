import { Zip, ZipPassThrough } from "fflate";

import type { ReadyCapture } from "../../validation";
import { openExisting } from "../capture/folder-io";
import { namesOf } from "../capture/names";
import { utf8 } from "../file/text";
import type { Bytes, Folder, HasRoom, ReadableFile } from "../ports";
import { checkingNote, NOTE_NAME, SUMS_NAME } from "./bundle-notes";

/** The plain ZIP format has 32-bit sizes and a 16-bit count. */
const MAX_ZIP_BYTES = 2 ** 32 - 1;
const MAX_ZIP_ENTRIES = 2 ** 16 - 1;
/** The local header, data descriptor and directory record of one entry, without its name. */
const ENTRY_OVERHEAD = 30 + 16 + 46;
const END_RECORD = 22;
const SPARE_BYTES = 20 * 1024 * 1024;

type Entry = Pick<ReadableFile, "name" | "size" | "read">;

export type Bundle = { entries: Entry[]; sizeBytes: number };

export type BundleOutput = {
  write(bytes: Bytes): Promise<void>;
  /** The checksum is computed in JavaScript, a chunk at a time, so this bounds each stall. */
  chunkBytes: number;
  onProgress(fraction: number): void;
  signal: AbortSignal;
};

const textEntry = (name: string, text: string): Entry => {
  const bytes = utf8(text);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
};

/** Lists what goes into the ZIP of some ready captures. It throws when one lacks a file. */
export const planBundle = async (folder: Folder, captures: ReadyCapture[]): Promise<Bundle> => {
  const entries: Entry[] = [];
  for (const { fileName } of captures) {
    entries.push(
      await openExisting(folder, fileName),
      await openExisting(folder, namesOf(fileName).manifest),
    );
  }
  // The hashes recorded at capture, never fresh ones: a file altered since then must fail.
  const sums = captures.map(({ sha256, fileName }) => `${sha256}  ${fileName}\n`).join("");
  entries.push(
    textEntry(SUMS_NAME, sums),
    textEntry(NOTE_NAME, checkingNote(captures[0]?.fileName ?? "")),
  );
  const sizeBytes = entries.reduce(
    (sum, { name, size }) => sum + size + ENTRY_OVERHEAD + 2 * name.length,
    END_RECORD,
  );
  return { entries, sizeBytes };
};

export const bundleRefusal = async (
  { entries, sizeBytes }: Bundle,
  hasRoom: HasRoom,
): Promise<"zipTooBig" | "zipNoSpace" | undefined> => {
  if (sizeBytes > MAX_ZIP_BYTES || entries.length > MAX_ZIP_ENTRIES) return "zipTooBig";
  return (await hasRoom(sizeBytes + SPARE_BYTES)) ? undefined : "zipNoSpace";
};

/** Streams the ZIP, uncompressed. It gives false when it was cancelled. */
export const writeBundle = async (
  { entries, sizeBytes }: Bundle,
  output: BundleOutput,
): Promise<boolean> => {
  const made: Bytes[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    made.push(bytes as Bytes);
  });
  let written = 0;
  const flush = async (): Promise<void> => {
    for (const bytes of made.splice(0)) {
      if (bytes.length > 0) await output.write(bytes);
      written += bytes.length;
    }
    output.onProgress(written / sizeBytes);
  };

  for (const entry of entries) {
    const member = new ZipPassThrough(entry.name);
    zip.add(member);
    let offset = 0;
    do {
      if (output.signal.aborted) return false;
      const chunk = await entry.read(offset, output.chunkBytes);
      if (chunk.length === 0 && offset < entry.size) throw new Error(`${entry.name} ended early`);
      offset += chunk.length;
      member.push(chunk, offset >= entry.size);
      await flush();
    } while (offset < entry.size);
  }
  zip.end();
  await flush();
  return true;
};
