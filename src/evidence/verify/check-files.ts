import { BUNDLE_EXTRAS } from "../export/bundle-notes";
import { embeddedFacts, isMovie, readEdges } from "../file/embedded-facts";
import { isJpeg, startsWithText } from "../file/jpeg-segments";
import { decodeText } from "../file/text";
import type { HashOptions, ReadableFile } from "../ports";
import { type ManifestReading, MAX_MANIFEST_BYTES, readManifest } from "./read-manifest";
import { type ExaminedFile, type Finding, judge, unreadable } from "./verdict";

export type Problem = "needsManifest" | "needsFile" | "emptyFile" | "archive" | "cannotRead";

export type CheckRow<File extends ReadableFile> =
  | { name: string; finding: Finding; file?: File; manifest: File }
  | { name: string; problem: Problem; picked: File };

export type CheckOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

type Look = "media" | "manifest" | "archive" | "other" | "unreadable";
type PickedManifest<File> = { picked: File; reading: ManifestReading };

const SNIFF_BYTES = 256;

const lookOf = async (file: ReadableFile): Promise<Look> => {
  const head = await file.read(0, SNIFF_BYTES).catch(() => undefined);
  if (!head) return "unreadable";
  if (isJpeg(head) || isMovie(head)) return "media";
  if (startsWithText(head, "PK\x03\x04")) return "archive";
  return /^\s*\{/.test(decodeText(head)) || /\.json(\.txt)?$/i.test(file.name)
    ? "manifest"
    : "other";
};

const examine = async (file: ReadableFile, options: HashOptions): Promise<ExaminedFile> => ({
  name: file.name,
  size: file.size,
  ...embeddedFacts(await readEdges(file)),
  sha256: await file.sha256(options),
});

const openManifest = async <File extends ReadableFile>(
  picked: File,
): Promise<PickedManifest<File>> => ({
  picked,
  reading: readManifest(await picked.read(0, MAX_MANIFEST_BYTES + 1)),
});

/** Checks a file against the manifest that is known to be its own. */
export const checkPair = async <File extends ReadableFile>(
  file: File,
  manifest: File,
  { onProgress, signal }: CheckOptions = {},
): Promise<CheckRow<File>> => {
  const { reading } = await openManifest(manifest);
  const finding =
    "claims" in reading
      ? judge(
          await examine(file, { signal, onProgress: (done) => onProgress?.(done / file.size) }),
          reading,
        )
      : unreadable(reading);
  return { name: file.name, finding, file, manifest };
};

/** Finds manifests by what they say of a file's content and, failing that, by name. */
const manifestFinder = <File extends ReadableFile>(
  manifests: PickedManifest<File>[],
): ((file: ExaminedFile) => PickedManifest<File>[]) => {
  const byKey = new Map<string, PickedManifest<File>[]>();
  for (const manifest of manifests) {
    const { picked, reading } = manifest;
    const keys = [`name ${picked.name.replace(/\.manifest.*$/i, "")}`];
    if ("claims" in reading)
      keys.push(
        `hash ${reading.claims.hash}`,
        `id ${reading.claims.captureId}`,
        `name ${reading.claims.fileName}`,
      );
    for (const key of keys) byKey.set(key, [...(byKey.get(key) ?? []), manifest]);
  }
  return ({ name, sha256, facts }) => {
    const found = (...keys: string[]): PickedManifest<File>[] =>
      Array.from(new Set(keys.flatMap((key) => byKey.get(key) ?? [])));
    const byContent = found(`hash ${sha256}`, ...(facts ? [`id ${facts.captureId}`] : []));
    return byContent.length > 0 ? byContent : found(`name ${name}`);
  };
};

/** Sorts picked files into captures and manifests, pairs them, and gives every one a row. */
export const checkFiles = async <File extends ReadableFile>(
  picks: File[],
  { onProgress, signal }: CheckOptions = {},
): Promise<CheckRow<File>[]> => {
  const looks = new Map<File, Look>();
  for (const pick of picks) {
    if (picks.length <= 2 || !BUNDLE_EXTRAS.includes(pick.name))
      looks.set(pick, await lookOf(pick));
  }
  const having = (...wanted: Look[]): File[] =>
    Array.from(looks).flatMap(([pick, look]) => (wanted.includes(look) ? [pick] : []));
  const problem = (picked: File, cause: Problem): CheckRow<File> => ({
    name: picked.name,
    picked,
    problem:
      picked.size === 0 && cause !== "cannotRead"
        ? "emptyFile"
        : looks.get(picked) === "archive"
          ? "archive"
          : cause,
  });

  // Beside a single photo or video, the one other file is meant as its manifest, whatever it holds.
  const [stranger] = having("other");
  if (stranger && looks.size === 2 && having("media").length === 1) looks.set(stranger, "manifest");

  const files = having("media", "archive", "other");
  const manifests = await Promise.all(having("manifest").map(openManifest));
  const rows = having("unreadable").map((pick) => problem(pick, "cannotRead"));
  const [onlyFile, onlyManifest] = [files[0], manifests[0]];
  if (onlyFile && onlyManifest && files.length === 1 && manifests.length === 1) {
    return [await checkPair(onlyFile, onlyManifest.picked, { onProgress, signal }), ...rows];
  }

  const manifestsOf = manifestFinder(manifests);
  const unpaired = new Set(manifests);
  const total = files.reduce((sum, { size }) => sum + size, 0);
  let before = 0;
  for (const file of files) {
    const report = (done: number): void => onProgress?.((before + done) / total);
    const examined =
      manifests.length > 0 ? await examine(file, { signal, onProgress: report }) : undefined;
    before += file.size;
    const own = examined ? manifestsOf(examined) : [];
    if (!examined || own.length === 0) rows.push(problem(file, "needsManifest"));
    else {
      for (const manifest of own) {
        unpaired.delete(manifest);
        rows.push({
          name: file.name,
          finding: judge(examined, manifest.reading),
          file,
          manifest: manifest.picked,
        });
      }
    }
  }
  for (const { picked, reading } of unpaired) {
    const judged = files.length > 0 && !("claims" in reading);
    rows.push(
      judged
        ? { name: picked.name, finding: unreadable(reading), manifest: picked }
        : problem(picked, "needsFile"),
    );
  }
  return rows;
};

/** Adds to new picks the earlier ones that still wait for their other half. */
export const withWaiting = <File extends ReadableFile>(
  rows: CheckRow<File>[],
  picks: File[],
): File[] => {
  if (rows.some((row) => "finding" in row)) return picks;
  const names = new Set(picks.map(({ name }) => name));
  const waiting = rows.flatMap((row) =>
    "problem" in row && ["needsManifest", "needsFile"].includes(row.problem) && !names.has(row.name)
      ? row.picked
      : [],
  );
  return [...waiting, ...picks];
};
