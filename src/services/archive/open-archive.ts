import { randomUUID } from "expo-crypto";
import { unzip } from "react-native-zip-archive";

import {
  baseName,
  type Bytes,
  copyPacked,
  createZipWriter,
  type OpenArchive,
  openExisting,
  readZipDirectory,
  STORED,
  type ZipEntry,
} from "../../evidence";
import { logError, once, yieldIfBusy } from "../../utils";
import { hasRoom, openFolder } from "../files/files";
import { existingDirectory, plainPath } from "../files/phone-paths";
import { writeInPieces } from "../files/phone-writer";
import type { StoredFile } from "../files/types";

// The library extracts under the names in a ZIP, and stops at the first bad entry. So it is never
// given the picked ZIP, only one compressed entry at a time, repacked under a name of ours.

const SPARE_BYTES = 20 * 1024 * 1024;
/** What a file can take on disk beyond its size. */
const BLOCK_BYTES = 4096;

const unzipped = openFolder("unzipped");

let discards = 0;
let discarding = Promise.resolve();

const extract = async (
  zip: StoredFile,
  entry: ZipEntry,
  checkWanted: () => void,
): Promise<StoredFile> => {
  const name = randomUUID();
  const loneName = `${name}.zip`;
  const whileWanted = (write: (bytes: Bytes) => Promise<void>) => (bytes: Bytes) => {
    checkWanted();
    return write(bytes);
  };
  try {
    checkWanted();
    if (entry.method === STORED)
      await writeInPieces("unzipped", name, (write) => copyPacked(zip, entry, whileWanted(write)));
    else {
      await writeInPieces("unzipped", loneName, async (write) => {
        const lone = createZipWriter(whileWanted(write));
        await lone.copy(zip, { ...entry, name });
        await lone.finish();
      });
      const { content } = await openExisting(unzipped, loneName);
      await unzip(plainPath(String(content)), plainPath(existingDirectory("unzipped").uri));
    }
    checkWanted();
    const file = await openExisting(unzipped, name);
    if (file.size !== entry.size) throw new Error("An entry is not the size that its ZIP states");
    return { ...file, name: baseName(entry.name) };
  } catch (error) {
    await unzipped.remove(name);
    throw error;
  } finally {
    await unzipped.remove(loneName);
  }
};

export const openArchive: OpenArchive<StoredFile> = async (zip, { signal }) => {
  const discardsBefore = discards;
  const checkWanted = (): void => {
    if (signal?.aborted || discards !== discardsBefore) throw new Error("The check was left");
  };

  await discarding;
  const entries = await readZipDirectory(zip, yieldIfBusy);
  if (typeof entries === "string") return entries;
  if (entries.some(({ encrypted }) => encrypted)) return "zipEncrypted";
  const files = entries.filter(({ name }) => baseName(name) !== "");
  // A compressed entry is also copied while it is being expanded, and any may be in hand together.
  const neededBytes = files.reduce(
    (sum, { method, size, packedSize }) =>
      sum + BLOCK_BYTES + packedSize + (method === STORED ? 0 : size),
    SPARE_BYTES,
  );
  if (!(await hasRoom(neededBytes))) return "zipNoSpace";

  return files.map((entry) => ({
    name: entry.name,
    size: entry.size,
    open: once(() => extract(zip, entry, checkWanted)),
  }));
};

/** Removes all that was extracted, and stops what is being extracted. */
export const discardOpenedArchives = (): Promise<void> => {
  discards += 1;
  // One by one, since deleting the folder would hold the JS thread for all of its files.
  const removeAll = async (): Promise<void> => {
    for (const name of await unzipped.list()) await unzipped.remove(name);
  };
  return (discarding = discarding.then(removeAll).catch(logError("removing extracted files")));
};
