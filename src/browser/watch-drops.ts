import { asPicked, type PickedFile } from "../evidence/verify/archive";
import { type BlobFile, blobFile } from "./blob-file";

/** A dropped file or folder, through whichever interface the browser has for it. */
type Dropped = { name: string } & ({ file(): Promise<File> } | { list(): Promise<Dropped[]> });

type Handle =
  FileSystemFileHandle | { kind: "directory"; name: string; values(): AsyncIterable<Handle> };
type DroppedItem = DataTransferItem & { getAsFileSystemHandle?(): Promise<Handle> };

const fromHandle = (handle: Handle): Dropped => {
  const { name } = handle;
  if (handle.kind === "file") return { name, file: () => handle.getFile() };
  const list = async (): Promise<Dropped[]> => {
    const inside: Dropped[] = [];
    for await (const each of handle.values()) inside.push(fromHandle(each));
    return inside;
  };
  return { name, list };
};

const fromEntry = (entry: FileSystemEntry): Dropped => {
  const { name } = entry;
  if (entry.isFile)
    return {
      name,
      file: () =>
        new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject)),
    };
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  // Each call gives at most a hundred.
  const list = async (): Promise<Dropped[]> => {
    const some = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    return some.length > 0 ? [...some.map(fromEntry), ...(await list())] : [];
  };
  return { name, list };
};

const filesIn = async (dropped: Dropped, folder = ""): Promise<PickedFile<BlobFile>[]> => {
  const name = `${folder}/${dropped.name}`;
  try {
    if ("file" in dropped) return [{ ...asPicked(blobFile(await dropped.file())), name }];
    return (
      await Promise.all((await dropped.list()).map((inside) => filesIn(inside, name)))
    ).flat();
  } catch (error) {
    // Its row says that it could not be read.
    return [{ name, size: 0, open: () => Promise.reject(error) }];
  }
};

const filesInItem = async (item: DroppedItem): Promise<PickedFile<BlobFile>[]> => {
  const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
  if (!entry?.isDirectory) return file ? [asPicked(blobFile(file))] : [];
  // Chromium lists no entries for a page that was opened from disk, and the others have no handles.
  return filesIn(
    item.getAsFileSystemHandle ? fromHandle(await item.getAsFileSystemHandle()) : fromEntry(entry),
  );
};

/** Calls `onDrop` with the files dropped on the page, those in folders too. It gives the function that stops it. */
export const watchDrops = (onDrop: (files: PickedFile<BlobFile>[]) => void): (() => void) => {
  const allow = (event: DragEvent): void => event.preventDefault();
  const drop = (event: DragEvent): void => {
    const items = Array.from(event.dataTransfer?.items ?? []).filter(({ kind }) => kind === "file");
    if (items.length === 0) return;
    event.preventDefault();
    void Promise.all(items.map(filesInItem)).then((files) => onDrop(files.flat()));
  };
  document.addEventListener("dragover", allow);
  document.addEventListener("drop", drop);
  return () => {
    document.removeEventListener("dragover", allow);
    document.removeEventListener("drop", drop);
  };
};
