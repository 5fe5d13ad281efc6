import { parseISO } from "date-fns/parseISO";

/** A value is undefined on the side that lacks the line. */
export type LineDifference = { key: string; claimed: unknown; actual: unknown };

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** With a zone, and no finer than a millisecond. */
const INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d([.,]\d{1,3}0*)? ?(Z|[+-]\d\d(:?\d\d)?)$/;
const INSTANT_KEYS = ["createdAt", "fixAt"];

/** Tools that re-save JSON respell instants, recompose accents and change the case of hex. */
const meaning = (key: string, value: unknown): unknown => {
  if (typeof value !== "string") return value;
  if (INSTANT_KEYS.includes(key) && INSTANT.test(value))
    return `instant ${parseISO(value.replace(/ (?=[Z+-])/, "")).getTime()}`;
  return `text ${key === "captureId" ? value.toLowerCase() : value.normalize()}`;
};

const same = (key: string, actual: unknown, claimed: unknown): boolean =>
  isObject(actual) && isObject(claimed)
    ? Array.isArray(actual) === Array.isArray(claimed) &&
      differingLines(actual, claimed).length === 0
    : meaning(key, actual) === meaning(key, claimed);

/** Every line that is changed, added or removed. The order of the lines does not count. */
export const differingLines = (
  actual: Record<string, unknown>,
  claimed: Record<string, unknown>,
): LineDifference[] => {
  const [actuals, claims] = [new Map(Object.entries(actual)), new Map(Object.entries(claimed))];
  return Array.from(new Set([...actuals.keys(), ...claims.keys()]))
    .map((key) => ({ key, actual: actuals.get(key), claimed: claims.get(key) }))
    .filter((line) => !same(line.key, line.actual, line.claimed));
};
