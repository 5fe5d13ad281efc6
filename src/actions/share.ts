import {
  compactTime,
  mapWithProgress,
  openExisting,
  partOf,
  receiptText,
  refreshEntry,
  someOf,
  type TaskOptions,
} from "../evidence";
import {
  captureDeps,
  captureFolder,
  captureIndex,
  i18n,
  shareBundle,
  shareFile,
  shareText,
  verdictText,
} from "../services";
import { askToConfirm, showToast, showWarning, useSettings } from "../stores";
import { yieldIfBusy } from "../utils";
import { type Capture, isReady, type ReadyCapture } from "../validation";
import { showError } from "./errors";

const MAX_NAMED = 8;
/** How much of a ZIP's progress is the reading of its manifests. */
const READING_SHARE = 0.2;

const markExported = (captures: ReadyCapture[]): Promise<unknown> =>
  captureIndex.inBulk(() =>
    mapWithProgress(captures, async ({ fileName }) => {
      await yieldIfBusy();
      const entry = captureIndex.get(fileName);
      if (isReady(entry) && !entry.exported) captureIndex.put({ ...entry, exported: true });
    }),
  );

/** Those that can be sent, as the folder records them. It names the others, and asks before leaving them out. */
const sendable = async (captures: Capture[], options: TaskOptions): Promise<ReadyCapture[]> => {
  const entries = await captureIndex.inBulk(() =>
    mapWithProgress(captures, ({ fileName }) => refreshEntry(captureDeps, fileName), options),
  );
  const ready = entries.filter(isReady);
  const others = captures.flatMap(({ fileName }, at) => (isReady(entries[at]) ? [] : fileName));
  if (others.length === 0) return ready;
  const text = i18n.t("share.leftOut", { names: someOf(others, verdictText, MAX_NAMED) });
  if (ready.length === 0) showWarning(text);
  return ready.length > 0 && (await askToConfirm(text, i18n.t("share.sendRest"))) ? ready : [];
};

export const shareStored = async (name: string, mimeType: string): Promise<void> => {
  try {
    const result = await shareFile(await openExisting(captureFolder, name), mimeType);
    if (result !== "cancelled") await markExported([captureIndex.get(name)].filter(isReady));
    showToast(i18n.t(`share.${result}`));
  } catch (error) {
    showError("sharing a file", i18n.t("share.failed"))(error);
  }
};

/** Shares one ZIP with all that a recipient needs. */
export const shareSelection = async (
  captures: Capture[],
  options: Required<TaskOptions>,
): Promise<void> => {
  const ready = await sendable(captures, partOf(options, 0, READING_SHARE));
  if (ready.length === 0) return;
  const includePage = useSettings.getState().zipIncludesPage;
  const result = await shareBundle(ready, { ...partOf(options, READING_SHARE, 1), includePage });
  if (result === "offered" || result === "downloaded") await markExported(ready);
  (result === "zipNoSpace" ? showWarning : showToast)(i18n.t(`share.${result}`));
};

export const shareReceipt = async (captures: Capture[], options: TaskOptions): Promise<void> => {
  const ready = await sendable(captures, options);
  if (ready.length === 0) return;
  const text = receiptText(ready, (key, values) => i18n.t(`receipt.${key}`, { replace: values }));
  const result = await shareText(text, `receipt-${compactTime(new Date().toISOString())}.txt`);
  showToast(i18n.t(`share.${result}`));
};
