import type { Anchor } from "../../validation";

export type Size = { width: number; height: number };
export type Rect = Size & { x: number; y: number };

export const overlaps = (a: Rect, b: Rect): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The largest size with the shape of `shape` that fits in `room`. */
export const fitInside = (shape: Size, room: Size): Size => {
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return {
    width: Math.max(1, Math.round(shape.width * scale)),
    height: Math.max(1, Math.round(shape.height * scale)),
  };
};

/** Puts a box at its anchor in `area`, then moves it inward until it is clear of `taken`. */
export const placeAtAnchor = (
  size: Size,
  anchor: Anchor,
  area: Rect,
  taken: Rect[],
  gap: number,
): Rect => {
  const top = anchor.startsWith("T");
  const share = anchor.endsWith("L") ? 0 : anchor.endsWith("C") ? 0.5 : 1;
  const rect = {
    width: size.width,
    height: size.height,
    x: area.x + Math.floor((area.width - size.width) * share),
    y: top ? area.y : area.y + area.height - size.height,
  };
  for (;;) {
    const obstacle = taken.find((other) => overlaps(rect, other));
    if (!obstacle) return rect;
    rect.y = top ? obstacle.y + obstacle.height + gap : obstacle.y - gap - rect.height;
  }
};
