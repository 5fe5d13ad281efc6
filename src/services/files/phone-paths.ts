import { Directory, File, Paths } from "expo-file-system";

import type { Exposure } from "../../evidence";
import type { FolderName } from "./types";

const CACHED: FolderName[] = ["exports", "unzipped"];

/** Worked out on every use: iOS moves the app's folder when it updates the app. */
export const phoneDirectory = (folder: FolderName): Directory =>
  new Directory(CACHED.includes(folder) ? Paths.cache : Paths.document, folder);

export const existingDirectory = (folder: FolderName): Directory => {
  const found = phoneDirectory(folder);
  if (!found.exists) found.create({ intermediates: true, idempotent: true });
  return found;
};

/** For libraries that take a path, and would leave the escapes of a URI in it. */
export const plainPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ""));

export const captureFile = (name: string): File => new File(phoneDirectory("captures"), name);

/** What the camera left in the cache. Saving moves it into the capture folder. */
export const cameraFileExposure = (uri: string): Extract<Exposure, { type: "file" }> => ({
  type: "file",
  saveAs: (name) => new File(uri).move(captureFile(name), { overwrite: true }),
});
