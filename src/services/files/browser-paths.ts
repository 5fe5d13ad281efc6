import { once } from "../../utils";
import type { FolderName } from "./types";

type BrowserFolder = FolderName | "scratch";

const directories = new Map<string, () => Promise<FileSystemDirectoryHandle>>();

export const browserDirectory = (folder: BrowserFolder): Promise<FileSystemDirectoryHandle> => {
  const directory =
    directories.get(folder) ??
    once(async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true }),
    );
  directories.set(folder, directory);
  return directory();
};

export const fileHandle = async (
  folder: BrowserFolder,
  name: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> => (await browserDirectory(folder)).getFileHandle(name, options);

/** By name, since an error that comes from a worker is no longer a DOMException. */
export const isNamed = (error: unknown, name: string): boolean =>
  error instanceof Error && error.name === name;

export const nullIfAbsent = (error: unknown): null => {
  if (isNamed(error, "NotFoundError")) return null;
  throw error;
};
