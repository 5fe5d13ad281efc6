import { startsWithText } from "../file/jpeg-segments";
import type { ReadableFile } from "../ports";

const BOX_HEADER_BYTES = 16;

/** Where the last whole fragment of an MP4 that was cut off ends. It is 0 when there is none. */
export const endOfWholeFragments = async (file: ReadableFile): Promise<number> => {
  let [offset, end] = [0, 0];
  while (offset + BOX_HEADER_BYTES <= file.size) {
    const header = await file.read(offset, BOX_HEADER_BYTES);
    const view = new DataView(header.buffer, header.byteOffset);
    // A size of 1 says that the real one follows the type, in 64 bits.
    const size =
      view.getUint32(0) === 1
        ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
        : view.getUint32(0);
    if (size < 8 || offset + size > file.size) break;
    offset += size;
    if (startsWithText(header.subarray(4), "mdat")) end = offset;
  }
  return end;
};
