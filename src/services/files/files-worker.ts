import { expose, proxy } from "comlink";

import type { Bytes } from "../../evidence";
import { browserDirectory, fileHandle, nullIfAbsent } from "./browser-paths";
import { openSyncFile } from "./sync-handle";
import type { FolderName } from "./types";

// Each listed name and opened file leaves handles behind, and collecting thousands would hold up the page.

/** Up to this size, which holds a usual manifest, a file is handed over as its bytes. */
const COPIED_BYTES = 8 * 1024;

const open = async (folder: FolderName, name: string): Promise<File | Bytes> => {
  const file = await (await fileHandle(folder, name)).getFile();
  return file.size > COPIED_BYTES ? file : new Uint8Array(await file.arrayBuffer());
};

const files = {
  list: async (folder: FolderName): Promise<string[]> => {
    const names: string[] = [];
    for await (const name of (await browserDirectory(folder)).keys()) names.push(name);
    return names;
  },
  has: async (folder: FolderName, name: string): Promise<boolean> =>
    (await fileHandle(folder, name).catch(nullIfAbsent)) !== null,
  open: (folder: FolderName, name: string) => open(folder, name).catch(nullIfAbsent),
  openInPlace: async (folder: FolderName, name: string) => proxy(await openSyncFile(folder, name)),
};
export type FilesWorker = typeof files;

expose(files);
