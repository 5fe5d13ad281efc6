import type { CaptureName } from "../../validation";
import { wallTime } from "../place/time";

type Dated = Pick<CaptureName, "createdAt"> & { tzOffsetMin?: number };

export type Day<Entry> = { date: string; captures: Entry[] };

/** A capture known only by its file name has no zone, and is shown in UTC. */
export const whenOf = ({ createdAt, tzOffsetMin = 0 }: Dated): Required<Dated> => ({
  createdAt,
  tzOffsetMin,
});

/** One group for each date on the captures' own clocks, the latest first. Each keeps the given order. */
export const groupByDay = <Entry extends Dated>(captures: Entry[]): Day<Entry>[] => {
  const days = new Map<string, Day<Entry>>();
  for (const capture of captures) {
    const { date } = wallTime(whenOf(capture));
    const day = days.get(date);
    if (day) day.captures.push(capture);
    else days.set(date, { date, captures: [capture] });
  }
  return Array.from(days.values()).sort((a, b) => (a.date < b.date ? 1 : -1));
};
