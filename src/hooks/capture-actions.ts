import { type CheckOptions, openExisting, removeCaptures, removeMissing } from "../evidence";
import {
  addToPhotos,
  askPermission,
  captureFolder,
  clearExports,
  handOver,
  i18n,
  openSystemSettings,
  shareBundle,
  workshop,
} from "../services";
import { ask, notify, warn } from "../stores";
import { report } from "../utils";
import type { Capture } from "../validation";

/** Gives a handler that logs an error and shows `text`. */
export const failWith =
  (text: string) =>
  (error: unknown): void => {
    report(error);
    warn(text);
  };

/** Leaving some out without a word would send less evidence than the user believes. */
const allReady = (captures: Capture[]): boolean => {
  const ready = captures.every(({ status }) => status === "ready");
  if (!ready) warn(i18n.t("share.notReady"));
  return ready;
};

export const shareStored = (name: string, mimeType: string): Promise<void> =>
  openExisting(captureFolder, name)
    .then((file) => handOver(file, mimeType))
    .then((result) => notify(i18n.t(`share.${result}`)), failWith(i18n.t("share.failed")));

export const shareSelection = async (
  captures: Capture[],
  progress: Required<CheckOptions>,
): Promise<void> => {
  if (!allReady(captures)) return;
  const result = await shareBundle(captures, progress);
  (result === "zipTooBig" || result === "zipNoSpace" ? warn : notify)(i18n.t(`share.${result}`));
};

/** It never throws: a capture does not depend on its copy in Photos. */
export const saveToPhotos = async (captures: Capture[]): Promise<void> => {
  if (!addToPhotos || !allReady(captures)) return;
  if (!(await askPermission("photos").catch(report))) {
    const action = openSystemSettings && {
      label: i18n.t("common.openSettings"),
      run: openSystemSettings,
    };
    return warn(i18n.t("share.photosDenied"), action ?? undefined);
  }
  let done = 0;
  for (const { fileName } of captures) {
    await openExisting(captureFolder, fileName)
      .then(addToPhotos)
      .then(() => (done += 1), report);
  }
  if (done === captures.length) notify(i18n.t("share.saved", { number: done }));
  else warn(i18n.t("share.partlySaved", { done, total: captures.length }));
};

/** Asks first. It gives true once all of them are gone. */
export const deleteCaptures = async (captures: Capture[]): Promise<boolean> => {
  const total = captures.length;
  if (!(await ask(i18n.t("gallery.confirmDelete", { count: total }), i18n.t("common.delete"))))
    return false;
  const done = await removeCaptures(
    workshop,
    captures.map(({ fileName }) => fileName),
  );
  await clearExports().catch(report);
  if (done === total) notify(i18n.t("gallery.deleted", { number: done }));
  else warn(i18n.t("gallery.partlyDeleted", { done, total }));
  return done === total;
};

/** Listing thousands of files holds up every other read, so a screen gets its pictures first. */
export const LISTING_DELAY_MS = 500;

export const cleanUpGallery = (): Promise<void> =>
  removeMissing(workshop).then(
    (count) => (count > 0 ? notify(i18n.t("gallery.removed", { count })) : undefined),
    failWith(i18n.t("common.storageUnreadable")),
  );
