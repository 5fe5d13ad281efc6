import { mapWithProgress } from "../map-with-progress";
import type { TaskOptions } from "../ports";
import type { CaptureDeps } from "./capture-deps";
import { listByOwner, type ListedCapture, wasFinished } from "./inspect";
import { namesOf } from "./names";
import { refreshEntry } from "./stored-entry";

/** The media file goes first: what a kill leaves after that is discarded at the next launch. */
export const removeListed = async (
  { folder, index }: CaptureDeps,
  [fileName, files]: ListedCapture,
): Promise<void> => {
  const { raw, snapshot } = namesOf(fileName);
  const first = [snapshot, raw].filter((name) => files.includes(name));
  for (const name of [...first, fileName]) await folder.remove(name);
  await Promise.all(
    files.filter((name) => name !== fileName && !first.includes(name)).map(folder.remove),
  );
  index.drop(fileName);
};

/** Whether these files are only the remains of a capture, with no picture among them. */
const isStray = ({ index }: CaptureDeps, [fileName, files]: ListedCapture): boolean => {
  const { raw, snapshot } = namesOf(fileName);
  return ![fileName, raw, snapshot].some((name) => files.includes(name)) && !index.get(fileName);
};

/**
 * Removes captures with all their files, and any stray files, and counts the captures. One that
 * is being worked on is left alone.
 */
export const removeCaptures = async (
  deps: CaptureDeps,
  fileNames: string[],
  options?: TaskOptions,
): Promise<number> => {
  const { index, withLock, logError } = deps;
  // One that is being worked on now may have other files by the time its lock is free.
  const busy = new Set(
    index.all().flatMap(({ status, fileName }) => (status === "processing" ? fileName : [])),
  );
  const wanted = fileNames.filter((fileName) => !busy.has(fileName));
  const listed = await listByOwner(deps);
  let removed = 0;
  const remove = (fileName: string): Promise<void> =>
    withLock(fileName, async () => {
      await removeListed(deps, [fileName, listed.get(fileName) ?? []]);
      removed += 1;
    }).catch(logError("deleting a capture"));
  const removeIfStray = (capture: ListedCapture): Promise<void> =>
    withLock(capture[0], async () => {
      if (isStray(deps, capture)) await removeListed(deps, capture);
    }).catch(logError("removing stray files"));

  await index.inBulk(async () => {
    await mapWithProgress(
      Array.from(listed).filter((capture) => isStray(deps, capture)),
      removeIfStray,
    );
    await mapWithProgress(wanted, remove, options);
  });
  return removed;
};

/** Marks the captures whose files are gone, then removes them. It throws if the listing fails. */
export const removeMissing = async (deps: CaptureDeps): Promise<number> => {
  const { folder, index } = deps;
  // Read before listing: a capture that becomes ready meanwhile may be absent from the listing.
  const finished = index.all().filter(wasFinished);
  const listed = new Set(await folder.list());
  const missing: string[] = [];
  for (const capture of finished) {
    const { fileName } = capture;
    if (listed.has(fileName) && listed.has(namesOf(fileName).manifest)) continue;
    // A listing taken while other files come and go can skip an entry.
    if (await folder.has(fileName)) await refreshEntry(deps, fileName);
    else if (index.get(fileName)) {
      index.put({ ...capture, status: "missing" });
      missing.push(fileName);
    }
  }
  return missing.length > 0 ? removeCaptures(deps, missing) : 0;
};
