import { Directory, File, Paths } from "expo-file-system";

import type { FolderName } from "./types";

/** Worked out on every use: iOS moves the app's folder when it updates the app. */
export const phoneDirectory = (folder: FolderName): Directory =>
  new Directory(folder === "exports" ? Paths.cache : Paths.document, folder);

export const captureFile = (name: string): File => new File(phoneDirectory("captures"), name);

/** Moves what the camera left in the cache into the capture folder. */
export const adoptCameraFile = (uri: string, name: string): Promise<void> =>
  new File(uri).move(captureFile(name), { overwrite: true });
