import type { Bytes } from "../ports";

const ENTRY_SIZE = 12;
const BYTES_PER_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

/** The bytes of `tag` in the directory that `pointerTag` leads to, if all of that is in bounds. */
export const readTiffValue = (tiff: Bytes, pointerTag: number, tag: number): Bytes | undefined => {
  if (tiff.length < 8) return undefined;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const littleEndian = tiff[0] === 0x49;

  const findEntry = (directory: number, wanted: number): number | undefined => {
    if (directory + 2 > tiff.length) return undefined;
    const end = Math.min(
      tiff.length,
      directory + 2 + view.getUint16(directory, littleEndian) * ENTRY_SIZE,
    );
    for (let entry = directory + 2; entry + ENTRY_SIZE <= end; entry += ENTRY_SIZE) {
      if (view.getUint16(entry, littleEndian) === wanted) return entry;
    }
    return undefined;
  };

  const pointer = findEntry(view.getUint32(4, littleEndian), pointerTag);
  const entry = pointer && findEntry(view.getUint32(pointer + 8, littleEndian), tag);
  if (!entry) return undefined;
  const size =
    (BYTES_PER_TYPE[view.getUint16(entry + 2, littleEndian)] ?? 0) *
    view.getUint32(entry + 4, littleEndian);
  const start = size <= 4 ? entry + 8 : view.getUint32(entry + 8, littleEndian);
  return start + size <= tiff.length ? tiff.subarray(start, start + size) : undefined;
};
