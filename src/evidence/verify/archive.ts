import type { ReadableFile, TaskOptions } from "../ports";

export const MAX_ARCHIVE_ENTRIES = 100_000;
/** Photos and videos hardly compress, so a real set expands to about its own size. */
const MAX_EXPANSION = 100;
const ALWAYS_ALLOWED_BYTES = 256 * 1024 * 1024;

/** A file that was picked, or is inside a picked ZIP. `name` is only ever shown, never used as a path. */
export type PickedFile<File> = {
  name: string;
  size: number;
  open(): Promise<File>;
  /** Where `open` would make a large copy, this reads and hashes without one. */
  openToRead?(): Promise<ReadableFile>;
};

export type ArchiveRefusal = "zipDamaged" | "zipEncrypted" | "zipTooLarge" | "zipNoSpace";

/** Gives the files in a ZIP, with the folders in their names. */
export type OpenArchive<File> = (
  zip: File,
  options: TaskOptions,
) => Promise<PickedFile<File>[] | ArchiveRefusal>;

export const isPastArchiveLimits = (
  entries: number,
  expandedBytes: number,
  zipBytes: number,
): boolean =>
  entries > MAX_ARCHIVE_ENTRIES ||
  expandedBytes > Math.max(ALWAYS_ALLOWED_BYTES, MAX_EXPANSION * zipBytes);

export const asPicked = <File extends ReadableFile>(file: File): PickedFile<File> => ({
  name: file.name,
  get size() {
    return file.size;
  },
  open: async () => file,
});
