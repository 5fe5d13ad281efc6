import type { Facts } from "../../validation";
import { keyFingerprint } from "../series/signature";

/** Two tabs that press at once can take their numbers in the other order. */
const SAME_INSTANT_MS = 1000;

export type SeriesRange = {
  key: string;
  first: number;
  last: number;
  /** Runs of numbers between the first and the last that are not present. */
  gaps: [from: number, to: number][];
  /** Numbers with an earlier time than the number before them. */
  outOfOrder: { number: number; previous: number }[];
  repeated: number[];
};

/**
 * `captures` are the facts whose signatures have been checked. `others` are those of files that
 * have a row of their own to say what is wrong, so their numbers are not also given as missing.
 */
export const seriesRanges = (captures: Facts[], others: Facts[]): SeriesRange[] => {
  const byKey = new Map<string, { number: number; timeMs: number }[]>();
  for (const { publicKey, sequence, createdAt } of captures) {
    if (!publicKey || sequence === undefined) continue;
    if (!byKey.has(publicKey)) byKey.set(publicKey, []);
    byKey.get(publicKey)?.push({ number: sequence, timeMs: Date.parse(createdAt) });
  }
  return Array.from(byKey, ([publicKey, members]) => {
    members.sort((a, b) => a.number - b.number);
    const range: SeriesRange = {
      key: keyFingerprint(publicKey),
      first: members[0]?.number ?? 0,
      last: members.at(-1)?.number ?? 0,
      gaps: [],
      outOfOrder: [],
      repeated: [],
    };
    const inRange = others.flatMap(({ publicKey: key, sequence = 0 }) =>
      key === publicKey && sequence > range.first && sequence < range.last ? sequence : [],
    );
    const present = [...members.map(({ number }) => number), ...inRange].sort((a, b) => a - b);
    present.forEach((number, at) => {
      const before = present[at - 1] ?? number;
      if (number > before + 1) range.gaps.push([before + 1, number - 1]);
    });
    members.forEach(({ number, timeMs }, at) => {
      const before = members[at - 1];
      if (!before) return;
      if (number === before.number) range.repeated.push(number);
      else if (timeMs < before.timeMs - SAME_INSTANT_MS)
        range.outOfOrder.push({ number, previous: before.number });
    });
    return range;
  });
};
