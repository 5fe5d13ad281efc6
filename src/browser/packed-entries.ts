import type { FileEntry } from "@zip.js/zip.js/lib/zip-core.js";

import type { Bytes } from "../evidence/ports";
import { baseName } from "../evidence/verify/sort-files";
import { contentOffset } from "../evidence/zip/read-zip";
import { type BlobFile, blobFile, bytesFile, readBlob, SMALL_FILE_BYTES } from "./blob-file";

/** More than a usual header with its name and extra fields. After a longer one, the entry is read by itself. */
const HEADER_BYTES = 1024;
const MAX_SPAN_BYTES = 512 * 1024;

type Span = { start: number; end: number };

/**
 * Gives each entry of a ZIP, in the order of its directory, the function that opens its bytes as
 * they lie there. A slice of a Blob blocks on the browser's own process, so small neighbours are
 * read in one span.
 */
export const packedEntriesOf = (zip: Blob): ((entry: FileEntry) => () => Promise<BlobFile>) => {
  let growing: Span | undefined;
  let lastRead: { span: Span; bytes: Promise<Bytes> } | undefined;

  const spanOver = (start: number, end: number): Span => {
    const joins = growing && start >= growing.start && start <= growing.end;
    if (!growing || !joins || end - growing.start > MAX_SPAN_BYTES) growing = { start, end };
    growing.end = Math.max(growing.end, end);
    return growing;
  };

  const read = (span: Span): Promise<Bytes> => {
    if (lastRead?.span !== span) lastRead = { span, bytes: readBlob(zip, span.start, span.end) };
    return lastRead.bytes;
  };

  return ({ filename, offset, compressedSize: size }) => {
    const span = spanOver(offset, offset + HEADER_BYTES + (size < SMALL_FILE_BYTES ? size : 0));
    return async () => {
      const bytes = (await read(span)).subarray(offset - span.start);
      const [name, start] = [baseName(filename), contentOffset(bytes)];
      return start + size <= bytes.length
        ? bytesFile(name, bytes.subarray(start, start + size))
        : blobFile(new File([zip.slice(offset + start, offset + start + size)], name));
    };
  };
};
