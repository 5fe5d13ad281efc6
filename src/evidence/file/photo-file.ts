import type { Device, Facts } from "../../validation";
import type { Bytes, StampedPhoto } from "../ports";
import { utf8 } from "./text";
import { exifTiff } from "./exif";
import {
  APP1,
  EXIF_SIGNATURE,
  isScanHeader,
  type JpegSegment,
  jpegSegments,
  startsWithText,
} from "./jpeg-segments";

const APP0 = 0xe0;
const APP2 = 0xe2;
const APP14_ADOBE = 0xee;
const MAX_SEGMENT_LENGTH = 0xffff;

const isProfile = ({ marker, payload }: JpegSegment): boolean =>
  marker === APP2 && startsWithText(payload, "ICC_PROFILE\0");

/** Tables and frame headers stay. Of the other segments, only those that decide colour do. */
const isNeededToDecode = (segment: JpegSegment): boolean =>
  segment.marker < APP0 || segment.marker === APP14_ADOBE || isProfile(segment);

/**
 * The finished photo as two runs of bytes: a new header, and a view of the picture data, which is
 * not copied. Our EXIF replaces all the metadata that the encoder or the camera wrote.
 */
export const photoFile = (
  { jpeg, sourceHead }: Pick<StampedPhoto, "jpeg" | "sourceHead">,
  facts: Facts,
  device: Device,
): Bytes[] => {
  const segments = jpegSegments(jpeg);
  const scan = segments.pop();
  if (!scan || !isScanHeader(scan)) throw new Error("The encoder did not produce a JPEG");

  // An encoder that names no profile has left the pixels in the camera's colour space.
  const carried =
    sourceHead && !segments.some(isProfile) ? jpegSegments(sourceHead).filter(isProfile) : [];
  const tiff = exifTiff(facts, device, carried.length === 0);
  const length = 2 + EXIF_SIGNATURE.length + tiff.length;
  if (length > MAX_SEGMENT_LENGTH) throw new Error("The facts do not fit in one EXIF segment");

  const pieces = [
    Uint8Array.of(0xff, 0xd8, 0xff, APP1, length >> 8, length),
    utf8(EXIF_SIGNATURE),
    tiff,
    ...[...carried, ...segments.filter(isNeededToDecode)].map(({ whole }) => whole),
  ];
  const header = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  pieces.reduce((offset, piece) => (header.set(piece, offset), offset + piece.length), 0);
  return [header, jpeg.subarray(scan.offset)];
};
