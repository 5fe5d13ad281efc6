import { type Directory, File, FileMode, Paths } from "expo-file-system";
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";

import { captureSupport } from "../../../modules/capture-support";
import type { Bytes, HasRoom } from "../../evidence";
import { logError, yieldIfBusy } from "../../utils";
import { sha256OfFile } from "./phone-hash";
import { existingDirectory, phoneDirectory } from "./phone-paths";
import { appendTo } from "./phone-writer";
import type { AppFolder, FileLink, FolderName, StoredFile } from "./types";

/** A failed write with less than this left is put down to the disk being full. */
const NEARLY_FULL_BYTES = 50 * 1024 * 1024;

/** `File.delete` holds the JS thread for as long as the disk takes. */
const removeFile = (uri: string): Promise<void> => deleteAsync(uri, { idempotent: true });

const storedFile = (file: File, name: string): StoredFile => {
  const { size } = file;
  return {
    name,
    size,
    content: file.uri,
    read: async (offset, length) => {
      const wanted = Math.min(length, size - offset);
      if (wanted <= 0) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(wanted);
      } finally {
        handle.close();
      }
    },
    sha256: (options) => sha256OfFile(file, options),
  };
};

export const openFolder = (folder: FolderName): AppFolder => {
  const directory = (): Directory => existingDirectory(folder);
  const fileAt = (name: string): File => new File(directory(), name);

  return {
    // `Directory.list` holds the JS thread while it makes a native object for each file.
    list: async () => readDirectoryAsync(directory().uri),
    // `has` and `open` block the JS thread, and are called thousands of times in a row.
    has: async (name) => {
      await yieldIfBusy();
      return fileAt(name).exists;
    },
    open: async (name) => {
      await yieldIfBusy();
      const file = fileAt(name);
      return file.exists ? storedFile(file, name) : null;
    },
    write: async (name, parts) => {
      const file = fileAt(name);
      if (parts.length === 0) await file.write("");
      for (const [at, part] of parts.entries())
        await (at === 0 ? file.write(part) : appendTo(file, part));
      // Android's write can stop short on a full disk without an error.
      if (file.size !== parts.reduce((sum, { length }) => sum + length, 0))
        throw new Error(`${name} was cut short`);
    },
    append: (name, bytes) => appendTo(fileAt(name), bytes),
    copyIn: ({ content }, name) =>
      new File(String(content)).copy(fileAt(name), { overwrite: true }),
    rename: (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
    remove: async (name) => removeFile(fileAt(name).uri),
  };
};

export const pickedFile = ({ uri, name }: { uri: string; name: string }): StoredFile =>
  storedFile(new File(uri), name);

/** The pickers hand over copies in the cache, which should not outlive their use. */
export const discardPicked = async (files: StoredFile[]): Promise<void> => {
  for (const uri of files.map(({ content }) => String(content)))
    if (uri.startsWith(Paths.cache.uri))
      await removeFile(uri).catch(logError("removing a picked file's copy"));
};

export const linkTo = ({ content }: StoredFile): FileLink => ({
  uri: String(content),
  release: () => undefined,
});

export const readUri = (uri: string): Promise<Bytes> => new File(uri).bytes();

/** Reads a file that a library made for us, and removes it. */
export const takeTemporary = async (uri: string): Promise<Bytes> => {
  const bytes = await readUri(uri);
  await removeFile(uri);
  return bytes;
};

export const hasRoom: HasRoom = async (bytes) => Paths.availableDiskSpace >= bytes;

export const isOutOfSpace: (error: unknown) => Promise<boolean> = async () =>
  !(await hasRoom(NEARLY_FULL_BYTES));

/** Keeps the documents folder, which also holds MMKV's files, out of iOS backups. False if this build cannot. */
export const protectStorage = async (): Promise<boolean> => {
  phoneDirectory("captures").create({ intermediates: true, idempotent: true });
  await captureSupport?.excludeFromBackup(Paths.document.uri);
  return captureSupport !== null || Platform.OS !== "ios";
};
