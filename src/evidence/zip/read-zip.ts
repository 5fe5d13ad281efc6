import { decodeText } from "../file/text";
import type { Bytes, ReadableFile, YieldIfBusy } from "../ports";
import { isPastArchiveLimits } from "../verify/archive";
import {
  DIRECTORY_HEADER,
  END,
  END_64,
  END_64_LOCATOR,
  LOCAL_HEADER,
  MAX_16,
  MAX_32,
  ZIP64_FIELD,
  type ZipEntry,
} from "./zip-format";

// Only headers are read here. Content moves in whole chunks, so no byte of it is looped over.

const CHUNK_BYTES = 4 * 1024 * 1024;
/** Over 600 bytes for each of the most entries that are allowed. */
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

export type ZipSource = Pick<ReadableFile, "size" | "read">;

/** Little-endian fields. Reading past the end throws a RangeError. */
const fieldsOf = (bytes: Bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number): number => view.getUint32(at, true);
  return {
    u16: (at: number): number => view.getUint16(at, true),
    u32,
    u64: (at: number): number => u32(at) + u32(at + 4) * 2 ** 32,
    expect: ({ signature }: { signature: number }): void => {
      if (u32(0) !== signature) throw new RangeError("A ZIP record is not where it should be");
    },
  };
};

const locateDirectory = async (zip: ZipSource): Promise<{ start: number; bytes: number }> => {
  const tailBytes = Math.min(zip.size, END_64_LOCATOR.bytes + END.bytes + MAX_16);
  const { u32, u64 } = fieldsOf(await zip.read(zip.size - tailBytes, tailBytes));
  let end = tailBytes - END.bytes;
  while (u32(end) !== END.signature) end -= 1;

  const locator = end - END_64_LOCATOR.bytes;
  if (locator < 0 || u32(locator) !== END_64_LOCATOR.signature)
    return { start: u32(end + 16), bytes: u32(end + 12) };
  const end64 = fieldsOf(await zip.read(u64(locator + 8), END_64.bytes));
  end64.expect(END_64);
  return { start: end64.u64(48), bytes: end64.u64(40) };
};

/** Gives the entry at the start of `records`, and the length of its record. */
const firstEntry = (records: Bytes): [ZipEntry, number] => {
  const { u16, u32, u64, expect } = fieldsOf(records);
  expect(DIRECTORY_HEADER);
  const nameEnd = DIRECTORY_HEADER.bytes + u16(28);
  const extraEnd = nameEnd + u16(30);

  let field = nameEnd;
  while (field + 4 <= extraEnd && u16(field) !== ZIP64_FIELD) field += 4 + u16(field + 2);
  let widened = 0;
  const wide = (at: number): number =>
    u32(at) === MAX_32 && field + 4 <= extraEnd ? u64(field + 4 + 8 * widened++) : u32(at);

  const entry = {
    name: decodeText(records.subarray(DIRECTORY_HEADER.bytes, nameEnd)),
    encrypted: (u16(8) & 1) === 1,
    method: u16(10),
    modified: u32(12),
    crc: u32(16),
    // In the order that the ZIP64 field has them.
    size: wide(24),
    packedSize: wide(20),
    offset: wide(42),
  };
  return [entry, extraEnd + u16(32)];
};

export const readZipDirectory = async (
  zip: ZipSource,
  yieldIfBusy: YieldIfBusy,
): Promise<ZipEntry[] | "zipDamaged" | "zipTooLarge"> => {
  try {
    const { start, bytes } = await locateDirectory(zip);
    if (start + bytes > zip.size) return "zipDamaged";
    if (bytes > MAX_DIRECTORY_BYTES) return "zipTooLarge";
    const records = await zip.read(start, bytes);
    const entries: ZipEntry[] = [];
    for (let at = 0, expandedBytes = 0; at < records.length;) {
      await yieldIfBusy();
      const [entry, length] = firstEntry(records.subarray(at));
      at += length;
      expandedBytes += Math.max(entry.size, entry.packedSize);
      if (isPastArchiveLimits(entries.push(entry), expandedBytes, zip.size)) return "zipTooLarge";
    }
    return entries;
  } catch (error) {
    if (error instanceof RangeError) return "zipDamaged";
    throw error;
  }
};

/** How far an entry's content lies from the start of its local header. */
export const contentOffset = (header: Bytes): number => {
  const { u16, expect } = fieldsOf(header);
  expect(LOCAL_HEADER);
  return LOCAL_HEADER.bytes + u16(26) + u16(28);
};

/** Hands over an entry's bytes as they lie in the ZIP, compressed or not. */
export const copyPacked = async (
  zip: ZipSource,
  { offset, packedSize }: ZipEntry,
  write: (chunk: Bytes) => Promise<void>,
): Promise<void> => {
  const start = offset + contentOffset(await zip.read(offset, LOCAL_HEADER.bytes));
  for (let done = 0; done < packedSize;) {
    const chunk = await zip.read(start + done, Math.min(CHUNK_BYTES, packedSize - done));
    if (chunk.length === 0) throw new Error("The ZIP ended early");
    done += chunk.length;
    await write(chunk);
  }
};
