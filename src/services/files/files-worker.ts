import { expose, proxy } from "comlink";

import type { Bytes } from "../../evidence";
import { partialName } from "../../evidence/capture/names";
import { browserDirectory, fileHandle, nullIfAbsent } from "./browser-paths";
import { openSyncFile } from "./sync-handle";
import type { FolderName } from "./types";

// Each call on a file leaves handles behind, and collecting thousands would hold up the page.

/** Up to this size, which holds a usual manifest, a file is handed over as its bytes. */
const COPIED_BYTES = 8 * 1024;

/** Every current browser has `move` in its private file system; the DOM typings lack it. */
type MovableHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const open = async (folder: FolderName, name: string): Promise<File | Bytes> => {
  const file = await (await fileHandle(folder, name)).getFile();
  return file.size > COPIED_BYTES ? file : new Uint8Array(await file.arrayBuffer());
};

const write = async (folder: FolderName, name: string, parts: (Bytes | Blob)[]): Promise<void> => {
  const handle = await fileHandle(folder, name, { create: true });
  // Opening a file for writing takes several times as long as making it.
  if (parts.length === 0 && (await handle.getFile()).size === 0) return;
  const writable = await handle.createWritable();
  try {
    for (const part of parts) await writable.write(part);
    await writable.close();
  } catch (error) {
    await writable.abort();
    throw error;
  }
};

const rename = async (folder: FolderName, from: string, to: string): Promise<void> =>
  ((await fileHandle(folder, from)) as MovableHandle).move(await browserDirectory(folder), to);

const remove = async (folder: FolderName, name: string): Promise<void> => {
  const directory = await browserDirectory(folder);
  // When Chromium dies during a write, the bytes so far stay behind under a second name.
  const names = name.endsWith(partialName("")) ? [name, `${name}.crswap`] : [name];
  for (const each of names) await directory.removeEntry(each).catch(nullIfAbsent);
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
  write,
  rename,
  remove,
  openInPlace: async (folder: FolderName, name: string) => proxy(await openSyncFile(folder, name)),
};
export type FilesWorker = typeof files;

expose(files);
