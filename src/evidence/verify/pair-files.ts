import type { YieldIfBusy } from "../ports";
import type { PickedFile } from "./archive";
import type { FoundManifest } from "./sort-files";
import type { ExaminedFile } from "./verdict";

export type SetFile<File> = { picked: PickedFile<File>; examined: ExaminedFile; isMedia: boolean };
export type SetManifest<File> = FoundManifest & { picked: PickedFile<File> };

export type Pairing<File> = {
  pairs: [SetFile<File>, SetManifest<File>][];
  loneFiles: SetFile<File>[];
  loneManifests: SetManifest<File>[];
};

const keysOf = <File>({ picked, reading }: SetManifest<File>): string[] => {
  const byOwnName = `name ${picked.name.replace(/\.manifest.*$/i, "")}`;
  if (!("claims" in reading)) return [byOwnName];
  const { hash, captureId, fileName } = reading.claims;
  const text = (value: unknown): string => (typeof value === "string" ? value : "");
  return [
    byOwnName,
    `hash ${hash}`,
    `id ${text(captureId).toLowerCase()}`,
    `name ${text(fileName)}`,
  ];
};

/** Finds each file's manifests by what they say of its content and, failing that, by name. */
export const pairFiles = async <File>(
  files: SetFile<File>[],
  manifests: SetManifest<File>[],
  yieldIfBusy: YieldIfBusy,
): Promise<Pairing<File>> => {
  const [onlyFile, onlyManifest] = [files[0], manifests[0]];
  if (onlyFile && onlyManifest && files.length === 1 && manifests.length === 1)
    return { pairs: [[onlyFile, onlyManifest]], loneFiles: [], loneManifests: [] };

  const byKey = new Map<string, SetManifest<File>[]>();
  for (const manifest of manifests) {
    await yieldIfBusy();
    for (const key of keysOf(manifest)) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key)?.push(manifest);
    }
  }
  const found = (...keys: string[]): SetManifest<File>[] =>
    Array.from(new Set(keys.flatMap((key) => byKey.get(key) ?? [])));

  const pairing: Pairing<File> = { pairs: [], loneFiles: [], loneManifests: [] };
  for (const file of files) {
    await yieldIfBusy();
    const { name, sha256, facts } = file.examined;
    const byContent = found(`hash ${sha256}`, ...(facts ? [`id ${facts.captureId}`] : []));
    // A broken manifest says nothing of its file, so only its name can tie it to one.
    const byName = found(`name ${name}`).filter(
      ({ reading }) => byContent.length === 0 || !("claims" in reading),
    );
    const own = [...byContent, ...byName];
    if (own.length === 0) pairing.loneFiles.push(file);
    for (const manifest of own) pairing.pairs.push([file, manifest]);
  }
  const paired = new Set(pairing.pairs.map(([, manifest]) => manifest));
  return { ...pairing, loneManifests: manifests.filter((manifest) => !paired.has(manifest)) };
};
