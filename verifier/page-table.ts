import type { BlobFile } from "../src/browser/blob-file";
import { describeRow } from "../src/evidence/verify/describe-set";
import type { CheckRow } from "../src/evidence/verify/set-rows";
import { englishText } from "../src/evidence/verify/verdict-text";
import { nextTask } from "../src/utils/next-task";
import { element } from "./page-dom";
import type { Picture, Pictures } from "./page-pictures";
import { rowElement } from "./page-rows";

/** A set of up to this many is drawn whole, and all its pictures are made unasked. */
const ORDINARY_ROWS = 200;
const ROWS_IN_SLICE = 25;

export type Table = {
  /** Adds the rows that are still to come, at once. */
  finish(): void;
  /** The pictures of the rows added so far. */
  pictures: Picture[];
  remove(): void;
};

/** Fills `table`. A large set arrives in slices, which get their pictures near the screen. */
export const fillTable = (
  table: HTMLTableElement,
  rows: CheckRow<BlobFile>[],
  { pictureOf }: Pictures,
): Table => {
  const [alone, ordinary] = [rows.length === 1, rows.length <= ORDINARY_ROWS];
  const slices = new Map<Element, Picture[]>();
  const pictures: Picture[] = [];
  let added = 0;

  const nearScreen = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries)
        if (isIntersecting) slices.get(target)?.forEach(({ make }) => void make());
    },
    { rootMargin: "50%" },
  );

  const addSlice = (): void => {
    const views = rows
      .slice(added, (added += ROWS_IN_SLICE))
      .map((row) => describeRow(row, englishText));
    const found = views.map((view) => pictureOf(view, alone));
    const slice = element(
      "tbody",
      {},
      ...views.map((view, at) => rowElement(view, alone, found[at]?.frame)),
    );
    const own = found.flatMap((picture) => picture ?? []);
    slices.set(slice, own);
    pictures.push(...own);
    table.append(slice);
    if (ordinary) own.forEach(({ make }) => void make({ standBy: true }));
    else nearScreen.observe(slice);
  };

  const addSlices = async (): Promise<void> => {
    while (added < rows.length) {
      addSlice();
      if (!ordinary) await nextTask();
    }
  };

  table.hidden = rows.length === 0;
  table.classList.toggle("alone", alone);
  table.classList.toggle("large", !ordinary);
  void addSlices();

  return {
    pictures,
    finish: () => {
      while (added < rows.length) addSlice();
    },
    remove: () => {
      added = rows.length;
      nearScreen.disconnect();
      slices.forEach((_pictures, slice) => slice.remove());
    },
  };
};
