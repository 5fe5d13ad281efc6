import { placeAtAnchor, type Rect, type Size } from "../../evidence";
import type { Anchor } from "../../validation";

export const MARGIN = 8;
const GAP = 4;
/** A move sideways counts for more than one up or down, so that a box keeps to its side. */
const SIDEWAYS_COST = 3;

const sharedLength = (a: number, aLength: number, b: number, bLength: number): number =>
  Math.max(0, Math.min(a + aLength, b + bLength) - Math.max(a, b));

const coveredArea = (rect: Rect, taken: Rect[]): number =>
  taken.reduce(
    (sum, { x, y, width, height }) =>
      sum +
      sharedLength(rect.x, rect.width, x, width) * sharedLength(rect.y, rect.height, y, height),
    0,
  );

/** The place in `room` nearest to `anchor` that is clear of `taken`, or else covers least of it. */
export const clearPlace = (size: Size, anchor: Anchor, room: Size, taken: Rect[]): Rect => {
  const area = {
    x: MARGIN,
    y: MARGIN,
    width: room.width - 2 * MARGIN,
    height: room.height - 2 * MARGIN,
  };
  const wanted = placeAtAnchor(size, anchor, area, [], 0);

  const starts = (axis: "x" | "y", side: keyof Size): number[] => {
    const last = MARGIN + area[side] - size[side];
    const beside = taken.flatMap((rect) => [
      rect[axis] - GAP - size[side],
      rect[axis] + rect[side] + GAP,
    ]);
    return [wanted[axis], MARGIN, last, ...beside].filter(
      (start) => start >= MARGIN && start <= last,
    );
  };
  const rows = starts("y", "height");
  const [best] = starts("x", "width")
    .flatMap((x) => rows.map((y) => ({ ...size, x, y })))
    .map((rect) => ({
      rect,
      covered: coveredArea(rect, taken),
      moved: SIDEWAYS_COST * Math.abs(rect.x - wanted.x) + Math.abs(rect.y - wanted.y),
    }))
    .sort((a, b) => a.covered - b.covered || a.moved - b.moved);
  return best?.rect ?? wanted;
};
