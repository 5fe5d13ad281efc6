import { type Remote, wrap } from "comlink";

/** Runs one job on a worker's interface. */
export type WorkerCall<Api> = <Reply>(job: (api: Remote<Api>) => Promise<Reply>) => Promise<Reply>;

/** Comlink alone would wait for ever on a worker that failed to load or has crashed. */
export const connectWorker = <Api>(worker: Worker): WorkerCall<Api> => {
  const api = wrap<Api>(worker);
  const waiting = new Set<(error: Error) => void>();
  let stopped: Error | undefined;
  worker.onerror = ({ message }) => {
    const error = (stopped = new Error(`A worker stopped: ${message}`));
    waiting.forEach((reject) => reject(error));
  };
  return (job) =>
    new Promise((resolve, reject) => {
      if (stopped) throw stopped;
      waiting.add(reject);
      job(api)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
};
