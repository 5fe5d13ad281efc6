import { toHex } from "@exodus/bytes/hex.js";
import pLimit from "p-limit";

/** More than the cores, since each spends part of its time waiting for its file. */
const MAX_WORKERS = 8;
/** A worker that holds more than this is replaced, since it would be slow to let go of it. */
const BYTES_PER_WORKER = 20 * 1024 * 1024;

/**
 * From text, so that it works in a page opened from disk, and with no network. Each file is read
 * into the same buffer, of which only the part that has been used takes memory.
 */
const WORKER_SOURCE = `let buffer = new ArrayBuffer(0);
const read = async (blob) => {
  const reader = blob.stream().getReader({ mode: "byob" });
  if (buffer.byteLength < blob.size) buffer = new ArrayBuffer(Math.max(blob.size, ${BYTES_PER_WORKER}));
  for (let done = 0; done < blob.size; ) {
    const { value } = await reader.read(new Uint8Array(buffer, done, blob.size - done));
    if (!value?.length) throw new Error("The file ended early");
    buffer = value.buffer;
    done += value.length;
  }
  await reader.cancel();
  return new Uint8Array(buffer, 0, blob.size);
};
onmessage = async ({ data }) => {
  try {
    postMessage(await crypto.subtle.digest("SHA-256", data instanceof Blob ? await read(data) : data));
  } catch (error) {
    postMessage(String(error));
  }
};`;

const idle: { worker: Worker; handedBytes: number }[] = [];
const inTurn = pLimit(MAX_WORKERS);

const startWorker = (): (typeof idle)[number] => {
  const url = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" }));
  return { worker: new Worker(url), handedBytes: 0 };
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
export const sha256InWorker = (content: Blob): Promise<string> =>
  inTurn(async () => {
    const { worker, handedBytes } = idle.pop() ?? startWorker();
    let handed = handedBytes;
    try {
      let reply = await ask(worker, content);
      // WebKit keeps files from the workers of a page that was opened from disk.
      if (typeof reply === "string") {
        handed += content.size;
        reply = await ask(worker, await content.arrayBuffer());
      }
      if (typeof reply === "string") throw new Error(reply);
      return toHex(new Uint8Array(reply));
    } finally {
      if (Math.max(handed, content.size) < BYTES_PER_WORKER)
        idle.push({ worker, handedBytes: handed });
      else worker.terminate();
    }
  });
