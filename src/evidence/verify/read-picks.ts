import { mapWithProgress } from "../map-with-progress";
import type { ReadableFile, TaskOptions, YieldIfBusy } from "../ports";
import type { OpenArchive, PickedFile } from "./archive";
import type { HashList } from "./hash-list";
import type { SetFile, SetManifest } from "./pair-files";
import type { ProblemRow } from "./set-rows";
import { baseName, isIgnored, sortFile } from "./sort-files";

export type Contents<File> = {
  files: SetFile<File>[];
  manifests: SetManifest<File>[];
  lists: HashList[];
  problems: ProblemRow[];
};

export const emptyContents = <File>(): Contents<File> => ({
  files: [],
  manifests: [],
  lists: [],
  problems: [],
});

export type ReadTools<File> = { openArchive: OpenArchive<File>; yieldIfBusy: YieldIfBusy };

/** Leaves out what systems add, and the folders in the names. */
const wanted = async <File>(
  picks: PickedFile<File>[],
  yieldIfBusy: YieldIfBusy,
): Promise<PickedFile<File>[]> => {
  const kept: PickedFile<File>[] = [];
  for (const pick of picks) {
    await yieldIfBusy();
    // The copy also looks up the size, which can block.
    if (!isIgnored(pick.name)) kept.push({ ...pick, name: baseName(pick.name) });
  }
  return kept;
};

/** Reads and hashes each picked file, and each file in a picked ZIP. A bad one spoils only its own row. */
export const readPicks = async <File extends ReadableFile>(
  picks: PickedFile<File>[],
  { openArchive, yieldIfBusy }: ReadTools<File>,
  { signal, onProgress }: TaskOptions,
): Promise<Contents<File>> => {
  const contents = emptyContents<File>();
  const outer = await wanted(picks, yieldIfBusy);
  const totalBytes = outer.reduce((sum, { size }) => sum + size, 1);
  let doneBytes = 0;

  /** Gives the ZIPs among them. */
  const readAll = async (some: PickedFile<File>[]): Promise<PickedFile<File>[]> => {
    const sorted = await mapWithProgress(
      some,
      async (picked) => {
        await yieldIfBusy();
        let counted = 0;
        const count = (bytes: number): void => {
          [doneBytes, counted] = [doneBytes + bytes - counted, bytes];
          onProgress?.(Math.min(1, doneBytes / totalBytes));
        };
        // The file's row shows the failure.
        const found = await (picked.openToRead ?? picked.open)()
          .then((file) => sortFile(file, picked.name, { signal, onProgress: count }))
          .catch(() => undefined);
        return { picked, found };
      },
      { signal },
    );

    return sorted.flatMap(({ picked, found }) => {
      const { name } = picked;
      if (!found) contents.problems.push({ name, problem: "cannotRead" });
      else if (found.kind === "archive") return picked;
      else if (found.kind === "list") contents.lists.push(found.list);
      else if (found.kind === "manifest") contents.manifests.push({ picked, ...found.manifest });
      else
        contents.files.push({ picked, examined: found.examined, isMedia: found.kind === "media" });
      return [];
    });
  };

  for (const { name, open } of await readAll(outer)) {
    const entries = await open()
      .then((zip) => openArchive(zip, { signal }))
      .catch(() => "cannotRead" as const);
    const inside = typeof entries === "string" ? [] : await wanted(entries, yieldIfBusy);
    if (inside.length === 0)
      contents.problems.push({ name, problem: typeof entries === "string" ? entries : "zipEmpty" });
    for (const nested of await readAll(inside))
      contents.problems.push({ name: nested.name, problem: "zipNested" });
  }
  return contents;
};
