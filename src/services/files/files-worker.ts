import { expose, proxy } from "comlink";

import { openSyncFile } from "./sync-handle";
import type { FolderName } from "./types";

const writer = {
  open: async (folder: FolderName, name: string) => proxy(await openSyncFile(folder, name)),
};
export type InPlaceWriter = typeof writer;

expose(writer);
