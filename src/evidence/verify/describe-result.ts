import { explain, type VerdictText } from "./explain";
import type { Finding, Verdict } from "./verdict";

/** A sentence, and the hash that it introduces. */
export type ReasonLine = { text: string; hash?: string };

export type ResultTone = "good" | "caution" | "bad";

/** A verdict in words. The app, the page and the stand-in show this and work out nothing more. */
export type ResultView = {
  verdict: Verdict;
  title: string;
  tone: ResultTone;
  reasons: ReasonLine[];
  /** What the verdict leaves unproven. */
  note?: string;
};

const TONES = { match: "good", mismatch: "bad", unreadable: "caution" } as const;

export const describeResult = (finding: Finding, t: VerdictText): ResultView => ({
  verdict: finding.verdict,
  title: t(finding.verdict),
  tone: TONES[finding.verdict],
  reasons: explain(finding, t),
  note: finding.verdict === "match" ? t("proves") : undefined,
});

export const reasonText = ({ reasons, note }: ResultView): string =>
  [
    ...reasons.map(({ text, hash }) => (hash ? `${text} ${hash}` : text)),
    ...(note ? [note] : []),
  ].join("\n");
