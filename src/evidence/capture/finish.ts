import type { Capture, CaptureFailure, Facts, Manifest, Outcome, Snapshot } from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import { factsBox } from "../file/facts-box";
import { factsOf, manifestBytes, manifestOf } from "../file/manifest";
import { photoFile } from "../file/photo-file";
import type { Bytes } from "../ports";
import { wantsMap } from "../stamp/stamp-text";
import { entryFromManifest } from "./entries";
import { openExisting, readWhole, writeWhole } from "./folder-io";
import { namesOf, partialName, workFilesOf } from "./names";
import type { Workshop } from "./workshop";

type Stamped = { facts: Facts; thumbnail?: Bytes };

const writeStamped = async (
  { folder, darkroom }: Workshop,
  snapshot: Snapshot,
): Promise<Stamped> => {
  const { fileName, kind } = snapshot.shot;
  const map = wantsMap(snapshot) ? await readWhole(folder, namesOf(fileName).map) : null;
  if (kind === "video") {
    const trailer = (outcome: Outcome): Bytes => factsBox(factsOf(snapshot, outcome));
    const outcome = await darkroom.stampVideo(snapshot, map, partialName(fileName), trailer);
    await folder.rename(partialName(fileName), fileName);
    return { facts: factsOf(snapshot, outcome) };
  }
  const photo = await darkroom.stampPhoto(snapshot, map);
  const facts = factsOf(snapshot, { ...photo, durationSec: null });
  await writeWhole(folder, fileName, photoFile(photo, facts, snapshot.device));
  return { facts, thumbnail: photo.thumbnail };
};

/** A file under its final name was written whole, so its own facts complete the capture. */
const alreadyStamped = async (
  { folder }: Workshop,
  fileName: string,
): Promise<Stamped | undefined> => {
  const file = await folder.open(fileName);
  const facts = file && embeddedFacts(await readEdges(file)).facts;
  return facts ? { facts } : undefined;
};

/** A capture is evidence without its thumbnail, so a failure here is only logged. */
export const ensureThumbnail = async (
  workshop: Workshop,
  capture: Capture,
  given?: Bytes,
): Promise<void> => {
  const { folder, darkroom, log } = workshop;
  const name = namesOf(capture.fileName).thumbnail;
  try {
    if (!given && (await folder.open(name))) return;
    await writeWhole(folder, name, [given ?? (await darkroom.thumbnail(capture))]);
  } catch (error) {
    log(error);
  }
};

export const removeWorkFiles = async (
  { folder, log }: Workshop,
  fileName: string,
): Promise<void> => {
  try {
    for (const name of workFilesOf(fileName)) await folder.remove(name);
  } catch (error) {
    log(error);
  }
};

export const markReady = async (
  workshop: Workshop,
  manifest: Manifest,
  thumbnail?: Bytes,
): Promise<void> => {
  const capture = entryFromManifest(manifest);
  await ensureThumbnail(workshop, capture, thumbnail);
  workshop.index.put(capture);
  workshop.announce(capture);
  await removeWorkFiles(workshop, capture.fileName);
};

export const markFailed = async (
  workshop: Workshop,
  entry: Capture,
  failure: CaptureFailure,
): Promise<void> => {
  const capture: Capture = { ...entry, status: "failed", failure };
  await workshop.folder.remove(partialName(entry.fileName)).catch(workshop.log);
  workshop.index.put(capture);
  workshop.announce(capture);
};

export const markError = async (
  workshop: Workshop,
  entry: Capture,
  error: unknown,
  otherwise: CaptureFailure,
): Promise<void> => {
  workshop.log(error);
  const full = await workshop.isOutOfSpace(error).catch(() => false);
  await markFailed(workshop, entry, full ? "no-space" : otherwise);
};

/** Draw, write, hash the bytes read back, write the manifest, and only then say ready. */
export const finishCapture = async (
  workshop: Workshop,
  snapshot: Snapshot,
  entry: Capture,
): Promise<void> => {
  const { folder } = workshop;
  const { fileName } = snapshot.shot;
  try {
    const { facts, thumbnail } =
      (await alreadyStamped(workshop, fileName)) ?? (await writeStamped(workshop, snapshot));
    const stored = await openExisting(folder, fileName);
    const manifest = manifestOf(facts, await stored.sha256(), stored.size);
    await writeWhole(folder, namesOf(fileName).manifest, [manifestBytes(manifest)]);
    await markReady(workshop, manifest, thumbnail);
  } catch (error) {
    await markError(workshop, entry, error, "processing");
  }
};
