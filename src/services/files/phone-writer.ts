import { File, type FileHandle, FileMode } from "expo-file-system";

import type { Bytes } from "../../evidence";
import { existingDirectory } from "./phone-paths";
import type { FolderName } from "./types";

/** On a full iOS disk, `File.write` with `append` ends the app. A handle's write throws. */
const openAtEnd = (file: File): FileHandle => {
  if (!file.exists) file.create();
  return file.open(FileMode.Append);
};

export const appendTo = async (file: File, bytes: Bytes): Promise<void> => {
  const handle = openAtEnd(file);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
};

export const appendToSync = (file: File, bytes: Bytes): void => {
  const handle = openAtEnd(file);
  try {
    handle.writeBytesSync(bytes);
  } finally {
    handle.close();
  }
};

/** Starts a file afresh, and lets `fill` write it piece by piece. */
export const writeInPieces = async (
  folder: FolderName,
  name: string,
  fill: (write: (bytes: Bytes) => Promise<void>) => Promise<void>,
): Promise<void> => {
  const file = new File(existingDirectory(folder), name);
  // `File.create` holds the JS thread for as long as the disk takes.
  await file.write("");
  const handle = file.open(FileMode.WriteOnly);
  let written = 0;
  try {
    await fill((bytes) => {
      written += bytes.length;
      return handle.writeBytes(bytes);
    });
  } finally {
    handle.close();
  }
  // Android's write can stop short on a full disk without an error.
  if (file.size !== written) throw new Error(`${name} was cut short`);
};
