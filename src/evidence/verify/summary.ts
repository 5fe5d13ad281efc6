import type { ReadableFile } from "../ports";
import type { CheckRow } from "./check-files";
import { type ResultTone, toneOf } from "./describe-result";
import type { Verdict } from "./verdict";
import type { VerdictText } from "./verdict-text";

type AnyRow = CheckRow<ReadableFile>;

const rowTone = (row: AnyRow): ResultTone => ("finding" in row ? toneOf(row.finding) : "caution");

export const worstTone = (rows: AnyRow[]): ResultTone =>
  (["bad", "caution"] as const).find((tone) => rows.some((row) => rowTone(row) === tone)) ?? "good";

export const summarise = (rows: AnyRow[], t: VerdictText): string => {
  const having = (verdict: Verdict): AnyRow[] =>
    rows.filter((row) => "finding" in row && row.finding.verdict === verdict);
  const [match, mismatch] = [having("match").length, having("mismatch").length];
  const number = having("match").filter((row) => rowTone(row) !== "good").length;
  const counts = t("summary", { match, mismatch, other: rows.length - match - mismatch });
  return number > 0 ? `${counts} ${t("summaryCautions", { number })}` : counts;
};

/** One mismatch among eighty matches should not have to be searched for. */
export const worstFirst = <Row extends AnyRow>(rows: Row[]): Row[] =>
  (["bad", "caution", "good"] as const).flatMap((tone) =>
    rows.filter((row) => rowTone(row) === tone),
  );
