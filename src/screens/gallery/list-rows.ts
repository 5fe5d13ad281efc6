import type { Day } from "../../evidence";
import type { Capture } from "../../validation";

export type ListRow = {
  key: string;
  date: string;
  /** A heading holds all of its day's captures. */
  kind: "heading" | "tiles";
  captures: Capture[];
  offset: number;
  length: number;
};

type Layout = { columns: number; heading: number; tiles: number };

/** Every row with its place, so that the list never has to measure one. */
export const listRows = (days: Day<Capture>[], layout: Layout): ListRow[] => {
  const rows: ListRow[] = [];
  let offset = 0;
  const add = (key: string, date: string, kind: ListRow["kind"], captures: Capture[]): void => {
    rows.push({ key, date, kind, captures, offset, length: layout[kind] });
    offset += layout[kind];
  };
  for (const { date, captures } of days) {
    add(date, date, "heading", captures);
    for (let at = 0; at < captures.length; at += layout.columns)
      add(`${date} ${at}`, date, "tiles", captures.slice(at, at + layout.columns));
  }
  return rows;
};
