import { type Capture, manifestSchema, type Snapshot, snapshotSchema } from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import { entryFromFacts, entryFromManifest, entryFromName, entryFromSnapshot } from "./entries";
import { ensureThumbnail, markFailed, markReady, removeWorkFiles } from "./finish";
import { readJson } from "./folder-io";
import { namesOf, ownerOf } from "./names";
import type { Workshop } from "./workshop";

/** A frame that kills the app each time it is decoded must not do so on every launch. */
const MAX_ATTEMPTS = 3;

export type Finish = (snapshot: Snapshot, entry: Capture) => Promise<void>;

const isSettled = (capture: Capture | undefined): boolean =>
  capture?.status === "ready" || capture?.status === "missing";

/** Brings one capture to ready or failed from what the folder holds, never from a new fix. */
export const mendCapture = async (
  workshop: Workshop,
  fileName: string,
  finish: Finish,
  trigger: "launch" | "retry",
): Promise<void> => {
  const { folder, index } = workshop;
  const names = namesOf(fileName);
  const known = index.get(fileName);
  const media = await folder.open(fileName);
  const sealed = media !== null && (await folder.open(names.manifest)) !== null;

  const tidy = async (capture: Capture): Promise<void> => {
    await ensureThumbnail(workshop, capture);
    await removeWorkFiles(workshop, fileName);
  };
  // A ready capture whose file is gone is for the gallery's cleanup to count.
  if (known && isSettled(known)) return media ? tidy(known) : undefined;

  const manifest = sealed ? await readJson(folder, names.manifest, manifestSchema) : undefined;
  if (manifest?.fileName === fileName) {
    if (known) return markReady(workshop, manifest);
    index.put(entryFromManifest(manifest));
    return tidy(entryFromManifest(manifest));
  }

  const snapshot = await readJson(folder, names.snapshot, snapshotSchema);
  const hasPixels = media !== null || (await folder.open(names.raw)) !== null;
  if (!known && !snapshot && !hasPixels) return;
  const facts = media ? embeddedFacts(await readEdges(media)).facts : undefined;
  const entry =
    (snapshot && entryFromSnapshot(snapshot)) ??
    known ??
    (facts?.fileName === fileName ? entryFromFacts(facts) : entryFromName(fileName));

  const attempts = known?.attempts ?? 0;
  // Burning in a clip takes minutes, so one that failed waits to be asked.
  const waitsForRetry =
    attempts >= MAX_ATTEMPTS || (known?.status === "failed" && entry.kind === "video");
  // A file that once had its manifest is never hashed into a new one.
  if (snapshot && hasPixels && !sealed && (trigger === "retry" || !waitsForRetry)) {
    const resumed = { ...entry, attempts: attempts + 1 };
    index.put(resumed);
    return finish(snapshot, resumed);
  }
  if (known?.status !== "failed" || trigger === "retry") {
    await markFailed(
      workshop,
      { ...entry, attempts },
      media && (sealed || !snapshot) ? "manifest-lost" : "interrupted",
    );
  }
};

/** The captures that need a look at launch: all but those that are ready and tidy. */
export const capturesToMend = async ({ folder, index }: Workshop): Promise<string[]> => {
  const listed = new Set(await folder.list());
  const owners = new Set(index.all().map(({ fileName }) => fileName));
  for (const name of listed) {
    const owner = ownerOf(name);
    if (owner) owners.add(owner);
  }
  const needsWork = (fileName: string): boolean => {
    const { thumbnail, snapshot } = namesOf(fileName);
    return !isSettled(index.get(fileName)) || !listed.has(thumbnail) || listed.has(snapshot);
  };
  // Newest first, so that a rebuilt gallery fills from the top.
  return Array.from(owners).filter(needsWork).sort().reverse();
};
