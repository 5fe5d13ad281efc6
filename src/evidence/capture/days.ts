import type { CaptureName } from "../../validation";
import { wallMs, wallTime } from "../place/time";

const DAY_MS = 86_400_000;

type Dated = Pick<CaptureName, "createdAt"> & { tzOffsetMin?: number };

export type Day<Entry> = { date: string; captures: Entry[] };

/** A capture known only by its file name has no zone, and is shown in UTC. */
export const whenOf = ({ createdAt, tzOffsetMin = 0 }: Dated): Required<Dated> => ({
  createdAt,
  tzOffsetMin,
});

/** One group for each date on the captures' own clocks, the latest first. Each keeps the given order. */
export const groupByDay = <Entry extends Dated>(captures: Entry[]): Day<Entry>[] => {
  const days = new Map<number, Day<Entry>>();
  for (const capture of captures) {
    const when = whenOf(capture);
    const number = Math.floor(wallMs(when) / DAY_MS);
    const day = days.get(number);
    if (day) day.captures.push(capture);
    else days.set(number, { date: wallTime(when).date, captures: [capture] });
  }
  return Array.from(days.values()).sort((a, b) => (a.date < b.date ? 1 : -1));
};
