import { BlobReader, BlobWriter, type FileEntry, ZipReader } from "@zip.js/zip.js/lib/zip-core.js";

import { isPastArchiveLimits, type OpenArchive, type PickedFile } from "../evidence/verify/archive";
import { baseName } from "../evidence/verify/sort-files";
import { yieldIfBusy } from "../utils/yield-if-busy";
import { type BlobFile, blobFile } from "./blob-file";

const LOCAL_HEADER_BYTES = 30;
const STORED = 0;

/** A stored entry is a run of the ZIP's own bytes, so it needs no copy. */
const storedContent = async (zip: Blob, { offset, compressedSize }: FileEntry): Promise<Blob> => {
  const header = new DataView(await zip.slice(offset, offset + LOCAL_HEADER_BYTES).arrayBuffer());
  const start =
    offset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  return zip.slice(start, start + compressedSize);
};

const pickedEntry = (zip: Blob, entry: FileEntry): PickedFile<BlobFile> => ({
  name: entry.filename,
  size: entry.uncompressedSize,
  open: async () => {
    const content = await (entry.compressionMethod === STORED
      ? storedContent(zip, entry)
      : entry.getData(new BlobWriter()));
    return blobFile(new File([content], baseName(entry.filename)));
  },
});

export const openZip: OpenArchive<BlobFile> = async ({ content: zip }) => {
  const files: PickedFile<BlobFile>[] = [];
  let [entries, expandedBytes] = [0, 0];
  // Names are only shown here, so none is a reason to refuse the archive.
  const reader = new ZipReader(new BlobReader(zip), {
    useWebWorkers: false,
    filenameValidation: "tolerant",
  });
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      [entries, expandedBytes] = [
        entries + 1,
        expandedBytes + Math.max(entry.uncompressedSize, entry.compressedSize),
      ];
      if (isPastArchiveLimits(entries, expandedBytes, zip.size)) return "zipTooLarge";
      if (entry.encrypted) return "zipEncrypted";
      if (!entry.directory) files.push(pickedEntry(zip, entry));
      await yieldIfBusy();
    }
  } catch {
    return "zipDamaged";
  }
  return files;
};
