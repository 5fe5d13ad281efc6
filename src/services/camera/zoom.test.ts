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
