import { NO_READING } from "../place/speed";
import type { LineDifference } from "./compare-lines";
import type { VerdictText } from "./verdict-text";
import { verdictWording } from "./wording";

const MAX_LINES = 12;
const MAX_VALUE_LENGTH = 200;

const shortened = (text: string): string =>
  text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;

const isKnownLine = (key: string): key is Extract<keyof typeof verdictWording, `line-${string}`> =>
  key in verdictWording;

/** A manifest's line in plain words. One that the app never writes is quoted. */
const lineName = (key: string, t: VerdictText): string => {
  const textKey = `line-${key}`;
  return isKnownLine(textKey) ? t(textKey) : `"${shortened(key)}"`;
};

export const lineNames = (keys: string[], t: VerdictText): string =>
  keys
    .slice(0, MAX_LINES)
    .map((key) => lineName(key, t))
    .join(", ");

/** Any value from a manifest, as short text. */
export const valueText = (value: unknown, t: VerdictText): string => {
  if (value === null || value === undefined) return NO_READING;
  if (typeof value === "boolean") return t(value ? "yes" : "no");
  if (typeof value === "string") return `"${shortened(value)}"`;
  if (typeof value !== "object") return String(value);
  return (
    shortened(
      Object.values(value)
        .map((part) => valueText(part, t))
        .join(", "),
    ) || NO_READING
  );
};

export const describeLines = (lines: LineDifference[], t: VerdictText): string[] => [
  ...lines.slice(0, MAX_LINES).map(({ key, claimed, actual }) =>
    t(claimed === undefined ? "lineRemoved" : actual === undefined ? "lineAdded" : "lineChanged", {
      line: lineName(key, t),
      claimed: valueText(claimed, t),
      actual: valueText(actual, t),
    }),
  ),
  ...(lines.length > MAX_LINES ? [t("moreLines", { number: lines.length - MAX_LINES })] : []),
];
