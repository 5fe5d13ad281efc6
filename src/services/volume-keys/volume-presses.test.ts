import { createVolumePresses } from "./volume-presses";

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
