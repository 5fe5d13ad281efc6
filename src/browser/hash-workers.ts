import pLimit from "p-limit";

/** More than the cores, since each spends part of its time waiting for its file. */
const MAX_WORKERS = 8;

/** From text, so that it works in a page opened from disk, and with no network. */
const WORKER_SOURCE = `onmessage = async ({ data }) => {
  try {
    postMessage(await crypto.subtle.digest("SHA-256", data instanceof Blob ? await data.arrayBuffer() : data));
  } catch (error) {
    postMessage(String(error));
  }
};`;

/** A worker lets over 60 MB pile up before it collects, so it is replaced sooner. */
const BYTES_PER_WORKER = 20 * 1024 * 1024;

const idle: { worker: Worker; bytes: number }[] = [];
const inTurn = pLimit(MAX_WORKERS);

const startWorker = (): (typeof idle)[number] => {
  const url = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" }));
  return { worker: new Worker(url), bytes: 0 };
};

/** Starts the workers before they are needed. */
export const startHashWorkers = (): void => {
  while (idle.length + inTurn.activeCount < MAX_WORKERS) idle.push(startWorker());
};

/** Gives the digest, or the text of the worker's error. */
const ask = (worker: Worker, content: Blob | ArrayBuffer): Promise<ArrayBuffer | string> =>
  new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<ArrayBuffer | string>) => resolve(data);
    worker.onerror = ({ message }) => reject(new Error(`A worker stopped: ${message}`));
    worker.postMessage(content, content instanceof Blob ? [] : [content]);
  });

/** A page's own reads and digests run one after another, and those of workers side by side. */
export const digestInWorker = (content: Blob): Promise<ArrayBuffer> =>
  inTurn(async () => {
    const { worker, bytes: before } = idle.pop() ?? startWorker();
    const bytes = before + content.size;
    try {
      const first = await ask(worker, content);
      // WebKit keeps files from the workers of a page that was opened from disk.
      const reply =
        typeof first === "string" ? await ask(worker, await content.arrayBuffer()) : first;
      if (typeof reply === "string") throw new Error(reply);
      return reply;
    } finally {
      if (bytes < BYTES_PER_WORKER) idle.push({ worker, bytes });
      else worker.terminate();
    }
  });
