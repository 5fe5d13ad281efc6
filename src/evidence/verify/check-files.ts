import { embeddedFacts, readEdges } from "../file/embedded-facts";
import type { HashOptions, ReadableFile, TaskOptions } from "../ports";
import type { VerifyEcdsa } from "../series/signature";
import { manifestFinder, type PickedManifest } from "./pair-files";
import { MAX_MANIFEST_BYTES, readManifest } from "./read-manifest";
import { sortFiles } from "./sort-files";
import { type ExaminedFile, type Finding, judge, unreadable } from "./verdict";

export type Problem = "needsManifest" | "needsFile" | "emptyFile" | "archive" | "cannotRead";

export type CheckRow<File extends ReadableFile> =
  | { name: string; finding: Finding; file?: File; manifest: File }
  | { name: string; problem: Problem; picked: File };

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
  verify: VerifyEcdsa,
  { onProgress, signal }: TaskOptions = {},
): Promise<CheckRow<File>> => {
  const { reading } = await openManifest(manifest);
  const finding =
    "claims" in reading
      ? await judge(
          await examine(file, { signal, onProgress: (done) => onProgress?.(done / file.size) }),
          reading,
          verify,
        )
      : unreadable(reading);
  return { name: file.name, finding, file, manifest };
};

/** Sorts picked files into captures and manifests, pairs them, and gives every one a row. */
export const checkFiles = async <File extends ReadableFile>(
  picks: File[],
  verify: VerifyEcdsa,
  { onProgress, signal }: TaskOptions = {},
): Promise<CheckRow<File>[]> => {
  const sorted = await sortFiles(picks);
  const problem = (picked: File, cause: Problem): CheckRow<File> => ({
    name: picked.name,
    picked,
    problem: picked.size === 0 && cause !== "cannotRead" ? "emptyFile" : cause,
  });

  const files = [...sorted.media, ...sorted.archive, ...sorted.other];
  const manifests = await Promise.all(sorted.manifest.map(openManifest));
  const rows = sorted.unreadable.map((pick) => problem(pick, "cannotRead"));
  const [onlyFile, onlyManifest] = [files[0], manifests[0]];
  if (onlyFile && onlyManifest && files.length === 1 && manifests.length === 1) {
    return [
      await checkPair(onlyFile, onlyManifest.picked, verify, { onProgress, signal }),
      ...rows,
    ];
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
    if (!examined || own.length === 0)
      rows.push(problem(file, sorted.archive.includes(file) ? "archive" : "needsManifest"));
    else {
      for (const manifest of own) {
        unpaired.delete(manifest);
        rows.push({
          name: file.name,
          finding: await judge(examined, manifest.reading, verify),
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
