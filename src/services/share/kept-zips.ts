import { decodeText, readWhole, utf8 } from "../../evidence";
import { logError } from "../../utils";
import { exportFolder } from "../files/folders";
import { withCaptureLock } from "../tabs/tabs";

// Nothing says when the app or download that took a ZIP has read it, so it is kept for a while.

const KEPT_MS = 5 * 60_000;
const LOOK_AGAIN_MS = 60_000;

const markName = (zipName: string): string => `${zipName}.handed-over`;

/** A ZIP's mark and work files have names that start with its own. */
const zipOf = (name: string): string => name.replace(/(\.zip)\..*$/, "$1");

/** The time is stored, so that another tab and the next launch keep to it too. */
export const markHandedOver = (zipName: string): Promise<void> =>
  exportFolder.write(markName(zipName), [utf8(String(Date.now()))]);

const mayBeInUse = async (zipName: string): Promise<boolean> => {
  const mark = await readWhole(exportFolder, markName(zipName));
  // Either way round, or a clock that was set back would keep it for as long.
  return mark !== null && Math.abs(Date.now() - Number(decodeText(mark))) < KEPT_MS;
};

/** Removes all that belongs to a ZIP, or only its work files. */
export const removeZipFiles = async (zipName: string, which: "all" | "work"): Promise<void> => {
  const spared = which === "work" ? [zipName, markName(zipName)] : [];
  for (const name of await exportFolder.list())
    if (zipOf(name) === zipName && !spared.includes(name)) await exportFolder.remove(name);
};

/** While `work` runs, no tab removes the ZIP. It is skipped when another holds that ZIP. */
export const holdingZip = withCaptureLock;

let nextLook: ReturnType<typeof setTimeout> | undefined;

/** Removes the ZIPs whose time is up, and comes back for the others. It logs its own failure. */
export const removeOldZips = async (): Promise<void> => {
  try {
    for (const zipName of new Set((await exportFolder.list()).map(zipOf)))
      await holdingZip(zipName, async () => {
        if (!(await mayBeInUse(zipName))) await removeZipFiles(zipName, "all");
      });
    if ((await exportFolder.list()).length === 0) return;
  } catch (error) {
    logError("removing old ZIPs")(error);
  }
  clearTimeout(nextLook);
  nextLook = setTimeout(removeOldZips, LOOK_AGAIN_MS);
};
