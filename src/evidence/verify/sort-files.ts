import { NOTE_NAME, PAGE_NAME, SUMS_NAME } from "../export/bundle-notes";
import { EDGE_BYTES, embeddedFacts, isMovie, readEdges } from "../file/embedded-facts";
import { isJpeg, startsWithText } from "../file/jpeg-segments";
import { decodeText } from "../file/text";
import type { Bytes, HashOptions, ReadableFile } from "../ports";
import { type HashList, readHashList } from "./hash-list";
import {
  looksLikeJsonObject,
  type ManifestReading,
  MAX_MANIFEST_BYTES,
  readManifest,
} from "./read-manifest";
import type { ExaminedFile } from "./verdict";

/** What systems add to folders and ZIPs, and the note and page that the app adds. */
const IGNORED_NAMES = [".DS_Store", "Thumbs.db", "desktop.ini", NOTE_NAME, PAGE_NAME].map((name) =>
  name.toLowerCase(),
);
const MAX_LIST_BYTES = 16 * 1024 * 1024;
const SNIFF_BYTES = 256;
/** The first nine control characters. A third of compressed files have no NUL in their first bytes. */
const NOT_IN_TEXT = /[\0-\b]/;

export const baseName = (path: string): string => path.split(/[/\\]/).pop() ?? path;

export const isIgnored = (path: string): boolean => {
  // A second download is called "name (1).ending".
  const name = baseName(path)
    .replace(/ ?\(\d+\)(?=\.\w+$)/, "")
    .toLowerCase();
  return (
    name.startsWith("._") || IGNORED_NAMES.includes(name) || /(^|[/\\])__MACOSX([/\\]|$)/.test(path)
  );
};

export type FoundManifest = {
  reading: ManifestReading;
  /** The same for identical copies. */
  key: string;
  /** Kept of one that is readable, so that the gallery is given just what was checked. */
  bytes?: Bytes;
};

/** What a file is, by its first bytes and only then by its name. */
export type SortedFile =
  | { kind: "archive" }
  | { kind: "manifest"; manifest: FoundManifest }
  | { kind: "list"; list: HashList }
  | { kind: "media" | "other"; examined: ExaminedFile };

export const examineFile = async (
  file: ReadableFile,
  name: string,
  options: HashOptions,
): Promise<ExaminedFile> => {
  const [sha256, embedded] = await Promise.all([
    file.sha256(options),
    readEdges(file).then(embeddedFacts),
  ]);
  return { name, size: file.size, ...embedded, sha256 };
};

const readManifestBytes = (file: ReadableFile): Promise<Bytes> =>
  file.read(0, MAX_MANIFEST_BYTES + 1);

export const openManifest = async (file: ReadableFile): Promise<ManifestReading> =>
  readManifest(await readManifestBytes(file));

const examineManifest = async (file: ReadableFile, name: string): Promise<FoundManifest> => {
  const bytes = await readManifestBytes(file);
  const reading = readManifest(bytes);
  const key = JSON.stringify(reading);
  // A copy, since a view would keep all of its buffer.
  return "claims" in reading
    ? { reading, key, bytes: bytes.slice() }
    : { reading, key: name + key };
};

/** Reads the file's start once, and serves later reads of it from memory. */
const withStartKept = async (file: ReadableFile, options: HashOptions): Promise<ReadableFile> => {
  // What is named as a photo nearly always is one, and will need its hash.
  const hashed = /\.jpe?g$/i.test(file.name)
    ? await file.hashAndStart?.(EDGE_BYTES, options)
    : undefined;
  const start = hashed?.start ?? (await file.read(0, EDGE_BYTES));
  const sha256 = hashed ? async () => hashed.sha256 : file.sha256;
  const read: ReadableFile["read"] = async (offset, length) =>
    Math.min(offset + length, file.size) <= start.length
      ? start.subarray(offset, offset + length)
      : file.read(offset, length);
  return { name: file.name, size: file.size, sha256, read };
};

export const sortFile = async (
  opened: ReadableFile,
  name: string,
  options: HashOptions,
): Promise<SortedFile> => {
  const file = await withStartKept(opened, options);
  const head = await file.read(0, SNIFF_BYTES);
  if (isJpeg(head) || isMovie(head))
    return { kind: "media", examined: await examineFile(file, name, options) };
  if (startsWithText(head, "PK\x03\x04") || startsWithText(head, "PK\x05\x06"))
    return { kind: "archive" };
  if (looksLikeJsonObject(head) || /\.json(\.txt)?$/i.test(name))
    return { kind: "manifest", manifest: await examineManifest(file, name) };

  const mayBeText = file.size <= MAX_LIST_BYTES && !NOT_IN_TEXT.test(decodeText(head));
  const entries = mayBeText ? readHashList(decodeText(await file.read(0, file.size))) : [];
  if (entries.length > 0)
    return {
      kind: "list",
      list: { kind: name.startsWith(SUMS_NAME) ? "sums" : "receipt", entries },
    };
  return { kind: "other", examined: await examineFile(file, name, options) };
};
