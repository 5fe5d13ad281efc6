import type { Bytes, Folder, ReadableFile } from "../../evidence";

/** `content` is what the platform shares and uploads: a URI on phones, a File in browsers. */
export type StoredFile = ReadableFile & { content: string | File };

export type FileWriter = { write(bytes: Bytes): Promise<void>; close(): Promise<void> };

export type FolderName = "captures" | "brands" | "exports";

export type AppFolder = Folder<StoredFile> & {
  /** Starts the file afresh, to be written piece by piece. */
  writer(name: string): Promise<FileWriter>;
};

/** An address that an image or video view can load, good until it is released. */
export type FileLink = { uri: string; release(): void };
