import type {
  CaptureFailure,
  CaptureName,
  FailedCapture,
  ProcessingCapture,
  ReadyCapture,
} from "../../validation";
import type { Bytes } from "../ports";
import type { CaptureDeps } from "./capture-deps";
import { writeWhole } from "./folder-io";
import { namesOf, partialName, workFilesOf } from "./names";

/** A capture is evidence without its thumbnail, so a failure here is only logged. */
export const ensureThumbnail = async (
  { folder, stamper, logError }: CaptureDeps,
  capture: CaptureName,
  given?: Bytes,
): Promise<void> => {
  const name = namesOf(capture.fileName).thumbnail;
  try {
    if (!given && (await folder.has(name))) return;
    await writeWhole(folder, name, [given ?? (await stamper.thumbnail(capture))]);
  } catch (error) {
    logError("making a thumbnail")(error);
  }
};

export const removeWorkFiles = async (
  { folder, logError }: CaptureDeps,
  fileName: string,
): Promise<void> => {
  try {
    for (const name of workFilesOf(fileName)) await folder.remove(name);
  } catch (error) {
    logError("removing a capture's work files")(error);
  }
};

export const markReady = async (deps: CaptureDeps, capture: ReadyCapture): Promise<void> => {
  deps.index.put(capture);
  deps.onSettled(capture);
  await removeWorkFiles(deps, capture.fileName);
};

export const markFailed = async (deps: CaptureDeps, capture: FailedCapture): Promise<void> => {
  // In a browser, a video's partial file is all that there is of the recording.
  if (capture.kind === "photo")
    await deps.folder
      .remove(partialName(capture.fileName))
      .catch(deps.logError("removing a partial file"));
  deps.index.put(capture);
  deps.onSettled(capture);
};

/** Fails a capture for lack of space if that caused `error`, and otherwise for `cause`. */
export const markError = async (
  deps: CaptureDeps,
  entry: ProcessingCapture,
  error: unknown,
  cause: CaptureFailure,
): Promise<void> => {
  deps.logError(`saving ${entry.fileName}`)(error);
  const full = await deps.isOutOfSpace(error).catch(deps.logError("reading the free space"));
  await markFailed(deps, { ...entry, status: "failed", failure: full ? "no-space" : cause });
};
