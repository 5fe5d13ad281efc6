import {
  type Capture,
  type Facts,
  type ReadyCapture,
  type Snapshot,
  storedSnapshotSchema,
} from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import type { CaptureDeps } from "./capture-deps";
import { readJson } from "./folder-io";
import { namesOf, ownerOf } from "./names";
import { readStoredEntry } from "./stored-entry";

/** What the index and the folder hold of one capture. */
export type FoundCapture = {
  fileName: string;
  indexed?: Capture;
  hasMedia: boolean;
  hasRaw?: boolean;
  /** Also true for a manifest that is damaged. */
  hasManifestFile?: boolean;
  /** From a manifest that is whole. */
  stored?: ReadyCapture;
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
  const hasMedia = await folder.has(fileName);
  const found = { fileName, indexed: index.get(fileName), hasMedia };
  if (wasFinished(found.indexed)) return found;

  const stored = hasMedia && (await readStoredEntry(folder, fileName));
  if (stored) return { ...found, hasManifestFile: true, stored };

  const media = await folder.open(fileName);
  const facts = media && embeddedFacts(await readEdges(media)).facts;
  return {
    ...found,
    hasRaw: await folder.has(names.raw),
    hasManifestFile: await folder.has(names.manifest),
    snapshot: await readJson(folder, names.snapshot, storedSnapshotSchema),
    facts: facts?.fileName === fileName ? facts : undefined,
  };
};

/** A capture's name, and its files as they were listed. */
export type ListedCapture = [fileName: string, files: string[]];

/** The folder's files, by the capture that each belongs to. */
export const listByOwner = async ({
  folder,
  yieldIfBusy,
}: CaptureDeps): Promise<Map<string, string[]>> => {
  const files = new Map<string, string[]>();
  for (const name of await folder.list()) {
    await yieldIfBusy();
    const owner = ownerOf(name);
    if (owner) files.set(owner, [...(files.get(owner) ?? []), name]);
  }
  return files;
};

/** The captures that need a look at launch: all but those that are ready, with no work files. */
export const capturesToRecover = async (deps: CaptureDeps): Promise<ListedCapture[]> => {
  const { index, yieldIfBusy } = deps;
  const listed = await listByOwner(deps);
  for (const { fileName } of index.all()) listed.set(fileName, listed.get(fileName) ?? []);
  const needsWork = ([fileName, files]: ListedCapture): boolean =>
    !wasFinished(index.get(fileName)) ||
    !files.includes(namesOf(fileName).thumbnail) ||
    leftoversIn([fileName, files]).length > 0;
  const captures: ListedCapture[] = [];
  for (const capture of listed) {
    await yieldIfBusy();
    if (needsWork(capture)) captures.push(capture);
  }
  // Newest first, so that a rebuilt gallery fills from the top.
  return captures.sort(([a], [b]) => (a < b ? 1 : -1));
};

/** The files that a finished capture does not need. */
export const leftoversIn = ([fileName, files]: ListedCapture): string[] => {
  const { manifest, thumbnail, added } = namesOf(fileName);
  return files.filter((name) => ![fileName, manifest, thumbnail, added].includes(name));
};
