import { once } from "../../utils";
import type { FolderName } from "./types";

const directories = new Map<string, () => Promise<FileSystemDirectoryHandle>>();

export const browserDirectory = (
  folder: FolderName | "scratch",
): Promise<FileSystemDirectoryHandle> => {
  const directory =
    directories.get(folder) ??
    once(async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true }),
    );
  directories.set(folder, directory);
  return directory();
};

export const createWritable = async (
  directory: Promise<FileSystemDirectoryHandle>,
  name: string,
): Promise<FileSystemWritableFileStream> =>
  (await (await directory).getFileHandle(name, { create: true })).createWritable();

/** By name, since an error that comes from a worker is no longer a DOMException. */
export const isNamed = (error: unknown, name: string): boolean =>
  error instanceof Error && error.name === name;

export const nullIfAbsent = (error: unknown): null => {
  if (isNamed(error, "NotFoundError")) return null;
  throw error;
};
