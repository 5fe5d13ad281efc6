import { File } from "expo-file-system";
import { NO_COMPRESSION, zip } from "react-native-zip-archive";

import {
  type BundleEntry,
  contentBytes,
  createZipWriter,
  inBatches,
  openExisting,
  readZipDirectory,
  type TaskOptions,
  zipBytesAtMost,
} from "../../evidence";
import { yieldIfBusy } from "../../utils";
import { captureFolder, exportFolder } from "../files/folders";
import { existingDirectory, plainPath } from "../files/phone-paths";
import { writeInPieces } from "../files/phone-writer";
import type { StoredFile } from "../files/types";

// The library checksums and packs a batch at a time, and the batches are joined under new headers.
// Its own ZIP of everything would not do. On iOS every entry gets a ZIP64 data descriptor, which
// Java's ZipInputStream refuses, and on Android each file rewrites the directory of all before it.

/** The most storage that writing a ZIP of these takes at one time. */
export const roomToZip = (entries: BundleEntry[]): number =>
  zipBytesAtMost(entries) + Math.max(...inBatches(entries).map(zipBytesAtMost));

const fileOf = async ({ name, bytes }: BundleEntry, zipName: string): Promise<StoredFile> => {
  if (!bytes) return openExisting(captureFolder, name);
  await exportFolder.write(`${zipName}.${name}`, [bytes]);
  return openExisting(exportFolder, `${zipName}.${name}`);
};

/**
 * Writes `name` in the export folder, and throws when it is cancelled. It may leave work files,
 * whose names start with `name`.
 */
export const writeZip = (
  name: string,
  entries: BundleEntry[],
  { onProgress, signal }: Required<TaskOptions>,
): Promise<void> =>
  writeInPieces("exports", name, async (write) => {
    const batchName = `${name}.batch`;
    // Each byte is written twice.
    const totalBytes = 2 * contentBytes(entries);
    let doneBytes = 0;
    const count = (bytes: number): void => {
      if (signal.aborted) throw new Error("The ZIP was cancelled");
      onProgress(Math.min(1, (doneBytes += bytes) / totalBytes));
    };
    const whole = createZipWriter((bytes) => {
      count(bytes.length);
      return write(bytes);
    });

    for (const batch of inBatches(entries)) {
      const files = await Promise.all(batch.map((entry) => fileOf(entry, name)));
      const paths = files.map(({ content }) => plainPath(String(content)));
      const target = new File(existingDirectory("exports"), batchName);
      await zip(paths, plainPath(target.uri), NO_COMPRESSION);
      count(contentBytes(batch));

      const packed = await openExisting(exportFolder, batchName);
      const found = await readZipDirectory(packed, yieldIfBusy);
      for (const [at, entry] of batch.entries()) {
        const made = typeof found === "string" ? undefined : found[at];
        // On iOS the library does not report a read or write that failed.
        if (!made || made.size !== files[at]?.size)
          throw new Error(`${entry.name} was not zipped whole`);
        await whole.copy(packed, { ...made, name: entry.name });
      }
      await exportFolder.remove(batchName);
    }
    await whole.finish();
  });
