import pLimit from "p-limit";

import type { Bytes } from "../evidence/ports";
import { WORKER_SOURCE, type WorkerJob } from "./worker-source";

/** More than the cores, since each spends part of its time waiting for its file. */
const MAX_WORKERS = 8;
/** Each worker holds a whole file, so fewer take on large ones. */
const [LARGE_FROM_BYTES, MAX_LARGE_AT_ONCE] = [10 * 1024 * 1024, 4];
/** A worker that holds more than this is replaced, since it would be slow to let go of it. */
const BYTES_PER_WORKER = 20 * 1024 * 1024;

/** `garbageBytes` counts what it has handled outside its own buffer. */
type PoolWorker = { worker: Worker; garbageBytes: number };

/** Runs a job on the worker that was lent. */
type Ask = (job: WorkerJob) => Promise<Bytes>;

const idle: PoolWorker[] = [];
const inTurn = pLimit(MAX_WORKERS);
const largeInTurn = pLimit(MAX_LARGE_AT_ONCE);

const startWorker = (): PoolWorker => {
  const url = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" }));
  return { worker: new Worker(url), garbageBytes: 0 };
};

/** Starts the workers before they are needed. */
export const startPoolWorkers = (): void => {
  while (idle.length + inTurn.activeCount < MAX_WORKERS) idle.push(startWorker());
};

const askOf =
  (lent: PoolWorker): Ask =>
  (job) =>
    new Promise((resolve, reject) => {
      const { worker } = lent;
      worker.onmessage = ({ data }: MessageEvent<ArrayBuffer | string>) =>
        typeof data === "string" ? reject(new Error(data)) : resolve(new Uint8Array(data));
      worker.onerror = ({ message }) => reject(new Error(`A worker stopped: ${message}`));
      const given = "hash" in job ? job.hash : job.inflate;
      if (given instanceof Blob) return worker.postMessage(job);
      lent.garbageBytes += given.length + ("size" in job ? job.size : 0);
      worker.postMessage(job, [given.buffer]);
    });

/**
 * Lends `work` a worker for a file of `size`. A page's own reads and digests run one after another,
 * and those of workers side by side. Bytes that are given to a worker are gone from the page.
 */
export const withWorker = <T>(size: number, work: (ask: Ask) => Promise<T>): Promise<T> => {
  const lend = async (): Promise<T> => {
    const lent = idle.pop() ?? startWorker();
    try {
      return await work(askOf(lent));
    } finally {
      if (Math.max(lent.garbageBytes, size) < BYTES_PER_WORKER) idle.push(lent);
      else lent.worker.terminate();
    }
  };
  return size < LARGE_FROM_BYTES ? inTurn(lend) : largeInTurn(inTurn, lend);
};
