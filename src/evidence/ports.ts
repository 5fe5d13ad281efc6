import type { Outcome, Snapshot } from "../validation";

export type Bytes = Uint8Array<ArrayBuffer>;

/** Up to this size a file is hashed in one call. A larger one is streamed. */
export const ONE_SHOT_HASH_BYTES = 32 * 1024 * 1024;

/** For work that can take long. `fraction` runs from 0 to 1. */
export type TaskOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

/** For long runs of work that never waits: after a slice of it, the interface gets a turn. */
export type YieldIfBusy = () => Promise<void>;

/** Gives a handler that logs an error with what was being done. */
export type LogError = (doing: string) => (error: unknown) => undefined;

export type HashOptions = { onProgress?: (bytesDone: number) => void; signal?: AbortSignal };

export type HashAndStart = { sha256: string; start: Bytes };

export type ReadableFile = {
  name: string;
  size: number;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(offset: number, length: number): Promise<Bytes>;
  /** Lower-case hex, worked out in bounded memory. */
  sha256(options?: HashOptions): Promise<string>;
  /** The hash and the first `length` bytes together, where that is quicker than asking for each. */
  hashAndStart?(length: number, options: HashOptions): Promise<HashAndStart>;
};

/** A flat folder. Every name is relative to it. */
export type Folder<File extends ReadableFile = ReadableFile> = {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  /** Null means that the file is not there. Any other trouble throws. */
  open(name: string): Promise<File | null>;
  /** Not atomic: see `writeWhole`. */
  write(name: string, parts: Bytes[]): Promise<void>;
  append(name: string, bytes: Bytes): Promise<void>;
  /** Not atomic. */
  copyIn(source: File, name: string): Promise<void>;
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

/** What a camera delivers for one press. */
export type Exposure =
  /** A photo or clip without its stamp, which can be stored in the capture folder. */
  | { type: "file"; saveAs(name: string): Promise<void> }
  /** A photo held in memory, since storing it would take longer than finishing it. */
  | { type: "frame"; stamp: MediaStamper["stampPhoto"] }
  /** A clip stamped while it was recorded, written under its partial name but for its last box. */
  | { type: "clip"; outcome: Outcome; close(trailer: Bytes): Promise<void> };

/** Draws the stamp on the raw file that is stored under the snapshot's name. */
export type MediaStamper = {
  stampPhoto(snapshot: Snapshot, map: Bytes | null): Promise<StampedPhoto>;
  /** Writes the stamped clip as `target`, ending with the bytes that `trailer` gives. */
  stampVideo(
    snapshot: Snapshot,
    map: Bytes | null,
    target: string,
    trailer: (outcome: Outcome) => Bytes,
  ): Promise<Outcome>;
  /** Readies for `stampVideo` whatever an interrupted recording has left. False when nothing of it plays. */
  rescueClip(snapshot: Snapshot): Promise<boolean>;
  /** A small JPEG of a finished capture. */
  thumbnail(capture: Pick<Snapshot["shot"], "fileName" | "kind">): Promise<Bytes>;
};
