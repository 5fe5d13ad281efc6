import { useCallback, useEffect, useRef, useState } from "react";

import {
  checkFiles,
  type CheckOptions,
  checkPair,
  type CheckRow,
  namesOf,
  openExisting,
  withWaiting,
} from "../evidence";
import {
  captureFolder,
  captureIndex,
  discardPicked,
  i18n,
  pickFiles,
  type StoredFile,
} from "../services";
import { failWith } from "./capture-actions";
import { type Task, useTask } from "./useTask";

export type Row = CheckRow<StoredFile>;

export type Verification = Pick<Task, "progress" | "cancel"> & { rows: Row[]; pick(): void };

/** Checks the capture with this id if one is given, and then whatever is picked. */
export const useVerification = (captureId: string | undefined): Verification => {
  const [rows, setRows] = useState<Row[]>([]);
  const { progress, run, cancel } = useTask();
  const picked = useRef<StoredFile[]>([]);

  const check = useCallback(
    (work: (options: CheckOptions) => Promise<Row[]>) => {
      setRows([]);
      run(
        async (options) => {
          const found = await work(options);
          if (!options.signal.aborted) setRows(found);
        },
        failWith(i18n.t("verify.cannotRead")),
      );
    },
    [run],
  );

  useEffect(() => {
    if (captureId === undefined) return;
    check(async (options) => {
      const fileName = captureIndex
        .all()
        .find((capture) => capture.captureId === captureId)?.fileName;
      if (!fileName) throw new Error("No such capture");
      const file = await openExisting(captureFolder, fileName);
      return [
        await checkPair(
          file,
          await openExisting(captureFolder, namesOf(fileName).manifest),
          options,
        ),
      ];
    });
  }, [captureId, check]);

  useEffect(() => {
    const copies = picked.current;
    return () => copies.forEach(discardPicked);
  }, []);

  const pick = (): void =>
    void pickFiles(true).then(
      (files) => {
        if (files.length === 0) return;
        picked.current.push(...files);
        check((options) => checkFiles(withWaiting(rows, files), options));
      },
      failWith(i18n.t("verify.cannotRead")),
    );

  return { rows, progress, cancel, pick };
};
