import {
  type BundleOutput,
  bundleRefusal,
  type Bytes,
  compactTime,
  openExisting,
  planBundle,
  writeBundle,
} from "../../evidence";
import { logError } from "../../utils";
import type { ReadyCapture } from "../../validation";
import { hasRoom } from "../files/files";
import { captureFolder, exportFolder } from "../files/folders";
import { shareFile, type ShareResult, ZIP_CHUNK_BYTES } from "./share";

/** A ZIP has to outlive the share sheet, so it goes at the next launch, export or deletion. */
export const clearExports = async (): Promise<void> => {
  for (const name of await exportFolder.list()) await exportFolder.remove(name);
};

export const removeExportsSoon = (): void =>
  void clearExports().catch(logError("removing old ZIPs"));

export const shareBundle = async (
  captures: ReadyCapture[],
  progress: Pick<BundleOutput, "onProgress" | "signal"> & { includePage: boolean },
): Promise<ShareResult | "zipNoSpace"> => {
  await clearExports();
  const bundle = await planBundle(captureFolder, captures);
  const refusal = await bundleRefusal(bundle, hasRoom);
  if (refusal) return "zipNoSpace";

  const name = `evidence-${compactTime(new Date().toISOString())}.zip`;
  let complete = false;
  try {
    const writer = await exportFolder.writer(name);
    const output = {
      ...progress,
      chunkBytes: ZIP_CHUNK_BYTES,
      write: (bytes: Bytes) => writer.write(bytes),
    };
    complete = await writeBundle(bundle, output).finally(() => writer.close());
  } finally {
    if (!complete) await exportFolder.remove(name);
  }
  return complete
    ? shareFile(await openExisting(exportFolder, name), "application/zip")
    : "cancelled";
};
