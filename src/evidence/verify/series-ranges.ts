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

/** Pass only facts whose signatures have been checked. */
export const seriesRanges = (captures: Facts[]): SeriesRange[] => {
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
    members.forEach(({ number, timeMs }, at) => {
      const before = members[at - 1];
      if (!before) return;
      if (number > before.number + 1) range.gaps.push([before.number + 1, number - 1]);
      if (number === before.number) range.repeated.push(number);
      else if (timeMs < before.timeMs - SAME_INSTANT_MS)
        range.outOfOrder.push({ number, previous: before.number });
    });
    return range;
  });
};
