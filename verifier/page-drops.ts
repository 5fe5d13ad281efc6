import { type BlobFile, blobFile } from "../src/browser/blob-file";
import { watchDrops } from "../src/browser/watch-drops";
import { asPicked, type PickedFile } from "../src/evidence/verify/archive";

type Handle =
  FileSystemFileHandle | { kind: "directory"; name: string; values(): AsyncIterable<Handle> };
type ItemWithHandle = DataTransferItem & { getAsFileSystemHandle(): Promise<Handle | null> };

const filesIn = async (handle: Handle, folder = ""): Promise<PickedFile<BlobFile>[]> => {
  const name = `${folder}/${handle.name}`;
  try {
    if (handle.kind === "file") return [{ ...asPicked(blobFile(await handle.getFile())), name }];
    const found: Promise<PickedFile<BlobFile>[]>[] = [];
    for await (const inside of handle.values()) found.push(filesIn(inside, name));
    return (await Promise.all(found)).flat();
  } catch (error) {
    // Its row says that it could not be read.
    return [{ name, size: 0, open: () => Promise.reject(error) }];
  }
};

/**
 * `watchDrops`, for a page that may be opened from disk. Chromium then refuses to list a dropped
 * folder's entries, but does list its handles, which other browsers do not have.
 */
export const watchPageDrops = (onDrop: (files: PickedFile<BlobFile>[]) => void): void => {
  watchDrops(onDrop);
  if (location.protocol !== "file:" || !("getAsFileSystemHandle" in DataTransferItem.prototype))
    return;
  const dropFolders = (event: DragEvent): void => {
    const items = Array.from(event.dataTransfer?.items ?? []) as ItemWithHandle[];
    if (!items.some((item) => item.webkitGetAsEntry()?.isDirectory)) return;
    event.preventDefault();
    event.stopPropagation();
    const found = items.map(async (item) => {
      const handle = await item.getAsFileSystemHandle();
      return handle ? filesIn(handle) : [];
    });
    void Promise.all(found).then((files) => onDrop(files.flat()));
  };
  window.addEventListener("drop", dropFolders, { capture: true });
};
