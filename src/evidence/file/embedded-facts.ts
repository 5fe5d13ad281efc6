import { type Facts, factsSchema } from "../../validation";
import type { Bytes, ReadableFile } from "../ports";
import { ASCII_COMMENT_PREFIX, EXIF_POINTER, GPS_POINTER, USER_COMMENT } from "./exif";
import { FACTS_BOX_TYPE } from "./facts-box";
import { APP1, EXIF_SIGNATURE, isJpeg, jpegSegments, startsWithText } from "./jpeg-segments";
import { parseStrictJson } from "./strict-json";
import { decodeText } from "./text";
import { readTiffValue } from "./tiff-reader";

/** The facts lie within this many bytes of a photo's start or a video's end. */
export const EDGE_BYTES = 128 * 1024;

const GPS_LATITUDE_REF = 0x01;
const GPS_LATITUDE = 0x02;

export type FileEdges = { head: Bytes; tail: Bytes };

export type Embedded = {
  facts?: Facts;
  /** The same as the file holds them, with any fields that a later release has added. */
  allFacts?: Record<string, unknown>;
  /** Facts are there, but cannot be used. */
  damaged?: boolean;
  /** A photo or video whose facts are gone, or a located photo whose GPS tags are blank. */
  stripped: boolean;
};

export const isMovie = (head: Bytes): boolean => startsWithText(head.subarray(4), "ftyp");

export const readEdges = async (file: ReadableFile): Promise<FileEdges> => {
  const head = await file.read(0, EDGE_BYTES);
  const tail = isMovie(head)
    ? await file.read(Math.max(0, file.size - EDGE_BYTES), EDGE_BYTES)
    : head;
  return { head, tail };
};

const readFacts = (bytes: Bytes): Omit<Embedded, "stripped"> => {
  const json = parseStrictJson(decodeText(bytes));
  const value = "value" in json ? json.value : undefined;
  const facts = factsSchema.safeParse(value).data;
  return facts ? { facts, allFacts: value as Record<string, unknown> } : { damaged: true };
};

const inPhoto = (head: Bytes): Embedded => {
  const tiff = jpegSegments(head)
    .find(({ marker, payload }) => marker === APP1 && startsWithText(payload, EXIF_SIGNATURE))
    ?.payload.subarray(EXIF_SIGNATURE.length);
  const comment =
    tiff && readTiffValue(tiff, EXIF_POINTER, USER_COMMENT)?.subarray(ASCII_COMMENT_PREFIX.length);
  // Other cameras and editors put comments of their own there.
  if (!tiff || !comment || !startsWithText(comment, "{")) return { stripped: true };

  const found = readFacts(comment);
  const blank = [GPS_LATITUDE_REF, GPS_LATITUDE].some(
    (tag) => !readTiffValue(tiff, GPS_POINTER, tag)?.some((byte) => byte !== 0),
  );
  return { ...found, stripped: Boolean(found.facts?.location) && blank };
};

const inMovie = (tail: Bytes): Embedded => {
  const [firstByte = 0] = FACTS_BOX_TYPE;
  // The search for a first byte is native, so that no JavaScript loop runs over the clip.
  for (let at = tail.lastIndexOf(firstByte); at >= 4; at = tail.lastIndexOf(firstByte, at - 1)) {
    if (!FACTS_BOX_TYPE.every((byte, i) => tail[at + i] === byte)) continue;
    const end = at - 4 + new DataView(tail.buffer, tail.byteOffset).getUint32(at - 4);
    return { ...readFacts(tail.subarray(at + FACTS_BOX_TYPE.length, end)), stripped: false };
  }
  return { stripped: true };
};

/** What a file says about itself. Any bytes may be passed; this never throws. */
export const embeddedFacts = ({ head, tail }: FileEdges): Embedded => {
  if (isJpeg(head)) return inPhoto(head);
  return isMovie(head) ? inMovie(tail) : { stripped: false };
};
