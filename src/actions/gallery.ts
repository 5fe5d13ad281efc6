import { removeCaptures, removeMissing } from "../evidence";
import { captureDeps, captureQueue, clearExports, i18n } from "../services";
import { askToConfirm, showToast, showWarning } from "../stores";
import { logError } from "../utils";
import type { Capture } from "../validation";
import { showError } from "./errors";

/** Asks first. It gives true once all of them are gone. */
export const deleteCaptures = async (captures: Capture[]): Promise<boolean> => {
  const total = captures.length;
  if (
    !(await askToConfirm(
      i18n.t("gallery.confirmDelete", { count: total }),
      i18n.t("common.delete"),
    ))
  )
    return false;
  const done = await removeCaptures(
    captureDeps,
    captures.map(({ fileName }) => fileName),
  );
  await clearExports().catch(logError("removing old ZIPs"));
  if (done === total) showToast(i18n.t("gallery.deleted", { number: done }));
  else showWarning(i18n.t("gallery.partlyDeleted", { done, total }));
  return done === total;
};

export const retryCapture = (fileName: string): Promise<void> =>
  captureQueue.retry(fileName).catch(showError("retrying a capture"));

/** Listing thousands of files holds up every other read, so a screen gets its pictures first. */
export const LISTING_DELAY_MS = 500;

export const cleanUpGallery = (): Promise<void> =>
  removeMissing(captureDeps).then(
    (count) => (count > 0 ? showToast(i18n.t("gallery.removed", { count })) : undefined),
    showError("cleaning up the gallery", i18n.t("common.storageUnreadable")),
  );
