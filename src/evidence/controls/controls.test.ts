import { attitudeOf, isLevel, orientationOf } from "./attitude";
import { createVolumePresses } from "./volume-presses";
import { clampZoom, zoomFraction } from "./zoom";

test.each([
  [0.2, 10, 1],
  [9, 10, 5],
  [2.34, 10, 2.3],
  [5, 3.97, 3.9],
  [2, 1, 1],
  [NaN, 10, 1],
  [7, Infinity, 5],
])("a zoom of %d on a lens that reaches %d is %d", (wanted, lensMax, zoom) =>
  expect(clampZoom(wanted, lensMax)).toBe(zoom),
);

test.each([1, 1.1, 2.5, 5])(
  "expo-camera's own formulas turn our fraction back into %dx",
  (zoom) => {
    const [base, max] = [2, 123.75];
    expect((base * (max / base) ** zoomFraction(zoom, max / base, "power")) / base).toBeCloseTo(
      zoom,
      9,
    );
    expect(Math.max(1, zoomFraction(zoom, 8, "share") * 8)).toBeCloseTo(zoom, 9);
  },
);

test.each([
  [0, "portrait", 0, true],
  [1, "portrait", 1, true],
  [-1.1, "portrait", -1.1, false],
  [90.5, "landscapeLeft", 0.5, true],
  [-80, "landscapeRight", 10, false],
  [181, "portrait", 1, true],
])("turned %d° to the left, the device is %s", (degrees, orientation, roll, level) => {
  const angle = (degrees * Math.PI) / 180;
  const { turns, rollDeg } = attitudeOf({
    x: -9.8 * Math.sin(angle),
    y: -9.8 * Math.cos(angle),
    z: -2,
  });
  expect([orientationOf(turns), rollDeg, isLevel(rollDeg)]).toEqual([orientation, roll, level]);
});

test("a device lying flat has no attitude", () =>
  expect(attitudeOf({ x: 0.3, y: 0.2, z: -9.8 })).toBeNull());

describe("volume changes", () => {
  const [PARKED, UP, DOWN] = [7 / 15, 8 / 15, 6 / 15];
  const pressesIn = (events) => {
    const presses = createVolumePresses();
    presses.parkedAt(PARKED);
    return events
      .filter(([ms, level]) =>
        level === "turn" ? presses.rotated(ms) : presses.levelChanged(level, ms) === "press",
      )
      .map(([ms]) => ms);
  };

  test.each([
    [
      "either key",
      [
        [0, UP],
        [20, PARKED],
        [1000, DOWN],
        [1020, PARKED],
      ],
      [0, 1000],
    ],
    [
      "a press reported on the way down and up",
      [
        [0, UP],
        [20, PARKED],
        [140, UP],
        [160, PARKED],
      ],
      [0],
    ],
    [
      "a held key",
      [
        [0, UP],
        [500, UP],
        [550, UP],
        [900, UP],
        [1300, UP],
      ],
      [0],
    ],
    ["our own parking", [[0, PARKED]], []],
    ["headphones with a level of their own", [[0, 0.9]], []],
    [
      "299 ms after a rotation",
      [
        [0, "turn"],
        [299, UP],
        [420, UP],
      ],
      [],
    ],
    [
      "300 ms after a rotation",
      [
        [0, "turn"],
        [300, UP],
      ],
      [300],
    ],
  ])("%s", (_case, events, pressedAt) => expect(pressesIn(events)).toEqual(pressedAt));
});
