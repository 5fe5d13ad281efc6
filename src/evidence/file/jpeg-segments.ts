import type { Bytes } from "../ports";

export const APP1 = 0xe1;
export const EXIF_SIGNATURE = "Exif\0\0";
const START_OF_SCAN = 0xda;

export type JpegSegment = {
  marker: number;
  offset: number;
  /** The segment with its marker and length. */
  whole: Bytes;
  payload: Bytes;
};

export const startsWithText = (bytes: Uint8Array, text: string): boolean =>
  Array.from(text).every((character, at) => bytes[at] === character.charCodeAt(0));

export const isJpeg = (bytes: Uint8Array): boolean => startsWithText(bytes, "\xff\xd8\xff");

/** The segments up to and including the first scan header. Damaged or cut input gives fewer. */
export const jpegSegments = (bytes: Bytes): JpegSegment[] => {
  const segments: JpegSegment[] = [];
  if (!isJpeg(bytes)) return segments;
  let offset = 2;
  while (bytes[offset] === 0xff) {
    const marker = bytes[offset + 1] ?? 0;
    if (marker === 0xff) {
      offset += 1;
      continue;
    }
    const end = offset + 2 + ((bytes[offset + 2] ?? 0) << 8) + (bytes[offset + 3] ?? 0);
    if (end < offset + 4 || end > bytes.length) break;
    const whole = bytes.subarray(offset, end);
    segments.push({ marker, offset, whole, payload: whole.subarray(4) });
    if (marker === START_OF_SCAN) break;
    offset = end;
  }
  return segments;
};

export const isScanHeader = ({ marker }: JpegSegment): boolean => marker === START_OF_SCAN;
