import { mapWithProgress, partOf, throwIfCancelled } from "../map-with-progress";
import type { ReadableFile, TaskOptions } from "../ports";
import type { VerifyEcdsa } from "../series/signature";
import type { PickedFile } from "./archive";
import { compareLists, type ListComparison, readHashList } from "./hash-list";
import { pairFiles, type Pairing, type SetFile, type SetManifest } from "./pair-files";
import { type Contents, emptyContents, readPicks, type ReadTools } from "./read-picks";
import { type SeriesRange, seriesRanges } from "./series-ranges";
import { type CheckRow, loneRows, type VerdictRow } from "./set-rows";
import { type Finding, judge } from "./verdict";

export type SetReport<File> = {
  rows: CheckRow<File>[];
  series: SeriesRange[];
  lists: ListComparison[];
};

export const EMPTY_REPORT: SetReport<never> = { rows: [], series: [], lists: [] };

/** Everything picked so far. Each call gives the report on all of it. */
export type CheckSet<File> = {
  /** Files and ZIPs. A pick that is cancelled adds nothing. */
  add(picks: PickedFile<File>[], options?: TaskOptions): Promise<SetReport<File>>;
  /** A receipt that was pasted. */
  addText(text: string): Promise<SetReport<File>>;
};

export type SetTools<File> = ReadTools<File> & { verify: VerifyEcdsa };

/** Keeps the first of those with the same key. */
const distinct = <T>(items: T[], keyOf: (item: T, at: number) => string): T[] => {
  const seen = new Set<string>();
  return items.filter((item, at) => seen.size < seen.add(keyOf(item, at)).size);
};

export const createCheckSet = <File extends ReadableFile>(
  tools: SetTools<File>,
): CheckSet<File> => {
  const { verify, yieldIfBusy } = tools;
  let contents = emptyContents<File>();
  const findings = new Map<string, Finding>();

  const rowOf = async ([file, manifest]: Pairing<File>["pairs"][number]): Promise<
    VerdictRow<File>
  > => {
    await yieldIfBusy();
    const { picked, examined } = file;
    const key = `${examined.sha256} ${manifest.key}`;
    const finding = findings.get(key) ?? (await judge(examined, manifest.reading, verify));
    findings.set(key, finding);
    return { name: picked.name, finding, file: picked, examined, manifest };
  };

  /** Reports on the set with `added` in it, and keeps that unless it was cancelled. */
  const grow = async (
    added: Contents<File>,
    { signal, onProgress }: TaskOptions,
  ): Promise<SetReport<File>> => {
    await yieldIfBusy();
    const grown = {
      files: distinct([...contents.files, ...added.files], ({ examined }) =>
        examined.size ? examined.sha256 : examined.name,
      ),
      manifests: distinct([...contents.manifests, ...added.manifests], ({ key }) => key),
      lists: [...contents.lists, ...added.lists],
      problems: distinct(
        [...contents.problems, ...added.problems],
        ({ name, problem }) => problem + name,
      ),
    };
    const pairing = await pairFiles(...withStrayManifest(grown), yieldIfBusy);
    const judged = await mapWithProgress(pairing.pairs, rowOf, { signal, onProgress });
    // A manifest and a re-saved copy of it both match, and are one capture.
    const rows = distinct(judged, ({ finding }, at) =>
      finding.verdict === "match" ? finding.hash : String(at),
    );
    const matched = new Set(
      rows.flatMap(({ finding }) => (finding.verdict === "match" && finding.facts) || []),
    );
    await yieldIfBusy();
    const series = seriesRanges(
      Array.from(matched),
      grown.files.flatMap(({ examined: { facts } }) => (facts && !matched.has(facts) ? facts : [])),
    );
    await yieldIfBusy();
    const lists = compareLists(
      grown.lists,
      grown.files.flatMap(({ isMedia, examined }) => (isMedia ? examined : [])),
    );
    await yieldIfBusy();
    throwIfCancelled(signal);
    contents = grown;
    return { rows: [...rows, ...loneRows(pairing), ...grown.problems], series, lists };
  };

  return {
    add: async (picks, options = {}) =>
      grow(await readPicks(picks, tools, partOf(options, 0, 0.9)), partOf(options, 0.9, 1)),
    addText: async (text) => {
      const entries = readHashList(text);
      const report = await grow(
        { ...emptyContents(), lists: entries.length > 0 ? [{ kind: "receipt", entries }] : [] },
        {},
      );
      return entries.length > 0
        ? report
        : { ...report, rows: [...report.rows, { name: "", problem: "notList" }] };
    },
  };
};

/** Beside a single photo or video, the one other file is meant as its manifest, whatever it holds. */
const withStrayManifest = <File>({
  files,
  manifests,
}: Contents<File>): [SetFile<File>[], SetManifest<File>[]] => {
  const [media, others] = [
    files.filter(({ isMedia }) => isMedia),
    files.filter(({ isMedia }) => !isMedia),
  ];
  if (manifests.length > 0 || media.length !== 1 || others.length !== 1) return [files, manifests];
  return [
    media,
    others.map(({ picked, examined }) => ({
      picked,
      key: examined.sha256,
      reading: { reason: picked.size ? "notManifest" : "manifestEmpty" },
    })),
  ];
};
