import type { Bytes } from "../ports";
import { isScanHeader, jpegSegments, startsWithText } from "./jpeg-segments";

// Decoders draw what there is of a cut-off image and report no error, so each format is walked to
// its end mark. Bytes after that mark are allowed: cameras put clips and depth maps there.

const END_OF_IMAGE = 0xd9;
/** Markers from here up have a length, apart from the restart markers. */
const FIRST_SEGMENT_MARKER = 0xc0;
const RESTART = { first: 0xd0, last: 0xd7 };

export const isWholeJpeg = (bytes: Bytes): boolean => {
  let at = jpegSegments(bytes).find(isScanHeader)?.offset ?? -1;
  while (at >= 0) {
    const marker = bytes[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return true;
    const restarts = marker >= RESTART.first && marker <= RESTART.last;
    const hasLength = marker >= FIRST_SEGMENT_MARKER && marker !== 0xff && !restarts;
    const step = hasLength ? 2 + ((bytes[at + 2] ?? 0) << 8) + (bytes[at + 3] ?? 0) : 1;
    at = bytes.indexOf(0xff, at + step);
  }
  return false;
};

const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, name and checksum. */
const CHUNK_FRAME_BYTES = 12;

export const isWholePng = (bytes: Bytes): boolean => {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  let at = PNG_SIGNATURE_BYTES;
  while (at + CHUNK_FRAME_BYTES <= bytes.length) {
    if (startsWithText(bytes.subarray(at + 4), "IEND")) return true;
    at += CHUNK_FRAME_BYTES + view.getUint32(at);
  }
  return false;
};

const GIF_BLOCK = { extension: 0x21, frame: 0x2c, trailer: 0x3b };
const GIF_HEADER_BYTES = 13;
/** A frame's descriptor and its code size. */
const GIF_FRAME_BYTES = 11;

const paletteBytes = (flags = 0): number => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

export const isWholeGif = (bytes: Bytes): boolean => {
  let at = GIF_HEADER_BYTES + paletteBytes(bytes[10]);
  while (bytes[at] === GIF_BLOCK.extension || bytes[at] === GIF_BLOCK.frame) {
    at += bytes[at] === GIF_BLOCK.frame ? GIF_FRAME_BYTES + paletteBytes(bytes[at + 9]) : 2;
    for (let length = bytes[at]; length; length = bytes[at]) at += 1 + length;
    at += 1;
  }
  return bytes[at] === GIF_BLOCK.trailer;
};
