import { openExisting, type TaskOptions } from "../evidence";
import { captureFolder, i18n, shareBundle, shareFile } from "../services";
import { showToast, showWarning } from "../stores";
import { type Capture, isReady, type ReadyCapture } from "../validation";
import { showError } from "./errors";

/** Leaving some out without a word would send less evidence than the user believes. */
export const allReady = (captures: Capture[]): captures is ReadyCapture[] => {
  const ready = captures.every(isReady);
  if (!ready) showWarning(i18n.t("share.notReady"));
  return ready;
};

export const shareStored = (name: string, mimeType: string): Promise<void> =>
  openExisting(captureFolder, name)
    .then((file) => shareFile(file, mimeType))
    .then(
      (result) => showToast(i18n.t(`share.${result}`)),
      showError("sharing a file", i18n.t("share.failed")),
    );

export const shareSelection = async (
  captures: Capture[],
  progress: Required<TaskOptions>,
): Promise<void> => {
  if (!allReady(captures)) return;
  const result = await shareBundle(captures, progress);
  (result === "zipTooBig" || result === "zipNoSpace" ? showWarning : showToast)(
    i18n.t(`share.${result}`),
  );
};
