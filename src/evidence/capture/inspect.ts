import {
  type Capture,
  type Facts,
  type Manifest,
  manifestSchema,
  type Snapshot,
  storedSnapshotSchema,
} from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import type { CaptureDeps } from "./capture-deps";
import { readJson } from "./folder-io";
import { namesOf, ownerOf } from "./names";

/** What the index and the folder hold of one capture. */
export type FoundCapture = {
  fileName: string;
  indexed?: Capture;
  hasMedia: boolean;
  hasRaw?: boolean;
  /** Also true for a manifest that is damaged. */
  hasManifestFile?: boolean;
  manifest?: Manifest;
  snapshot?: Snapshot;
  /** Those inside the media file. */
  facts?: Facts;
};

export const wasFinished = (
  capture: Capture | undefined,
): capture is Extract<Capture, { status: "ready" | "missing" }> =>
  capture?.status === "ready" || capture?.status === "missing";

/** Only reads, and no further than `planRecovery` will need. */
export const inspectCapture = async (
  { folder, index }: CaptureDeps,
  fileName: string,
): Promise<FoundCapture> => {
  const names = namesOf(fileName);
  const media = await folder.open(fileName);
  const found = { fileName, indexed: index.get(fileName), hasMedia: media !== null };
  if (wasFinished(found.indexed)) return found;

  const manifest = media && (await readJson(folder, names.manifest, manifestSchema));
  if (manifest?.fileName === fileName) return { ...found, hasManifestFile: true, manifest };

  const facts = media && embeddedFacts(await readEdges(media)).facts;
  return {
    ...found,
    hasRaw: (await folder.open(names.raw)) !== null,
    hasManifestFile: (await folder.open(names.manifest)) !== null,
    snapshot: await readJson(folder, names.snapshot, storedSnapshotSchema),
    facts: facts?.fileName === fileName ? facts : undefined,
  };
};

/** The captures that need a look at launch: all but those that are ready, with no work files. */
export const capturesToRecover = async ({ folder, index }: CaptureDeps): Promise<string[]> => {
  const listed = new Set(await folder.list());
  const owners = new Set(index.all().map(({ fileName }) => fileName));
  for (const name of listed) {
    const owner = ownerOf(name);
    if (owner) owners.add(owner);
  }
  const needsWork = (fileName: string): boolean => {
    const { thumbnail, snapshot } = namesOf(fileName);
    return !wasFinished(index.get(fileName)) || !listed.has(thumbnail) || listed.has(snapshot);
  };
  // Newest first, so that a rebuilt gallery fills from the top.
  return Array.from(owners).filter(needsWork).sort().reverse();
};
