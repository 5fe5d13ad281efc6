import {
  addCapture,
  type AddOutcome,
  type CheckedCapture,
  mapWithProgress,
  type TaskOptions,
} from "../evidence";
import {
  captureDeps,
  captureFolder,
  captureIndex,
  i18n,
  isOutOfSpace,
  type StoredFile,
} from "../services";
import { showToast, showWarning } from "../stores";
import { logError } from "../utils";

/** Brings a set's matching captures into the gallery. A full disk stops it, and keeps those already added. */
export const addToGallery = async (
  captures: CheckedCapture<StoredFile>[],
  options: TaskOptions,
): Promise<void> => {
  const deps = { ...captureDeps, folder: captureFolder };
  const add = (capture: CheckedCapture<StoredFile>): Promise<AddOutcome> =>
    addCapture(deps, capture).catch(async (error: unknown): Promise<AddOutcome> => {
      if (await isOutOfSpace(error)) throw error;
      return logError("adding a capture")(error) ?? "refused";
    });
  const outcomes = await captureIndex.inBulk(() => mapWithProgress(captures, add, options));
  const count = (outcome: AddOutcome): number => outcomes.filter((each) => each === outcome).length;
  const text = i18n.t("verify.added", { added: count("added"), present: count("present") });
  if (count("refused") === 0) showToast(text);
  else showWarning(`${text} ${i18n.t("verify.notAdded", { number: count("refused") })}`);
};
