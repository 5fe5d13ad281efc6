import type { Bytes } from "../../evidence";
import { startFilesWorker } from "./start-files-worker";
import type { FolderName } from "./types";

export type InPlaceFile = {
  /** With no position it appends. */
  write(bytes: Bytes, position?: number): Promise<void>;
  truncate(size: number): Promise<void>;
  close(): Promise<void>;
};

/** What is written here outlives a kill. A page's own writes go to a copy that counts only once closed. */
export const openInPlace = async (folder: FolderName, name: string): Promise<InPlaceFile> => {
  const call = await startFilesWorker();
  const file = await call((files) => files.openInPlace(folder, name));
  return {
    write: (bytes, position) => call(() => file.write(bytes, position)),
    truncate: (size) => call(() => file.truncate(size)),
    close: () => call(() => file.close()),
  };
};
