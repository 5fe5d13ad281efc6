import type { Facts, Outcome, ProcessingCapture, Snapshot } from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import { factsBox } from "../file/facts-box";
import { factsOf, manifestBytes, manifestOf } from "../file/manifest";
import { photoFile } from "../file/photo-file";
import type { Bytes, Exposure } from "../ports";
import { wantsMap } from "../stamp/stamp-text";
import type { CaptureDeps } from "./capture-deps";
import { entryFromManifest } from "./entries";
import { openExisting, readWhole, writeWhole } from "./folder-io";
import { namesOf, partialName } from "./names";
import { markError, markReady } from "./status";

/** A capture that is being recovered has no exposure: its raw file is in the folder. */
export type FinishJob = { snapshot: Snapshot; entry: ProcessingCapture; exposure?: Exposure };

type Stamped = { facts: Facts; thumbnail?: Bytes };

const writePhoto = async (
  { folder, stamper }: CaptureDeps,
  { snapshot, exposure }: FinishJob,
  map: Bytes | null,
): Promise<Stamped> => {
  const stamp = exposure?.type === "frame" ? exposure.stamp : stamper.stampPhoto;
  const photo = await stamp(snapshot, map);
  const facts = factsOf(snapshot, { ...photo, durationSec: null });
  await writeWhole(folder, facts.fileName, photoFile(photo, facts, snapshot.device));
  return { facts, thumbnail: photo.thumbnail };
};

const writeVideo = async (
  { folder, stamper }: CaptureDeps,
  { snapshot, exposure }: FinishJob,
  map: Bytes | null,
): Promise<Stamped> => {
  const { fileName } = snapshot.shot;
  const trailer = (outcome: Outcome): Bytes => factsBox(factsOf(snapshot, outcome));
  const outcome =
    exposure?.type === "clip"
      ? await exposure.close(trailer(exposure.outcome)).then(() => exposure.outcome)
      : await stamper.stampVideo(snapshot, map, partialName(fileName), trailer);
  await folder.rename(partialName(fileName), fileName);
  return { facts: factsOf(snapshot, outcome) };
};

const writeStamped = async (deps: CaptureDeps, job: FinishJob): Promise<Stamped> => {
  const { fileName, kind } = job.snapshot.shot;
  // A file under its final name was written whole, so its own facts complete the capture.
  const written = await deps.folder.open(fileName);
  const facts = written && embeddedFacts(await readEdges(written)).facts;
  if (facts) return { facts };

  const map = wantsMap(job.snapshot) ? await readWhole(deps.folder, namesOf(fileName).map) : null;
  return (kind === "photo" ? writePhoto : writeVideo)(deps, job, map);
};

/** Draw, write, hash the bytes read back, write the manifest, and only then say ready. */
export const finishCapture = async (deps: CaptureDeps, job: FinishJob): Promise<void> => {
  const { folder } = deps;
  const { fileName } = job.entry;
  try {
    const { facts, thumbnail } = await writeStamped(deps, job);
    const stored = await openExisting(folder, fileName);
    const manifest = manifestOf(facts, await stored.sha256(), stored.size);
    await writeWhole(folder, namesOf(fileName).manifest, [manifestBytes(manifest)]);
    await markReady(deps, entryFromManifest(manifest), thumbnail);
  } catch (error) {
    await markError(deps, job.entry, error, "processing");
  }
};
