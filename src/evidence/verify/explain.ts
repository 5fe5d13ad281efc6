import type { Facts } from "../../validation";
import { formatAccuracy, formatCoordinates } from "../place/coordinates";
import { isStaleByClock } from "../place/fix";
import { formatAge, formatTime } from "../place/time";
import type { ReadableFile } from "../ports";
import type { CheckRow } from "./check-files";
import type { Finding, Verdict } from "./verdict";
import { verdictWording } from "./wording";

export type Say = (
  key: keyof typeof verdictWording,
  values?: Record<string, string | number>,
) => string;

export const sayInEnglish: Say = (key, values) =>
  verdictWording[key].replace(/\{\{(\w+)\}\}/g, (_whole, name: string) => String(values?.[name]));

/** The state of a capture's fix, as a sentence. */
const explainFix = (facts: Facts, say: Say): string =>
  isStaleByClock(facts)
    ? say("clockDiffers")
    : say(facts.locationStatus, { age: formatAge(facts.fixAgeMs ?? 0) });

const explainFacts = (facts: Facts | undefined, say: Say): string[] => {
  if (!facts) return [];
  const { location } = facts;
  const place =
    location && `${formatCoordinates(location, "decimal")} ${formatAccuracy(location.accuracyM)}`;
  return [
    say("time", { time: formatTime(facts) }),
    ...(place ? [say("place", { place })] : []),
    explainFix(facts, say),
    ...(facts.mocked ? [say("simulated")] : []),
  ];
};

/** A sentence, and the hash that it introduces. */
export type ReasonLine = { text: string; hash?: string };

const lines = (...texts: string[]): ReasonLine[] => texts.map((text) => ({ text }));

/** The reason beneath a verdict. The facts in it are the file's own. */
export const explain = (finding: Finding, say: Say): ReasonLine[] => {
  if (finding.verdict === "match") {
    const { facts, originalName, hash } = finding;
    const renamed = originalName === undefined ? [] : [say("renamed", { name: originalName })];
    return [
      ...lines(say(facts ? "intact" : "noFacts"), ...explainFacts(facts, say), ...renamed),
      { text: say("actual"), hash },
    ];
  }
  if ("expected" in finding) {
    return [
      { text: say(finding.reason, { name: finding.describes }) },
      { text: say("expected"), hash: finding.expected },
      { text: say("actual"), hash: finding.actual },
    ];
  }
  const fields = "fields" in finding ? finding.fields.join(", ") : "";
  const found = "found" in finding ? finding.found : "";
  return lines(
    say(finding.reason, { fields, found }),
    ...explainFacts("facts" in finding ? finding.facts : undefined, say),
  );
};

export const summarise = (rows: CheckRow<ReadableFile>[], say: Say): string => {
  const count = (verdict: Verdict): number =>
    rows.filter((row) => "finding" in row && row.finding.verdict === verdict).length;
  const [match, mismatch] = [count("match"), count("mismatch")];
  return say("summary", { match, mismatch, other: rows.length - match - mismatch });
};

/** One mismatch among eighty matches should not have to be searched for. */
export const worstFirst = <File extends ReadableFile>(rows: CheckRow<File>[]): CheckRow<File>[] => {
  const matches = (row: CheckRow<File>): boolean =>
    "finding" in row && row.finding.verdict === "match";
  return [...rows.filter((row) => !matches(row)), ...rows.filter(matches)];
};
