import type { FolderName } from "./types";

export const browserDirectory = async (
  folder: FolderName | "scratch",
): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });

export const createWritable = async (
  directory: Promise<FileSystemDirectoryHandle>,
  name: string,
): Promise<FileSystemWritableFileStream> =>
  (await (await directory).getFileHandle(name, { create: true })).createWritable();

/** By name, since an error that comes from a worker is no longer a DOMException. */
export const isNamed = (error: unknown, name: string): boolean =>
  error instanceof Error && error.name === name;
