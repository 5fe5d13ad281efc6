import { type Remote, transfer } from "comlink";

import { blobFile, bytesFile, SMALL_FILE_BYTES } from "../../browser/blob-file";
import type { Bytes } from "../../evidence";
import { isNamed } from "./browser-paths";
import { probeRoom } from "./browser-room";
import type * as Phone from "./files";
import type { FilesWorker } from "./files-worker";
import { openInPlace } from "./in-place-file";
import { startFilesWorker } from "./start-files-worker";

const inWorker = async <Reply>(
  job: (files: Remote<FilesWorker>) => Promise<Reply>,
): Promise<Reply> => (await startFilesWorker())(job);

export const openFolder: typeof Phone.openFolder = (folder) => {
  const write = (name: string, parts: Bytes[]): Promise<void> => {
    // A view would be sent with all of its buffer.
    const copies = parts.map((part) => part.slice());
    const buffers = copies.map(({ buffer }) => buffer);
    return inWorker((files) => files.write(folder, name, transfer(copies, buffers)));
  };
  return {
    write,
    // A small file may be in memory, and making a `File` of it blocks on the browser's own process.
    copyIn: async (source, name) =>
      source.size < SMALL_FILE_BYTES
        ? write(name, [await source.read(0, source.size)])
        : inWorker((files) => files.write(folder, name, [source.content as File])),
    list: () => inWorker((files) => files.list(folder)),
    has: (name) => inWorker(async (files) => files.has(folder, name)),
    open: async (name) => {
      const found = await inWorker(async (files) => files.open(folder, name));
      return found && (found instanceof File ? blobFile(found) : bytesFile(name, found));
    },
    append: async (name, bytes) => {
      const file = await openInPlace(folder, name);
      await file.write(bytes).finally(file.close);
    },
    rename: (from, to) => inWorker((files) => files.rename(folder, from, to)),
    remove: (name) => inWorker((files) => files.remove(folder, name)),
  };
};

export const discardPicked: typeof Phone.discardPicked = async () => undefined;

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
