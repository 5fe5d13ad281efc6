import type { CaptureDeps } from "./capture-deps";
import { wasFinished } from "./inspect";
import { allFilesOf } from "./names";

/** Removes captures with all their files, and counts them. One being worked on is left alone. */
export const removeCaptures = async (deps: CaptureDeps, fileNames: string[]): Promise<number> => {
  const { folder, index, withLock, logError } = deps;
  let removed = 0;
  for (const fileName of fileNames) {
    await withLock(fileName, async () => {
      for (const name of allFilesOf(fileName)) await folder.remove(name);
      index.drop(fileName);
      removed += 1;
    }).catch(logError("deleting a capture"));
  }
  return removed;
};

/** Marks the captures whose files are gone, then removes them. It throws if the listing fails. */
export const removeMissing = async (deps: CaptureDeps): Promise<number> => {
  const { folder, index } = deps;
  // Read before listing: a capture that becomes ready meanwhile may be absent from the listing.
  const finished = index.all().filter(wasFinished);
  const listed = new Set(await folder.list());
  const gone = finished.filter(({ fileName }) => !listed.has(fileName));
  const missing: string[] = [];
  for (const capture of gone) {
    // A listing taken while other files come and go can skip an entry.
    if (await folder.open(capture.fileName)) continue;
    index.put({ ...capture, status: "missing" });
    missing.push(capture.fileName);
  }
  return removeCaptures(deps, missing);
};
