import { utf8 } from "../file/text";
import type { Bytes } from "../ports";
import { copyPacked, type ZipSource } from "./read-zip";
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

const UTF8_NAMES = 1 << 11;
const VERSION = 20;
const VERSION_64 = 45;
const RECORDS_PER_WRITE = 500;

const u16 = (value: number): number[] => [value & 0xff, (value >>> 8) & 0xff];
const u32 = (value: number): number[] => [...u16(value), ...u16(value >>> 16)];
const u64 = (value: number): number[] => [...u32(value), ...u32(Math.floor(value / 2 ** 32))];

/** The fields that both of an entry's headers have, and the name and extra field that end them. */
const sharedFields = (entry: ZipEntry, wide: number[]): [number[], number[]] => {
  const name = utf8(entry.name);
  const isWide = wide.length > 0;
  const extra = isWide ? [...u16(ZIP64_FIELD), ...u16(8 * wide.length), ...wide.flatMap(u64)] : [];
  const fields = [
    ...[isWide ? VERSION_64 : VERSION, UTF8_NAMES, entry.method].flatMap(u16),
    ...[entry.modified, entry.crc].flatMap(u32),
    ...(isWide ? [MAX_32, MAX_32] : [entry.packedSize, entry.size]).flatMap(u32),
    ...[name.length, extra.length].flatMap(u16),
  ];
  return [fields, [...name, ...extra]];
};

const ifTooWide = (...values: number[]): number[] => (Math.max(...values) >= MAX_32 ? values : []);

const localHeader = (entry: ZipEntry): number[] => [
  ...u32(LOCAL_HEADER.signature),
  ...sharedFields(entry, ifTooWide(entry.size, entry.packedSize)).flat(),
];

const directoryHeader = (entry: ZipEntry): number[] => {
  const wide = ifTooWide(entry.size, entry.packedSize, entry.offset);
  const [fields, ending] = sharedFields(entry, wide);
  return [
    ...u32(DIRECTORY_HEADER.signature),
    ...u16(VERSION_64),
    ...fields,
    // No comment, the first disk, and no attributes: never a link or an unreadable file.
    ...[0, 0, 0, 0, 0].flatMap(u16),
    ...u32(wide.length > 0 ? MAX_32 : entry.offset),
    ...ending,
  ];
};

const endRecords = (count: number, start: number, end: number): number[] => {
  const shortCount = Math.min(count, MAX_16);
  const plain = [
    ...u32(END.signature),
    ...[0, 0, shortCount, shortCount].flatMap(u16),
    ...[end - start, start].flatMap((value) => u32(Math.min(value, MAX_32))),
    ...u16(0),
  ];
  if (count < MAX_16 && end < MAX_32) return plain;
  return [
    ...u32(END_64.signature),
    ...u64(END_64.bytes - 12),
    ...[VERSION_64, VERSION_64].flatMap(u16),
    ...[0, count, count, end - start, start].flatMap(u64),
    ...[END_64_LOCATOR.signature, 0].flatMap(u32),
    ...u64(end),
    ...u32(1),
    ...plain,
  ];
};

type Write = (bytes: Bytes) => Promise<void>;
type NewEntry = Omit<ZipEntry, "offset" | "encrypted">;

/** The time and date as a ZIP holds them: local, to two seconds, from 1980. */
export const zipTime = (time: Date): number =>
  ((Math.max(0, time.getFullYear() - 1980) << 25) |
    ((time.getMonth() + 1) << 21) |
    (time.getDate() << 16) |
    (time.getHours() << 11) |
    (time.getMinutes() << 5) |
    (time.getSeconds() >> 1)) >>>
  0;

export type ZipWriter = {
  /** Writes an entry's header, and lets `fill` write its content as it is packed. */
  add(entry: NewEntry, fill: (write: Write) => Promise<void>): Promise<void>;
  /** Copies an entry of `source`, as it is packed there, under `entry.name`. */
  copy(source: ZipSource, entry: ZipEntry): Promise<void>;
  finish(): Promise<void>;
};

/** Its headers are complete, so it has no data descriptors, which Java refuses on a stored entry. */
export const createZipWriter = (write: Write): ZipWriter => {
  const entries: ZipEntry[] = [];
  let written = 0;
  const put = (bytes: Bytes): Promise<void> => {
    written += bytes.length;
    return write(bytes);
  };
  const add: ZipWriter["add"] = async (given, fill) => {
    const entry = { ...given, offset: written, encrypted: false };
    entries.push(entry);
    await put(new Uint8Array(localHeader(entry)));
    await fill(put);
  };
  return {
    add,
    copy: (source, entry) => add(entry, (into) => copyPacked(source, entry, into)),
    finish: async () => {
      const start = written;
      for (let at = 0; at < entries.length; at += RECORDS_PER_WRITE)
        await put(
          new Uint8Array(entries.slice(at, at + RECORDS_PER_WRITE).flatMap(directoryHeader)),
        );
      await put(new Uint8Array(endRecords(entries.length, start, written)));
    },
  };
};
