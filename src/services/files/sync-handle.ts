import type { Bytes } from "../../evidence";
import { fileHandle } from "./browser-paths";
import type { FolderName } from "./types";

/** Reads and writes at once and in place. Only workers have these, so the DOM typings lack them. */
type SyncHandle = {
  getSize(): number;
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  close(): void;
};

type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(options?: { mode: "read-only" }): Promise<SyncHandle>;
};

export type SyncFile = Pick<SyncHandle, "truncate" | "close"> & {
  /** With no position it appends. */
  write(bytes: Uint8Array, position?: number): void;
};

export const openSyncFile = async (folder: FolderName, name: string): Promise<SyncFile> => {
  const file = (await fileHandle(folder, name, { create: true })) as WorkerFileHandle;
  const handle = await file.createSyncAccessHandle();
  return {
    write: (bytes, at = handle.getSize()) => {
      if (handle.write(bytes, { at }) !== bytes.length)
        throw new DOMException(`${name} was cut short`, "QuotaExceededError");
    },
    truncate: (size) => handle.truncate(size),
    close: () => handle.close(),
  };
};

/** Hands the first `size` bytes of a file to `take`, piece by piece. Each piece overwrites the last in `buffer`. */
export const readInPieces = async (
  file: FileSystemFileHandle,
  size: number,
  buffer: Bytes,
  take: (piece: Bytes) => unknown,
): Promise<void> => {
  const handle = await (file as WorkerFileHandle).createSyncAccessHandle({ mode: "read-only" });
  try {
    for (let at = 0; at < size; at += buffer.length) {
      const piece = buffer.subarray(0, size - at);
      if (handle.read(piece, { at }) !== piece.length) throw new Error(`${file.name} ended early`);
      await take(piece);
    }
  } finally {
    handle.close();
  }
};
