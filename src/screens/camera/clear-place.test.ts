import fc from "fast-check";

import { SEED } from "../../../jest/fixtures";
import { overlaps } from "../../evidence";
import { anchorSchema } from "../../validation";
import { clearPlace } from "./clear-place";

const ROOM = { width: 360, height: 400 };
const MAP = { width: 132, height: 132 };

test("a box keeps its corner, and moves along its side to clear the stamp", () => {
  expect(clearPlace(MAP, "BL", ROOM, [])).toMatchObject({ x: 8, y: 260 });
  const stamp = { x: 10, y: 340, width: 200, height: 50 };
  expect(clearPlace(MAP, "BL", ROOM, [stamp])).toMatchObject({ x: 8, y: 204 });
});

test("wherever there is room, the box is inside it and covers nothing", () => {
  const rect = fc.record({
    x: fc.nat(360),
    y: fc.nat(400),
    width: fc.nat(300),
    height: fc.nat(200),
  });
  const free = fc.record({
    x: fc.integer({ min: 8, max: 220 }),
    y: fc.integer({ min: 8, max: 260 }),
  });
  fc.assert(
    fc.property(
      fc.array(rect),
      free,
      fc.constantFrom(...anchorSchema.options),
      (rects, { x, y }, anchor) => {
        const kept = { x: x - 4, y: y - 4, width: 140, height: 140 };
        const taken = rects.filter(
          (other) => other.width * other.height > 0 && !overlaps(other, kept),
        );
        const placed = clearPlace(MAP, anchor, ROOM, taken);
        expect(taken.filter((other) => overlaps(other, placed))).toEqual([]);
        expect([placed.x >= 8, placed.x <= 220, placed.y >= 8, placed.y <= 260]).not.toContain(
          false,
        );
      },
    ),
    SEED,
  );
});
