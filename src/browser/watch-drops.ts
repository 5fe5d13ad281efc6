import { asPicked, type PickedFile } from "../evidence/verify/archive";
import { type BlobFile, blobFile } from "./blob-file";

const filesIn = async (entry: FileSystemEntry): Promise<PickedFile<BlobFile>[]> => {
  const name = entry.fullPath;
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      );
      return [{ ...asPicked(blobFile(file)), name }];
    }
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    const found: PickedFile<BlobFile>[][] = [];
    // Each call gives at most a hundred.
    for (;;) {
      const some = await new Promise<FileSystemEntry[]>((resolve, reject) =>
        reader.readEntries(resolve, reject),
      );
      if (some.length === 0) return found.flat();
      found.push(...(await Promise.all(some.map(filesIn))));
    }
  } catch (error) {
    // Its row says that it could not be read.
    return [{ name, size: 0, open: () => Promise.reject(error) }];
  }
};

/** Calls `onDrop` with the files dropped on the page, those in folders too. It gives the function that stops it. */
export const watchDrops = (onDrop: (files: PickedFile<BlobFile>[]) => void): (() => void) => {
  const allow = (event: DragEvent): void => event.preventDefault();
  const drop = (event: DragEvent): void => {
    const items = Array.from(event.dataTransfer?.items ?? []).filter(({ kind }) => kind === "file");
    if (items.length === 0) return;
    event.preventDefault();
    const found = items.map((item) => {
      const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
      return entry?.isDirectory ? filesIn(entry) : file ? [asPicked(blobFile(file))] : [];
    });
    void Promise.all(found).then((files) => onDrop(files.flat()));
  };
  document.addEventListener("dragover", allow);
  document.addEventListener("drop", drop);
  return () => {
    document.removeEventListener("dragover", allow);
    document.removeEventListener("drop", drop);
  };
};
