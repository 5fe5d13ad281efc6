import { blobFile, bytesFile } from "../../browser/blob-file";
import { type Bytes, partialName } from "../../evidence";
import { browserDirectory, createWritable, isNamed, nullIfAbsent } from "./browser-paths";
import { probeRoom } from "./browser-room";
import type * as Phone from "./files";
import { openInPlace } from "./in-place-file";
import { startFilesWorker } from "./start-files-worker";

/** Every current browser has `move` in its private file system; the DOM typings lack it. */
type MovableHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

export const openFolder: typeof Phone.openFolder = (folder) => {
  const directory = (): Promise<FileSystemDirectoryHandle> => browserDirectory(folder);
  const write = async (name: string, parts: (Bytes | Blob)[]): Promise<void> => {
    const writable = await createWritable(folder, name);
    try {
      for (const part of parts) await writable.write(part);
      await writable.close();
    } catch (error) {
      await writable.abort();
      throw error;
    }
  };
  return {
    write,
    copyIn: ({ content }, name) => write(name, [content as File]),
    list: async () => (await startFilesWorker())((files) => files.list(folder)),
    has: async (name) => (await startFilesWorker())(async (files) => files.has(folder, name)),
    open: async (name) => {
      const found = await (await startFilesWorker())(async (files) => files.open(folder, name));
      return found && (found instanceof File ? blobFile(found) : bytesFile(name, found));
    },
    append: async (name, bytes) => {
      const file = await openInPlace(folder, name);
      await file.write(bytes).finally(file.close);
    },
    rename: async (from, to) => {
      const handle = await directory();
      await ((await handle.getFileHandle(from)) as MovableHandle).move(handle, to);
    },
    remove: async (name) => {
      const handle = await directory();
      // When Chromium dies during a write, the bytes so far stay behind under a second name.
      const names = name.endsWith(partialName("")) ? [name, `${name}.crswap`] : [name];
      for (const each of names) await handle.removeEntry(each).catch(nullIfAbsent);
    },
  };
};

export const discardPicked: typeof Phone.discardPicked = () => undefined;

export const linkTo: typeof Phone.linkTo = ({ content }) => {
  const uri = URL.createObjectURL(content as File);
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

export const readUri: typeof Phone.readUri = async (uri) => {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} gave status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
};

export const takeTemporary: typeof Phone.takeTemporary = (uri) =>
  readUri(uri).finally(() => URL.revokeObjectURL(uri));

export const hasRoom: typeof Phone.hasRoom = probeRoom;

export const isOutOfSpace: typeof Phone.isOutOfSpace = async (error) =>
  isNamed(error, "QuotaExceededError");

export const protectStorage: typeof Phone.protectStorage = () => navigator.storage.persist();
