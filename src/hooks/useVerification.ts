import { useCallback, useEffect, useRef, useState } from "react";

import { showError } from "../actions";
import {
  checkFiles,
  checkPair,
  type CheckRow,
  namesOf,
  openExisting,
  type TaskOptions,
  withWaiting,
} from "../evidence";
import {
  captureFolder,
  discardPicked,
  i18n,
  pickFiles,
  type StoredFile,
  verifyEcdsa,
} from "../services";
import { type Task, useTask } from "./useTask";

export type Row = CheckRow<StoredFile>;

export type Verification = Pick<Task, "progress" | "cancel"> & { rows: Row[]; pick(): void };

/** Checks the capture with this name if one is given, and then whatever is picked. */
export const useVerification = (fileName: string | undefined): Verification => {
  const [rows, setRows] = useState<Row[]>([]);
  const { progress, run, cancel } = useTask();
  const picked = useRef<StoredFile[]>([]);

  const check = useCallback(
    (work: (options: TaskOptions) => Promise<Row[]>) => {
      setRows([]);
      run(
        async (options) => {
          const found = await work(options);
          if (!options.signal.aborted) setRows(found);
        },
        showError("checking files", i18n.t("verify.cannotRead")),
      );
    },
    [run],
  );

  useEffect(() => {
    if (fileName === undefined) return;
    check(async (options) => {
      const file = await openExisting(captureFolder, fileName);
      return [
        await checkPair(
          file,
          await openExisting(captureFolder, namesOf(fileName).manifest),
          verifyEcdsa,
          options,
        ),
      ];
    });
  }, [fileName, check]);

  useEffect(() => {
    const copies = picked.current;
    return () => copies.forEach(discardPicked);
  }, []);

  const pick = (): void =>
    void pickFiles(true).then(
      (files) => {
        if (files.length === 0) return;
        picked.current.push(...files);
        check((options) => checkFiles(withWaiting(rows, files), verifyEcdsa, options));
      },
      showError("checking files", i18n.t("verify.cannotRead")),
    );

  return { rows, progress, cancel, pick };
};
