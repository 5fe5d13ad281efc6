import { Directory, File, Paths } from "expo-file-system";

import type { Exposure } from "../../evidence";
import type { FolderName } from "./types";

/** Worked out on every use: iOS moves the app's folder when it updates the app. */
export const phoneDirectory = (folder: FolderName): Directory =>
  new Directory(folder === "exports" ? Paths.cache : Paths.document, folder);

export const captureFile = (name: string): File => new File(phoneDirectory("captures"), name);

/** What the camera left in the cache. Saving moves it into the capture folder. */
export const cameraFileExposure = (uri: string): Exposure => ({
  type: "file",
  saveAs: (name) => new File(uri).move(captureFile(name), { overwrite: true }),
});
