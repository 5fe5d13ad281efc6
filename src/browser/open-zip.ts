import { BlobReader, BlobWriter, type FileEntry, ZipReader } from "@zip.js/zip.js/lib/zip-core.js";

import { isPastArchiveLimits, type OpenArchive, type PickedFile } from "../evidence/verify/archive";
import { baseName } from "../evidence/verify/sort-files";
import { STORED } from "../evidence/zip/zip-format";
import { yieldIfBusy } from "../utils/yield-if-busy";
import { type BlobFile, blobFile } from "./blob-file";
import { storedEntriesOf } from "./stored-entries";

const expand = async (entry: FileEntry): Promise<BlobFile> =>
  blobFile(new File([await entry.getData(new BlobWriter())], baseName(entry.filename)));

export const openZip: OpenArchive<BlobFile> = async ({ content: zip }) => {
  const files: PickedFile<BlobFile>[] = [];
  const storedEntry = storedEntriesOf(zip);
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
      if (!entry.directory)
        files.push({
          name: entry.filename,
          size: entry.uncompressedSize,
          open: entry.compressionMethod === STORED ? storedEntry(entry) : () => expand(entry),
        });
      await yieldIfBusy();
    }
  } catch {
    return "zipDamaged";
  }
  return files;
};
