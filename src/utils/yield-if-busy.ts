import { nextTask } from "./next-task";

const SLICE_MS = 20;

/** The run of work since the interface last had a turn. */
let slice: { startMs: number; ended: Promise<void> } | undefined;

/** For long runs of blocking calls: after a slice of them, it lets the interface have a turn. */
export const yieldIfBusy = async (): Promise<void> => {
  if (slice && performance.now() - slice.startMs > SLICE_MS) await slice.ended;
  slice ??= {
    startMs: performance.now(),
    ended: nextTask().then(() => (slice = undefined)),
  };
};
