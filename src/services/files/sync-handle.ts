import { fileHandle } from "./browser-paths";
import type { FolderName } from "./types";

/** Writes at once and in place. Only workers have these, so the DOM typings lack them. */
type SyncHandle = {
  getSize(): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  close(): void;
};

export type SyncFile = Pick<SyncHandle, "truncate" | "close"> & {
  /** With no position it appends. */
  write(bytes: Uint8Array, position?: number): void;
};

export const openSyncFile = async (folder: FolderName, name: string): Promise<SyncFile> => {
  const file = await fileHandle(folder, name, { create: true });
  const handle = await (
    file as unknown as { createSyncAccessHandle(): Promise<SyncHandle> }
  ).createSyncAccessHandle();
  return {
    write: (bytes, at = handle.getSize()) => {
      if (handle.write(bytes, { at }) !== bytes.length)
        throw new DOMException(`${name} was cut short`, "QuotaExceededError");
    },
    truncate: (size) => handle.truncate(size),
    close: () => handle.close(),
  };
};
