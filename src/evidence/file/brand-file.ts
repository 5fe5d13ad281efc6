import type { BrandImage } from "../../validation";
import type { Bytes, ReadableFile } from "../ports";
import type { Size } from "../stamp/geometry";
import { isWholeGif, isWholeJpeg, isWholePng } from "./image-ends";
import { isJpeg, jpegSegments, startsWithText } from "./jpeg-segments";

export const MAX_BRAND_MEGABYTES = 10;
export const MAX_BRAND_MEGAPIXELS = 25;

export type BrandRefusal = "too-large" | "wrong-type" | "too-many-pixels" | "damaged";
export type BrandFile = Size & { mime: BrandImage["mime"]; bytes: Bytes };

const HEADER_BYTES = 24;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const IS_WHOLE = { "image/jpeg": isWholeJpeg, "image/png": isWholePng, "image/gif": isWholeGif };

const mimeOf = (head: Bytes): BrandImage["mime"] | undefined => {
  if (isJpeg(head)) return "image/jpeg";
  if (startsWithText(head, "\x89PNG\r\n\x1a\n")) return "image/png";
  return startsWithText(head, "GIF87a") || startsWithText(head, "GIF89a") ? "image/gif" : undefined;
};

const declaredSize = (mime: BrandImage["mime"], bytes: Bytes): Size | undefined => {
  if (bytes.length < HEADER_BYTES) return undefined;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  if (mime === "image/png") return { width: view.getUint32(16), height: view.getUint32(20) };
  if (mime === "image/gif")
    return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
  const frame = jpegSegments(bytes).find(
    ({ marker, payload }) => FRAME_MARKERS.includes(marker) && payload.length > 4,
  );
  return (
    frame && { width: view.getUint16(frame.offset + 7), height: view.getUint16(frame.offset + 5) }
  );
};

/** Judges a watermark or logo by its bytes, whatever it is called, without decoding it. */
export const judgeBrandFile = async (file: ReadableFile): Promise<BrandFile | BrandRefusal> => {
  const mime = mimeOf(await file.read(0, HEADER_BYTES));
  if (!mime) return "wrong-type";
  if (file.size > MAX_BRAND_MEGABYTES * 1024 * 1024) return "too-large";
  const bytes = await file.read(0, file.size);
  const size = declaredSize(mime, bytes);
  if (!size?.width || !size.height) return "damaged";
  if (size.width * size.height > MAX_BRAND_MEGAPIXELS * 1e6) return "too-many-pixels";
  return IS_WHOLE[mime](bytes) ? { ...size, mime, bytes } : "damaged";
};
