import type { Facts } from "../../validation";
import { clockMarkOf } from "../place/clock-check";
import { formatAccuracy, formatCoordinates } from "../place/coordinates";
import { type FixState, fixStateOf } from "../place/fix-state";
import { formatAge, formatTime } from "../place/time";
import type { ReadableFile } from "../ports";
import type { CheckRow } from "./check-files";
import type { ReasonLine } from "./describe-result";
import type { Finding, Verdict } from "./verdict";
import { verdictWording } from "./wording";

export type VerdictText = (
  key: keyof typeof verdictWording,
  values?: Record<string, string | number>,
) => string;

export const englishText: VerdictText = (key, values) =>
  verdictWording[key].replace(/\{\{(\w+)\}\}/g, (_whole, name: string) => String(values?.[name]));

const explainFix = ({ quality, clockDiffers, ageMs }: FixState, t: VerdictText): string =>
  clockDiffers
    ? t("clockDiffers")
    : t(quality === "coarse" ? "fresh" : quality, { age: formatAge(ageMs) });

const explainFacts = (facts: Facts | undefined, t: VerdictText): string[] => {
  if (!facts) return [];
  const { location } = facts;
  const clockMark = clockMarkOf(facts);
  const place =
    location && `${formatCoordinates(location, "decimal")} ${formatAccuracy(location.accuracyM)}`;
  return [
    t("time", { time: formatTime(facts) }),
    ...(clockMark ? [t(clockMark.key, clockMark)] : []),
    ...(facts.clockStatus === "confirmed" ? [t("clockConfirmed")] : []),
    ...(place ? [t("place", { place })] : []),
    explainFix(fixStateOf(facts), t),
    ...(facts.mocked ? [t("simulated")] : []),
  ];
};

const lines = (...texts: string[]): ReasonLine[] => texts.map((text) => ({ text }));

/** The reason beneath a verdict. The facts in it are the file's own. */
export const explain = (finding: Finding, t: VerdictText): ReasonLine[] => {
  if (finding.verdict === "match") {
    const { facts, originalName, hash } = finding;
    const renamed = originalName === undefined ? [] : [t("renamed", { name: originalName })];
    return [
      ...lines(t(facts ? "intact" : "noFacts"), ...explainFacts(facts, t), ...renamed),
      { text: t("actual"), hash },
    ];
  }
  if ("expected" in finding) {
    return [
      { text: t(finding.reason, { name: finding.describes }) },
      { text: t("expected"), hash: finding.expected },
      { text: t("actual"), hash: finding.actual },
    ];
  }
  const fields = "fields" in finding ? finding.fields.join(", ") : "";
  const found = "found" in finding ? finding.found : "";
  return lines(
    t(finding.reason, { fields, found }),
    ...explainFacts("facts" in finding ? finding.facts : undefined, t),
  );
};

export const summarise = (rows: CheckRow<ReadableFile>[], t: VerdictText): string => {
  const count = (verdict: Verdict): number =>
    rows.filter((row) => "finding" in row && row.finding.verdict === verdict).length;
  const [match, mismatch] = [count("match"), count("mismatch")];
  return t("summary", { match, mismatch, other: rows.length - match - mismatch });
};

/** One mismatch among eighty matches should not have to be searched for. */
export const worstFirst = <File extends ReadableFile>(rows: CheckRow<File>[]): CheckRow<File>[] => {
  const matches = (row: CheckRow<File>): boolean =>
    "finding" in row && row.finding.verdict === "match";
  return [...rows.filter((row) => !matches(row)), ...rows.filter(matches)];
};
