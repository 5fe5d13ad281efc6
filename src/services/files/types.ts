import type { Folder, ReadableFile } from "../../evidence";

/** `content` is what the platform shares and uploads: a URI on phones, a File in browsers. */
export type StoredFile = ReadableFile & { content: string | File };

export type FolderName = "captures" | "brands" | "exports" | "unzipped";

export type AppFolder = Folder<StoredFile>;

/** An address that an image or video view can load, good until it is released. */
export type FileLink = { uri: string; release(): void };
