import { allFilesOf } from "./names";
import type { Workshop } from "./workshop";

/** Removes captures with all their files, and counts them. One being worked on is left alone. */
export const removeCaptures = async (workshop: Workshop, fileNames: string[]): Promise<number> => {
  const { folder, index, claim, log } = workshop;
  let removed = 0;
  for (const fileName of fileNames) {
    await claim(fileName, async () => {
      for (const name of allFilesOf(fileName)) await folder.remove(name);
      index.drop(fileName);
      removed += 1;
    }).catch(log);
  }
  return removed;
};

/** Marks the captures whose files are gone, then removes them. It throws if the listing fails. */
export const removeMissing = async (workshop: Workshop): Promise<number> => {
  const { folder, index } = workshop;
  // Read before listing: a capture that becomes ready meanwhile may be absent from the listing.
  const settled = index.all().filter(({ status }) => status === "ready" || status === "missing");
  const listed = new Set(await folder.list());
  const gone = settled.filter(({ fileName }) => !listed.has(fileName));
  const missing: string[] = [];
  for (const capture of gone) {
    // A listing taken while other files come and go can skip an entry.
    if (await folder.open(capture.fileName)) continue;
    index.put({ ...capture, status: "missing" });
    missing.push(capture.fileName);
  }
  return removeCaptures(workshop, missing);
};
