import { BlobReader, type FileEntry, ZipReader } from "@zip.js/zip.js/lib/zip-core.js";

import { isPastArchiveLimits, type OpenArchive, type PickedFile } from "../evidence/verify/archive";
import { STORED } from "../evidence/zip/zip-format";
import { yieldIfBusy } from "../utils/yield-if-busy";
import type { BlobFile } from "./blob-file";
import { compressedEntry } from "./compressed-entry";
import { packedEntriesOf } from "./packed-entries";

export const openZip: OpenArchive<BlobFile> = async ({ content: zip }) => {
  const files: PickedFile<BlobFile>[] = [];
  const packedEntry = packedEntriesOf(zip);
  const pickedEntry = (entry: FileEntry): PickedFile<BlobFile> => {
    const open = packedEntry(entry);
    const opening = entry.compressionMethod === STORED ? { open } : compressedEntry(entry, open);
    return { name: entry.filename, size: entry.uncompressedSize, ...opening };
  };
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
      if (!entry.directory) files.push(pickedEntry(entry));
      await yieldIfBusy();
    }
  } catch {
    return "zipDamaged";
  }
  return files;
};
