import { expose, proxy } from "comlink";

import { browserDirectory } from "./browser-paths";
import { openSyncFile } from "./sync-handle";
import type { FolderName } from "./types";

const files = {
  open: async (folder: FolderName, name: string) => proxy(await openSyncFile(folder, name)),
  /** Each name leaves a handle behind, and collecting thousands would hold up the page. */
  list: async (folder: FolderName): Promise<string[]> => {
    const names: string[] = [];
    for await (const name of (await browserDirectory(folder)).keys()) names.push(name);
    return names;
  },
};
export type FilesWorker = typeof files;

expose(files);
