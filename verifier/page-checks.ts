import type { BlobFile } from "../src/browser/blob-file";
import { openZip } from "../src/browser/open-zip";
import { verifyWithWebCrypto } from "../src/browser/web-ecdsa";
import type { TaskOptions } from "../src/evidence/ports";
import type { PickedFile } from "../src/evidence/verify/archive";
import { createCheckSet, type SetReport } from "../src/evidence/verify/check-set";
import { describeSet, type SetView } from "../src/evidence/verify/describe-set";
import { englishText } from "../src/evidence/verify/verdict-text";
import { nextTask } from "../src/utils/next-task";
import { yieldIfBusy } from "../src/utils/yield-if-busy";

export type Checked = { view: SetView<BlobFile>; at: Date };

type Listeners = {
  onStart(): void;
  onProgress(fraction: number): void;
  onError(error: unknown): void;
  /** Nothing is left to check. `checked` is absent while the set is empty. */
  onIdle(checked: Checked | undefined): void;
};

export type Checks = {
  add(picks: PickedFile<BlobFile>[]): void;
  addText(text: string): void;
  /** Drops the picks that are not yet in the set. */
  cancel(): void;
  /** Cancels, and calls no listener again. */
  close(): void;
};

/** One set. A pick made during a check waits for its turn. */
export const startChecks = ({ onStart, onProgress, onError, onIdle }: Listeners): Checks => {
  const set = createCheckSet({ verify: verifyWithWebCrypto, openArchive: openZip, yieldIfBusy });
  let checked: Checked | undefined;
  let running = new AbortController();
  let last = Promise.resolve();
  let closed = false;

  const enqueue = (work: (options: TaskOptions) => Promise<SetReport<BlobFile>>): void => {
    const { signal } = running;
    onStart();
    const turn = last.then(async () => {
      try {
        signal.throwIfAborted();
        const report = await work({ signal, onProgress: (done) => closed || onProgress(done) });
        checked = { view: describeSet(report, englishText), at: new Date() };
      } catch (error) {
        if (!signal.aborted) onError(error);
      }
      await nextTask();
      if (last === turn && !closed) onIdle(checked);
    });
    last = turn;
  };

  const cancel = (): void => {
    running.abort();
    running = new AbortController();
  };

  return {
    add: (picks) => {
      if (picks.length > 0) enqueue((options) => set.add(picks, options));
    },
    addText: (text) => enqueue(() => set.addText(text)),
    cancel,
    close: () => {
      closed = true;
      cancel();
    },
  };
};
