import {
  type Capture,
  captureSchema,
  isReady,
  type Manifest,
  manifestSchema,
  type ReadyCapture,
} from "../../validation";
import { embeddedFacts, readEdges } from "../file/embedded-facts";
import { manifestOf } from "../file/manifest";
import type { Folder, ReadableFile } from "../ports";
import { differingLines } from "../verify/compare-lines";
import type { Claims } from "../verify/read-manifest";
import { openManifest } from "../verify/sort-files";
import { expectedLines } from "../verify/verdict";
import type { CaptureDeps } from "./capture-deps";
import { entryFromManifest } from "./entries";
import { namesOf } from "./names";

/** An added manifest may spell its instants in another way. The file's own facts then stand in. */
const manifestFromFile = async (
  media: ReadableFile | null,
  claims: Claims,
): Promise<Manifest | undefined> => {
  if (!media) return undefined;
  const embedded = embeddedFacts(await readEdges(media));
  const examined = { ...embedded, name: media.name, size: media.size, sha256: claims.hash };
  const agrees = differingLines(expectedLines(examined, claims), claims).length === 0;
  return agrees && embedded.facts ? manifestOf(embedded.facts, claims.hash, media.size) : undefined;
};

/** A finished capture as its folder records it. Undefined when its manifest is lost or damaged. */
export const readStoredEntry = async (
  folder: Folder,
  fileName: string,
): Promise<ReadyCapture | undefined> => {
  const names = namesOf(fileName);
  const [file, added] = await Promise.all([folder.open(names.manifest), folder.has(names.added)]);
  const reading = file && (await openManifest(file));
  if (!reading || !("claims" in reading)) return undefined;
  const manifest =
    manifestSchema.safeParse(reading.claims).data ??
    (await manifestFromFile(await folder.open(fileName), reading.claims));
  if (manifest?.fileName !== fileName) return undefined;
  return { ...entryFromManifest(manifest), ...(added && { added: true }) };
};

/** Makes a ready capture's index entry agree with the folder, and gives the entry as it then is. */
export const refreshEntry = async (
  { folder, index }: CaptureDeps,
  fileName: string,
): Promise<Capture | undefined> => {
  const hasMedia = isReady(index.get(fileName)) && (await folder.has(fileName));
  const stored = hasMedia && (await readStoredEntry(folder, fileName));
  // A capture whose file is gone, or is being deleted, is left for the gallery's cleanup.
  const isThere = stored || (hasMedia && (await folder.has(fileName)));
  const indexed = index.get(fileName);
  if (!isReady(indexed)) return indexed;
  if (!isThere) return { ...indexed, status: "missing" };
  const entry = captureSchema.parse(
    stored
      ? { ...stored, exported: indexed.exported }
      : { ...indexed, status: "failed", failure: "manifest-lost" },
  );
  if (JSON.stringify(entry) !== JSON.stringify(indexed)) index.put(entry);
  return entry;
};
