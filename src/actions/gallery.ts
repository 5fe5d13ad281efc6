import { refreshEntry, removeCaptures, removeMissing, type TaskOptions } from "../evidence";
import { captureDeps, captureQueue, i18n, removeExportsSoon } from "../services";
import { askToConfirm, showToast, showWarning } from "../stores";
import { logError } from "../utils";
import { type Capture, isReady } from "../validation";
import { showError } from "./errors";

export const confirmDeletion = (captures: Capture[]): Promise<boolean> => {
  const number = captures.filter(
    (capture) => !isReady(capture) || !(capture.exported || capture.added),
  ).length;
  const question = [
    i18n.t("gallery.confirmDelete", { count: captures.length }),
    ...(number > 0 ? [i18n.t("gallery.neverExported", { number })] : []),
  ];
  return askToConfirm(question.join("\n\n"), i18n.t("common.delete"), "danger");
};

/** Says how many went, also when it is cancelled. It gives true if it ran to its end and all are gone. */
export const deleteCaptures = async (
  captures: Capture[],
  options: Required<TaskOptions>,
): Promise<boolean> => {
  const names = captures.map(({ fileName }) => fileName);
  const total = names.length;
  try {
    const done = await removeCaptures(captureDeps, names, options);
    if (done === total) showToast(i18n.t("gallery.deleted", { number: done }));
    else showWarning(i18n.t("gallery.partlyDeleted", { done, total }));
    return done === total;
  } catch (error) {
    if (!options.signal.aborted) throw error;
    const number = names.filter((name) => !captureDeps.index.get(name)).length;
    showWarning(i18n.t("gallery.deleted", { number }));
    return false;
  } finally {
    removeExportsSoon();
  }
};

/** Shows a capture as its folder records it, which may be with its manifest lost. */
export const checkStoredCapture = (fileName: string): void =>
  void refreshEntry(captureDeps, fileName).catch(logError("reading a stored manifest"));

export const retryCapture = (fileName: string): Promise<void> =>
  captureQueue.retry(fileName).catch(showError("retrying a capture"));

/** Listing thousands of files holds up every other read, so a screen gets its pictures first. */
export const LISTING_DELAY_MS = 500;

export const cleanUpGallery = (): Promise<void> =>
  removeMissing(captureDeps).then(
    (count) => (count > 0 ? showToast(i18n.t("gallery.removed", { count })) : undefined),
    showError("cleaning up the gallery", i18n.t("common.storageUnreadable")),
  );
