import { proxy, releaseProxy } from "comlink";
import pLimit from "p-limit";

import { contentBytes, inBatches, zipBytesAtMost } from "../../evidence";
import { logError } from "../../utils";
import { startZipper } from "./start-zipper";
import type * as Phone from "./write-zip";

export const roomToZip: typeof Phone.roomToZip = zipBytesAtMost;

export const writeZip: typeof Phone.writeZip = async (name, entries, { onProgress, signal }) => {
  const call = await startZipper();
  const totalBytes = contentBytes(entries);
  const report = proxy((doneBytes: number) => onProgress(Math.min(1, doneBytes / totalBytes)));
  const job = await call((zipper) => zipper.start(name, report));
  const cancel = (): void => void job.cancel().catch(logError("cancelling a ZIP"));
  signal.addEventListener("abort", cancel);
  try {
    // One batch is read while the one before it is written, which bounds the memory.
    const limit = pLimit(2);
    await Promise.all(
      inBatches(entries).map((batch) =>
        limit(() => {
          signal.throwIfAborted();
          return call(() => job.add(batch));
        }),
      ),
    ).finally(limit.clearQueue);
    await call(() => job.finish());
  } finally {
    signal.removeEventListener("abort", cancel);
    await call(() => job.close());
    job[releaseProxy]();
  }
};
