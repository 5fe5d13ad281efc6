import { useCallback, useEffect, useRef, useState } from "react";

import { PROGRESS_EVERY_MS, type TaskOptions } from "../evidence";

export type Task = {
  /** From 0 to 1 while it runs, and null otherwise. */
  progress: number | null;
  /** Starts `work` in place of any that is running. An error after cancelling is dropped. */
  run(
    work: (options: Required<TaskOptions>) => Promise<void>,
    onError: (error: unknown) => void,
  ): void;
  cancel(): void;
};

/** Long work that shows progress, can be cancelled, and is cancelled when its screen is left. */
export const useTask = (): Task => {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);

  const cancel = useCallback(() => {
    running.current?.abort();
    setProgress(null);
  }, []);

  const run = useCallback<Task["run"]>((work, onError) => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (value: number | null): void => {
      if (!signal.aborted) setProgress(value);
    };
    show(0);
    let latest = 0;
    const timer = setInterval(() => show(latest), PROGRESS_EVERY_MS);
    work({ signal, onProgress: (fraction) => (latest = Math.floor(fraction * 100) / 100 || 0) })
      .catch((error: unknown) => signal.aborted || onError(error))
      .finally(() => {
        clearInterval(timer);
        show(null);
      });
  }, []);

  useEffect(() => () => running.current?.abort(), []);
  return { progress, run, cancel };
};
