import fc from "fast-check";

import cases from "../../../jest/capture-cases.json";
import { aStyle, SEED } from "../../../jest/fixtures";
import { coordinatesIn, expectSamePlace } from "../../../jest/judges";
import { formatAccuracy, formatCoordinates } from "./coordinates";
import { formatSpeed } from "./speed";
import { formatAge, formatTime, formatTimeSpan } from "./time";

test.each(cases.coordinates)("coordinates: $why", (row) => {
  expect(formatCoordinates(row, "decimal")).toBe(row.decimal);
  expect(formatCoordinates(row, "dms")).toBe(row.dms);
});

test("both formats read back to within 0.000002° anywhere, and never show 60 or -0", () => {
  // Whole seconds less a hair are where carrying goes wrong.
  const angle = (max) =>
    fc.oneof(
      fc.double({ min: -max, max, noNaN: true }),
      fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((units) => units / 1e7),
      fc.integer({ min: 1, max: max * 60 }).map((minutes) => minutes / 60 - 1e-9),
    );
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lon) => {
      const [decimal, dms] = ["decimal", "dms"].map((format) =>
        formatCoordinates({ lat, lon }, format),
      );
      expect(decimal).not.toContain("-0.000000");
      expect(dms).toMatch(
        /^\d{1,2}°[0-5]\d'[0-5]\d\.\d\d"[NS] \d{1,3}°[0-5]\d'[0-5]\d\.\d\d"[EW]$/,
      );
      for (const text of [decimal, dms]) expectSamePlace(coordinatesIn(text), { lat, lon });
    }),
    { ...SEED, numRuns: 2000 },
  );
});

test.each([
  [0, "±0 m"],
  [4.01, "±5 m"],
  [5, "±5 m"],
])("an accuracy of %d m is rounded up", (metres, text) => {
  expect(formatAccuracy(metres)).toBe(text);
});

test.each(cases.times)("time: $why", (row) =>
  expect(formatTime(row)).toBe(row.stamp.replace(/ (?=[+-])/, " UTC")),
);

test.each([
  ["2027-01-05T18:15:09Z", { clock24h: false }, "2027-01-06 12:00:09 AM UTC+05:45"],
  ["2027-01-06T06:15:09Z", { clock24h: false }, "2027-01-06 12:00:09 PM UTC+05:45"],
  [
    "2027-01-06T08:20:09Z",
    { clock24h: false, datePattern: "MM/dd/yyyy" },
    "01/06/2027 02:05:09 PM UTC+05:45",
  ],
  ["2027-01-05T20:20:09Z", { datePattern: "dd.MM.yyyy" }, "06.01.2027 02:05:09 UTC+05:45"],
])("%s keeps its seconds and offset with %j", (createdAt, style, text) => {
  expect(formatTime({ createdAt, tzOffsetMin: 345 }, aStyle(style))).toBe(text);
});

test.each([
  [118_001, "119 s"],
  [120_000, "2 min"],
  [120_001, "3 min"],
])("an age of %d ms is %s", (ms, text) => {
  expect(formatAge(ms)).toBe(text);
});

test.each([
  [17_400, "17 s"],
  [300_000, "5 min"],
  [7_199_000, "2 h"],
  [85_798_000, "24 h"],
  [259_200_000, "3 d"],
])("a clock that is out by %d ms is out by %s", (ms, text) =>
  expect(formatTimeSpan(ms)).toBe(text),
);

test.each(cases.speeds)("a speed of $speedMps m/s", ({ speedMps, kmh, mph }) => {
  expect([formatSpeed(speedMps, "kmh"), formatSpeed(speedMps, "mph")]).toEqual([kmh, mph]);
});
