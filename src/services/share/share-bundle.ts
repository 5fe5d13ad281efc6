import { randomUUID } from "expo-crypto";

import { compactTime, openExisting, planBundle, type TaskOptions } from "../../evidence";
import { logError } from "../../utils";
import type { ReadyCapture } from "../../validation";
import { discardOpenedArchives } from "../archive/open-archive";
import { hasRoom, isOutOfSpace } from "../files/files";
import { exportFolder } from "../files/folders";
import { verifierUrl } from "../online-check/online-check";
import { holdingZip, markHandedOver, removeOldZips, removeZipFiles } from "./kept-zips";
import { shareFile, type ShareResult } from "./share";
import { loadVerifierPage } from "./verifier-page";
import { roomToZip, writeZip } from "./write-zip";

const SPARE_BYTES = 20 * 1024 * 1024;

type BundleOptions = Required<TaskOptions> & { includePage: boolean };
type BundleResult = ShareResult | "zipNoSpace";

/** For launch: removes what earlier runs extracted, and their ZIPs once no app can be reading them. */
export const clearExports = async (): Promise<void> => {
  await discardOpenedArchives();
  await removeOldZips();
};

export const removeExportsSoon = (): void => void removeOldZips();

/** Gives the reason when there is no ZIP to share. */
const makeZip = async (
  name: string,
  captures: ReadyCapture[],
  { includePage, onProgress, signal }: BundleOptions,
): Promise<"cancelled" | "zipNoSpace" | undefined> => {
  try {
    const online = verifierUrl();
    const entries = planBundle(captures, {
      page: includePage ? await loadVerifierPage() : undefined,
      hostedPage: online && `${new URL(online).origin}/`,
    });
    if (!(await hasRoom(roomToZip(entries) + SPARE_BYTES))) return "zipNoSpace";
    await writeZip(name, entries, { signal, onProgress });
    onProgress(1);
  } catch (error) {
    if (signal.aborted) return "cancelled";
    if (await isOutOfSpace(error)) return "zipNoSpace";
    throw error;
  }
  return signal.aborted ? "cancelled" : undefined;
};

const handOver = async (name: string): Promise<ShareResult> => {
  await removeZipFiles(name, "work");
  // Before, since the system may end this app behind the one that takes the ZIP. Again after,
  // since a share sheet can stay open for long.
  await markHandedOver(name);
  const result = await shareFile(await openExisting(exportFolder, name), "application/zip");
  await markHandedOver(name).catch(logError("noting when a ZIP was shared"));
  return result;
};

export const shareBundle = async (
  captures: ReadyCapture[],
  options: BundleOptions,
): Promise<BundleResult> => {
  await removeOldZips();
  // A ZIP made within the same second must not replace the last one.
  const name = `evidence-${compactTime(new Date().toISOString())}-${randomUUID().slice(0, 8)}.zip`;
  let result: BundleResult = "cancelled";
  await holdingZip(name, async () => {
    try {
      result = (await makeZip(name, captures, options)) ?? (await handOver(name));
    } finally {
      if (result !== "offered" && result !== "downloaded") await removeZipFiles(name, "all");
    }
  }).finally(removeExportsSoon);
  return result;
};
