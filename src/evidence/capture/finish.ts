import type { Facts, Manifest, Outcome, ProcessingCapture, Snapshot } from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import { factsBox } from "../file/facts-box";
import { factsOf, manifestBytes, manifestOf } from "../file/manifest";
import { photoFile } from "../file/photo-file";
import type { Bytes, Exposure, Folder } from "../ports";
import type { SignHash } from "../series/series";
import { wantsMap } from "../stamp/stamp-text";
import type { CaptureDeps } from "./capture-deps";
import { entryFromManifest } from "./entries";
import { openExisting, readWhole, writeWhole } from "./folder-io";
import { namesOf, partialName } from "./names";
import { ensureThumbnail, markError, markReady } from "./status";

export type FinishJob = {
  snapshot: Snapshot;
  entry: ProcessingCapture;
  /** Absent in recovery, where the raw file is in the folder. */
  exposure?: Exposure;
  /** Absent when the snapshot's key cannot be had. */
  sign?: SignHash;
};

type Stamped = { facts: Facts; thumbnail?: Bytes };

/** The facts inside a stored file, if they are those of this snapshot's capture. */
const ownFacts = async (
  folder: Folder,
  name: string,
  { shot }: Snapshot,
): Promise<Facts | undefined> => {
  const file = await folder.open(name);
  const facts = file ? embeddedFacts(await readEdges(file)).facts : undefined;
  return facts?.captureId === shot.captureId ? facts : undefined;
};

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
  const cutShort = (await folder.has(namesOf(fileName).interrupted)) || undefined;
  const factsFor = (outcome: Outcome): Facts => factsOf(snapshot, { ...outcome, cutShort });
  const trailer = (outcome: Outcome): Bytes => factsBox(factsFor(outcome));
  const write = async (): Promise<Facts> => {
    if (exposure?.type !== "clip")
      return factsFor(await stamper.stampVideo(snapshot, map, partialName(fileName), trailer));
    await exposure.close(trailer(exposure.outcome));
    return factsFor(exposure.outcome);
  };
  // A clip's facts are written last, so one that has them lacks only its name.
  const facts =
    (!exposure && (await ownFacts(folder, partialName(fileName), snapshot))) || (await write());
  await folder.rename(partialName(fileName), fileName);
  return { facts };
};

const writeStamped = async (deps: CaptureDeps, job: FinishJob): Promise<Stamped> => {
  const { fileName, kind } = job.snapshot.shot;
  // A file under its final name was written whole, so its own facts complete the capture.
  const facts = !job.exposure && (await ownFacts(deps.folder, fileName, job.snapshot));
  if (facts) return { facts };

  const map = wantsMap(job.snapshot) ? await readWhole(deps.folder, namesOf(fileName).map) : null;
  return (kind === "photo" ? writePhoto : writeVideo)(deps, job, map);
};

/** A file that names a key and has no signature would be a Mismatch. A video's last box counts. */
const removeNumbering = async (
  { folder }: CaptureDeps,
  { snapshot }: FinishJob,
  named: Facts,
): Promise<Facts> => {
  const { sequence, publicKey, ...facts } = named;
  const { fileName } = facts;
  if (facts.kind === "video") await folder.append(fileName, factsBox(facts));
  else {
    const photo = await openExisting(folder, fileName);
    await writeWhole(
      folder,
      fileName,
      photoFile({ jpeg: await photo.read(0, photo.size) }, facts, snapshot.device),
    );
  }
  return facts;
};

/** Hashes the bytes read back from storage, and signs the hash. */
const makeManifest = async (deps: CaptureDeps, job: FinishJob, facts: Facts): Promise<Manifest> => {
  const stored = await openExisting(deps.folder, facts.fileName);
  const hash = await stored.sha256();
  if (!facts.publicKey) return manifestOf(facts, hash, stored.size);
  const signature = await job.sign?.(hash).catch(deps.logError("signing a capture"));
  return signature
    ? manifestOf(facts, hash, stored.size, signature)
    : makeManifest(deps, job, await removeNumbering(deps, job, facts));
};

/** Draw, write, hash, sign, write the manifest, and only then say ready. */
export const finishCapture = async (deps: CaptureDeps, job: FinishJob): Promise<void> => {
  const { folder } = deps;
  const { fileName } = job.entry;
  try {
    const { facts, thumbnail } = await writeStamped(deps, job);
    // A thumbnail that the painter has made is stored beside the rest, to save time.
    const thumbnailStored = thumbnail && ensureThumbnail(deps, facts, thumbnail);
    const manifest = await makeManifest(deps, job, facts);
    await writeWhole(folder, namesOf(fileName).manifest, [manifestBytes(manifest)]);
    await (thumbnailStored ?? ensureThumbnail(deps, facts));
    await markReady(deps, entryFromManifest(manifest));
  } catch (error) {
    await markError(deps, job.entry, error, "processing");
  }
};
