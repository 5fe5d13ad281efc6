import type { ReadableFile } from "../ports";
import type { ManifestReading } from "./read-manifest";
import type { ExaminedFile } from "./verdict";

export type PickedManifest<File> = { picked: File; reading: ManifestReading };

/** Finds manifests by what they say of a file's content and, failing that, by name. */
export const manifestFinder = <File extends ReadableFile>(
  manifests: PickedManifest<File>[],
): ((file: ExaminedFile) => PickedManifest<File>[]) => {
  const byKey = new Map<string, PickedManifest<File>[]>();
  for (const manifest of manifests) {
    const { picked, reading } = manifest;
    const keys = [`name ${picked.name.replace(/\.manifest.*$/i, "")}`];
    if ("claims" in reading)
      keys.push(
        `hash ${reading.claims.hash}`,
        `id ${JSON.stringify(reading.claims.captureId)}`,
        `name ${JSON.stringify(reading.claims.fileName)?.slice(1, -1)}`,
      );
    for (const key of keys) byKey.set(key, [...(byKey.get(key) ?? []), manifest]);
  }
  return ({ name, sha256, facts }) => {
    const found = (...keys: string[]): PickedManifest<File>[] =>
      Array.from(new Set(keys.flatMap((key) => byKey.get(key) ?? [])));
    const byContent = found(
      `hash ${sha256}`,
      ...(facts ? [`id ${JSON.stringify(facts.captureId)}`] : []),
    );
    return byContent.length > 0 ? byContent : found(`name ${name}`);
  };
};
