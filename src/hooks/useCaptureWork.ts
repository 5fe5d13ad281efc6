import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  confirmDeletion,
  deleteCaptures,
  saveToPhotos,
  shareReceipt,
  shareSelection,
  showError,
} from "../actions";
import type { Capture } from "../validation";
import { type Task, useTask } from "./useTask";

export type CaptureWork = {
  /** Something is reading or removing captures, so nothing else should start. */
  busy: boolean;
  progress: { label: string; fraction: number; onCancel(): void } | null;
  shareZip(captures: Capture[]): void;
  shareReceipt(captures: Capture[]): void;
  saveToPhotos(captures: Capture[]): void;
  /** Asks first. `onDeleted` is called only when all of them are gone. */
  remove(captures: Capture[], onDeleted: () => void): Promise<void>;
};

/** The sharing, saving or deleting that a screen has under way. */
export const useCaptureWork = (): CaptureWork => {
  const { t } = useTranslation();
  const { progress, run, cancel } = useTask();
  const [label, setLabel] = useState("");
  const start = (newLabel: string, ...job: Parameters<Task["run"]>): void => {
    setLabel(newLabel);
    run(...job);
  };
  return {
    busy: progress !== null,
    progress: progress === null ? null : { label, fraction: progress, onCancel: cancel },
    shareZip: (captures) =>
      start(
        t("share.zipping"),
        (options) => shareSelection(captures, options),
        showError("making a ZIP", t("share.failed")),
      ),
    shareReceipt: (captures) =>
      start(
        t("share.receipt"),
        (options) => shareReceipt(captures, options),
        showError("sharing a receipt", t("share.failed")),
      ),
    saveToPhotos: (captures) =>
      start(
        t("share.saveToPhotos"),
        (options) => saveToPhotos(captures, options),
        showError("saving to Photos"),
      ),
    remove: async (captures, onDeleted) => {
      if (!(await confirmDeletion(captures))) return;
      start(
        t("gallery.deleting"),
        async (options) => {
          if (await deleteCaptures(captures, options)) onDeleted();
        },
        showError("deleting captures"),
      );
    },
  };
};
