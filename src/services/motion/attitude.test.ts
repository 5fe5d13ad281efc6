import { attitudeOf, isLevel, orientationOf } from "./attitude";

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
