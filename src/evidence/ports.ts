import type { Outcome, Snapshot } from "../validation";

export type Bytes = Uint8Array<ArrayBuffer>;

/** Up to this size a file is hashed in one call. A larger one is streamed. */
export const ONE_SHOT_HASH_BYTES = 32 * 1024 * 1024;

export type HashOptions = { onProgress?: (bytesDone: number) => void; signal?: AbortSignal };

export type ReadableFile = {
  name: string;
  size: number;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(offset: number, length: number): Promise<Bytes>;
  /** Lower-case hex, worked out in bounded memory. */
  sha256(options?: HashOptions): Promise<string>;
};

/** A flat folder. Every name is relative to it. */
export type Folder<File extends ReadableFile = ReadableFile> = {
  list(): Promise<string[]>;
  /** Null means that the file is not there. Any other trouble throws. */
  open(name: string): Promise<File | null>;
  /** Not atomic: see `writeWhole`. */
  write(name: string, parts: Bytes[]): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  /** Removing a file that is not there succeeds. */
  remove(name: string): Promise<void>;
};

/** Whether this many more bytes can be stored. */
export type HasRoom = (bytes: number) => Promise<boolean>;

export type KeyValues = {
  keys(): string[];
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
};

export type StampedPhoto = Omit<Outcome, "durationSec"> & {
  jpeg: Bytes;
  /** The start of the camera's own JPEG, when the painter left the pixels in its colour space. */
  sourceHead?: Bytes;
  /** Offered by a painter that already had the pixels at hand. */
  thumbnail?: Bytes;
};

/** Everything that touches pixels. It finds the raw frame by the snapshot's file name. */
export type Darkroom = {
  stampPhoto(snapshot: Snapshot, map: Bytes | null): Promise<StampedPhoto>;
  /** Writes the stamped clip as `target`, ending with the bytes that `trailer` gives. */
  stampVideo(
    snapshot: Snapshot,
    map: Bytes | null,
    target: string,
    trailer: (outcome: Outcome) => Bytes,
  ): Promise<Outcome>;
  /** A small JPEG of a finished capture. */
  thumbnail(capture: Pick<Snapshot["shot"], "fileName" | "kind">): Promise<Bytes>;
};
