import { BUNDLE_EXTRAS } from "../export/bundle-notes";
import { isMovie } from "../file/embedded-facts";
import { isJpeg, startsWithText } from "../file/jpeg-segments";
import type { ReadableFile } from "../ports";
import { looksLikeJsonObject } from "./read-manifest";

/** What a picked file is, judged by its first bytes and only then by its name. */
export type FileKind = "media" | "manifest" | "archive" | "other" | "unreadable";

const SNIFF_BYTES = 256;

const kindOfFile = async (file: ReadableFile): Promise<FileKind> => {
  // The row of an unreadable file shows the failure.
  const head = await file.read(0, SNIFF_BYTES).catch(() => undefined);
  if (!head) return "unreadable";
  if (isJpeg(head) || isMovie(head)) return "media";
  if (startsWithText(head, "PK\x03\x04")) return "archive";
  return looksLikeJsonObject(head) || /\.json(\.txt)?$/i.test(file.name) ? "manifest" : "other";
};

export const sortFiles = async <File extends ReadableFile>(
  picks: File[],
): Promise<Record<FileKind, File[]>> => {
  const sorted: Record<FileKind, File[]> = {
    media: [],
    manifest: [],
    archive: [],
    other: [],
    unreadable: [],
  };
  const wanted = picks.filter(({ name }) => picks.length <= 2 || !BUNDLE_EXTRAS.includes(name));
  for (const pick of wanted) sorted[await kindOfFile(pick)].push(pick);
  // Beside a single photo or video, the one other file is meant as its manifest, whatever it holds.
  if (wanted.length === 2 && sorted.media.length === 1)
    sorted.manifest.push(...sorted.other.splice(0));
  return sorted;
};
