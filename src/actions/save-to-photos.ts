import { openExisting, type TaskOptions } from "../evidence";
import { addToPhotos, askPermission, captureFolder, i18n, openSystemSettings } from "../services";
import { showToast, showWarning } from "../stores";
import { logError } from "../utils";
import { type Capture, isReady } from "../validation";

/** It never throws: a capture does not depend on its copy in Photos. */
export const saveToPhotos = async (
  captures: Capture[],
  { onProgress, signal }: TaskOptions = {},
): Promise<void> => {
  if (!addToPhotos) return;
  if (!captures.every(isReady)) return showWarning(i18n.t("share.notReady"));
  if (!(await askPermission("photos").catch(logError("asking for the photo library")))) {
    const action = openSystemSettings && {
      label: i18n.t("common.openSettings"),
      run: openSystemSettings,
    };
    return showWarning(i18n.t("share.photosDenied"), action ?? undefined);
  }
  let done = 0;
  for (const [at, { fileName }] of captures.entries()) {
    if (signal?.aborted) break;
    onProgress?.(at / captures.length);
    await openExisting(captureFolder, fileName)
      .then(addToPhotos)
      .then(() => (done += 1), logError("saving to Photos"));
  }
  if (done === captures.length) showToast(i18n.t("share.saved", { number: done }));
  else showWarning(i18n.t("share.partlySaved", { done, total: captures.length }));
};
