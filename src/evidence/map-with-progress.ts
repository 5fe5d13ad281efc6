import type { TaskOptions } from "./ports";

/** Enough to keep the storage and the cores busy, and few enough to bound the memory. */
const AT_ONCE = 16;

/** Drawing the screen for every step would take longer than the steps. */
export const PROGRESS_EVERY_MS = 200;

export const throwIfCancelled = (signal: AbortSignal | undefined): void => {
  if (signal?.aborted) throw new Error("Cancelled");
};

/** The options for one step of a task, which takes its progress `from` one fraction `to` another. */
export const partOf = <Options extends TaskOptions>(
  options: Options,
  from: number,
  to: number,
): Options => ({
  ...options,
  onProgress: (done: number) => options.onProgress?.(from + (to - from) * done),
});

/**
 * Works through `items`, a few at a time, and gives the results in order. After a failure or a
 * cancellation it starts no more, and rejects once those under way have ended.
 */
export const mapWithProgress = async <Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result[]> => {
  const results: Result[] = [];
  const waiting = items.entries();
  const errors: unknown[] = [];
  let done = 0;
  const workInTurn = async (): Promise<void> => {
    for (const [at, item] of waiting) {
      if (signal?.aborted || errors.length > 0) return;
      results[at] = await work(item);
      onProgress?.((done += 1) / items.length);
    }
  };
  await Promise.all(
    Array.from({ length: AT_ONCE }, () =>
      workInTurn().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
  throwIfCancelled(signal);
  return results;
};
