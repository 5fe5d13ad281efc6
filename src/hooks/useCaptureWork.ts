import { useState } from "react";
import { useTranslation } from "react-i18next";

import { confirmDeletion, deleteCaptures, shareSelection, showError } from "../actions";
import type { Capture } from "../validation";
import { useTask } from "./useTask";

export type CaptureWork = {
  /** Something is reading or removing captures, so nothing else should start. */
  busy: boolean;
  progress: { label: string; fraction: number; onCancel(): void } | null;
  shareZip(captures: Capture[]): void;
  /** Asks first. `onDeleted` is called only when all of them are gone. */
  remove(captures: Capture[], onDeleted: () => void): Promise<void>;
  /** Stays busy for the length of an action that has no progress and shows its own errors. */
  waitFor(action: Promise<void>): Promise<void>;
};

/** The sharing and deleting that a screen has under way. */
export const useCaptureWork = (): CaptureWork => {
  const { t } = useTranslation();
  const [zipping, deleting] = [useTask(), useTask()];
  const [waiting, setWaiting] = useState(false);
  const [task, label] =
    deleting.progress === null ? [zipping, t("share.zipping")] : [deleting, t("gallery.deleting")];
  return {
    busy: waiting || task.progress !== null,
    progress:
      task.progress === null ? null : { label, fraction: task.progress, onCancel: task.cancel },
    shareZip: (captures) =>
      zipping.run(
        (options) => shareSelection(captures, options),
        showError("making a ZIP", t("share.failed")),
      ),
    remove: async (captures, onDeleted) => {
      if (!(await confirmDeletion(captures))) return;
      deleting.run(async (options) => {
        if (await deleteCaptures(captures, options)) onDeleted();
      }, showError("deleting captures"));
    },
    waitFor: (action) => {
      setWaiting(true);
      return action.finally(() => setWaiting(false));
    },
  };
};
