import { useCallback, useEffect, useState } from "react";

import { showError } from "../actions";
import {
  asPicked,
  type CheckSet,
  createCheckSet,
  EMPTY_REPORT,
  namesOf,
  openExisting,
  type PickedFile,
  type SetReport,
  type TaskOptions,
} from "../evidence";
import {
  captureFolder,
  discardOpenedArchives,
  discardPicked,
  i18n,
  openArchive,
  pickFiles,
  type StoredFile,
  verifyEcdsa,
} from "../services";
import { yieldIfBusy } from "../utils";
import { useDroppedFiles } from "./useDroppedFiles";
import { type Task, useTask } from "./useTask";

export type Verification = Pick<Task, "progress" | "cancel"> & {
  report: SetReport<StoredFile>;
  pick(): void;
  paste(text: string): void;
  clear(): void;
};

type Session = { set: CheckSet<StoredFile>; copies: StoredFile[] };

const newSession = (): Session => ({
  set: createCheckSet({ verify: verifyEcdsa, openArchive, yieldIfBusy }),
  copies: [],
});

/** A set that starts with the stored capture of this name, if one is given, and grows with each pick. */
export const useVerification = (fileName: string | undefined): Verification => {
  const [session, setSession] = useState(newSession);
  const [report, setReport] = useState<SetReport<StoredFile>>(EMPTY_REPORT);
  const { progress, run, cancel } = useTask();

  const check = useCallback(
    (work: (options: TaskOptions) => Promise<SetReport<StoredFile>>) =>
      run(
        async (options) => {
          const grown = await work(options);
          if (!options.signal.aborted) setReport(grown);
        },
        showError("checking files", i18n.t("verify.cannotRead")),
      ),
    [run],
  );

  const [{ set: firstSet }] = useState(session);
  useEffect(() => {
    if (fileName === undefined) return;
    const open = (name: string): Promise<StoredFile> => openExisting(captureFolder, name);
    check(async (options) =>
      firstSet.add(
        (await Promise.all([fileName, namesOf(fileName).manifest].map(open))).map(asPicked),
        options,
      ),
    );
  }, [fileName, firstSet, check]);

  useEffect(
    () => () => {
      void discardPicked(session.copies);
      void discardOpenedArchives();
    },
    [session],
  );

  const add = (picks: PickedFile<StoredFile>[]): void => {
    if (picks.length > 0) check((options) => session.set.add(picks, options));
  };
  useDroppedFiles(add);

  return {
    report,
    progress,
    cancel,
    pick: () =>
      void pickFiles(true).then(
        (files) => {
          session.copies.push(...files);
          add(files.map(asPicked));
        },
        showError("picking files", i18n.t("verify.cannotRead")),
      ),
    paste: (text) => check(() => session.set.addText(text)),
    clear: () => {
      setSession(newSession());
      setReport(EMPTY_REPORT);
    },
  };
};
