import type { Facts } from "../../validation";
import { formatAccuracy, formatCoordinates } from "../place/coordinates";
import { fixStateOf } from "../place/fix-state";
import { NO_READING } from "../place/speed";
import { formatTime } from "../place/time";
import { keyFingerprint } from "../series/signature";
import { describeLines, lineNames, valueText } from "./describe-lines";
import type { Finding, Verdict } from "./verdict";
import type { VerdictText } from "./verdict-text";

/** A sentence, and the hash that it introduces. */
export type ReasonLine = { text: string; hash?: string };

export type ResultTone = "good" | "caution" | "bad";

/** A verdict in words. The app, the page and the stand-in show this and work out nothing more. */
export type ResultView = {
  verdict: Verdict;
  title: string;
  /** The title, saying so if there are cautions. */
  headline: string;
  tone: ResultTone;
  cautions: string[];
  reasons: ReasonLine[];
};

export const placeText = ({ location }: Facts): string | null =>
  location && `${formatCoordinates(location, "decimal")} ${formatAccuracy(location.accuracyM)}`;

const sentences = (...texts: (string | false | null | undefined)[]): ReasonLine[] =>
  texts.flatMap((text) => (text ? [{ text }] : []));

const describeFacts = (facts: Facts | undefined, t: VerdictText): ReasonLine[] => {
  if (!facts) return [];
  const { publicKey, sequence, kind, clockStatus } = facts;
  const place = placeText(facts);
  return sentences(
    t("time", { time: formatTime(facts) }),
    clockStatus === "confirmed" && t("clockConfirmed"),
    place && t("place", { place }),
    fixStateOf(facts).reliable && t("fresh"),
    // Release 1.0.0 wrote no clock status, and its videos' facts were of the start alone.
    kind === "video" && clockStatus && t("wholeClip"),
    facts.cutShort && t("cutShort"),
    facts.platform === "web" && t("inBrowser"),
    publicKey && t("signed", { number: sequence ?? NO_READING, key: keyFingerprint(publicKey) }),
  );
};

const describeReasons = (finding: Finding, t: VerdictText): ReasonLine[] => {
  if (finding.verdict === "match") {
    const { facts, originalName, hash } = finding;
    return [
      ...sentences(t(facts ? "intact" : "sameHash")),
      ...describeFacts(facts, t),
      ...sentences(originalName && t("renamed", { name: originalName })),
      { text: t("actual"), hash },
    ];
  }
  if ("expected" in finding) {
    return [
      { text: t(finding.reason, { name: valueText(finding.describes, t) }) },
      { text: t("expected"), hash: finding.expected },
      { text: t("actual"), hash: finding.actual },
    ];
  }
  if ("lines" in finding)
    return [
      ...sentences(t("linesDiffer"), ...describeLines(finding.lines, t)),
      ...describeFacts(finding.facts, t),
    ];
  if ("keys" in finding) return sentences(t(finding.reason, { lines: lineNames(finding.keys, t) }));
  if ("found" in finding)
    return sentences(t(finding.reason, { found: valueText(finding.found, t) }));
  return sentences(t(finding.reason, finding));
};

export const toneOf = (finding: Finding): ResultTone => {
  if (finding.verdict === "mismatch") return "bad";
  return finding.verdict === "match" && finding.cautions.length === 0 ? "good" : "caution";
};

export const describeResult = (finding: Finding, t: VerdictText): ResultView => {
  const { verdict } = finding;
  const cautions =
    verdict === "match" ? finding.cautions.map((caution) => t(caution.key, caution)) : [];
  return {
    verdict,
    title: t(verdict),
    headline: t(cautions.length > 0 ? "matchWithCautions" : verdict),
    tone: toneOf(finding),
    cautions,
    reasons: describeReasons(finding, t),
  };
};

export const reasonText = ({ cautions, reasons }: ResultView): string =>
  [...cautions, ...reasons.map(({ text, hash }) => (hash ? `${text} ${hash}` : text))].join("\n");
