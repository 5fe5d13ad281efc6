import type { CaptureKind, Facts } from "../../validation";
import { formatTime } from "../place/time";
import type { SetReport } from "./check-set";
import {
  describeResult,
  placeText,
  type ResultTone,
  type ResultView,
  toneOf,
} from "./describe-result";
import type { SeriesRange } from "./series-ranges";
import type { CheckRow } from "./set-rows";
import type { Finding, Verdict } from "./verdict";
import type { VerdictText } from "./verdict-text";

const MAX_NAMED = 50;

/** One row of a set's table. The facts are the file's own, and are given only for a Match. */
export type RowView<File> = { row: CheckRow<File>; name: string; tone: ResultTone } & (
  | { problem: string }
  | {
      result: ResultView;
      kind?: CaptureKind;
      number?: number;
      time?: string;
      place?: string;
      texts: string[];
    }
);

/** A set in words. The app and the page show this and work out nothing more. */
export type SetView<File> = {
  summary: string;
  /** One capture's verdict, or else the summary. */
  headline: string;
  tone: ResultTone;
  /** Each key's range of numbers, and each list that agrees. */
  statements: string[];
  gaps?: string;
  /** Of the set as a whole. */
  cautions: string[];
  /** The worst first, then in order of time. `describeRow` puts one into words when it is shown. */
  rows: CheckRow<File>[];
};

/** The first few, and how many more there are. */
export const someOf = (names: string[], t: VerdictText, most = MAX_NAMED): string =>
  names.slice(0, most).join(", ") +
  (names.length > most ? ` ${t("andMore", { number: names.length - most })}` : "");

const matchedFacts = <File>(row: CheckRow<File>): Facts | undefined =>
  "finding" in row && row.finding.verdict === "match" ? row.finding.facts : undefined;

export const describeRow = <File>(row: CheckRow<File>, t: VerdictText): RowView<File> => {
  const { name } = row;
  if ("problem" in row) return { row, name, tone: "caution", problem: t(row.problem) };
  const result = describeResult(row.finding, t);
  const facts = matchedFacts(row);
  return {
    row,
    name,
    tone: result.tone,
    result,
    kind:
      row.examined?.facts?.kind ??
      (row.examined?.stripped && /\.jpe?g$/i.test(name) ? "photo" : undefined),
    number: facts?.publicKey ? facts.sequence : undefined,
    time: facts && formatTime(facts),
    place: (facts && placeText(facts)) ?? undefined,
    texts: facts?.texts ?? [],
  };
};

const rankOf = <File>(row: CheckRow<File>): number => {
  if ("problem" in row) return 2;
  const { finding } = row;
  return finding.verdict === "match"
    ? finding.cautions.length > 0
      ? 3
      : 4
    : Number(finding.verdict === "unreadable");
};

/** One mismatch among eighty matches should not have to be searched for. */
const worstFirst = <File>(rows: CheckRow<File>[]): CheckRow<File>[] =>
  rows
    .map((row) => ({
      row,
      rank: rankOf(row),
      timeMs: Date.parse(matchedFacts(row)?.createdAt ?? "") || 0,
    }))
    .sort((a, b) => a.rank - b.rank || a.timeMs - b.timeMs)
    .map(({ row }) => row);

export const summarise = <File>(rows: CheckRow<File>[], t: VerdictText): string => {
  const having = (verdict: Verdict): Finding[] =>
    rows.flatMap((row) => ("finding" in row && row.finding.verdict === verdict ? row.finding : []));
  const [match, mismatch] = [having("match").length, having("mismatch").length];
  const number = having("match").filter((finding) => toneOf(finding) !== "good").length;
  const counts = t("summary", { match, mismatch, other: rows.length - match - mismatch });
  return number > 0 ? `${counts} ${t("summaryCautions", { number })}` : counts;
};

const describeGaps = (series: SeriesRange[], t: VerdictText): string | undefined => {
  const run = ([from, to]: [number, number]): string[] =>
    to - from < 5
      ? Array.from({ length: to - from + 1 }, (_, at) => String(from + at))
      : [`${from}–${to}`];
  const sentences = series
    .filter(({ gaps }) => gaps.length > 0)
    .map(({ key, gaps }) => t("seriesGaps", { key, numbers: someOf(gaps.flatMap(run), t) }));
  return sentences.length > 0 ? [...sentences, t("gapsNote")].join(" ") : undefined;
};

const describeCautions = ({ series, lists }: SetReport<unknown>, t: VerdictText): string[] => [
  ...(series.length > 1 ? [t("severalKeys", { number: series.length })] : []),
  ...series.flatMap(({ key, outOfOrder, repeated }) => [
    ...outOfOrder.slice(0, MAX_NAMED).map((pair) => t("outOfOrder", { key, ...pair })),
    ...repeated.slice(0, MAX_NAMED).map((number) => t("numberRepeated", { key, number })),
  ]),
  ...lists.flatMap(({ kind, lacking, extra }) => [
    ...(lacking.length > 0 ? [t("listLacking", { list: t(kind), names: someOf(lacking, t) })] : []),
    ...(extra.length > 0 ? [t("listExtra", { list: t(kind), names: someOf(extra, t) })] : []),
  ]),
];

export const describeSet = <File>(report: SetReport<File>, t: VerdictText): SetView<File> => {
  const { series, lists } = report;
  const rows = worstFirst(report.rows);
  const cautions = describeCautions(report, t);
  const summary = summarise(report.rows, t);
  const worst = rows[0] && describeRow(rows[0], t);
  return {
    summary,
    headline:
      worst && rows.length === 1
        ? "result" in worst
          ? worst.result.headline
          : worst.problem
        : summary,
    tone: cautions.length > 0 && worst?.tone !== "bad" ? "caution" : (worst?.tone ?? "good"),
    statements: [
      ...series.map(({ key, first, last }) =>
        first === last
          ? t("signed", { key, number: first })
          : t("seriesRange", { key, first, last }),
      ),
      ...lists.flatMap(({ kind, lacking, extra }) =>
        lacking.length + extra.length > 0 ? [] : t("listAgrees", { list: t(kind) }),
      ),
    ],
    gaps: describeGaps(series, t),
    cautions,
    rows,
  };
};
