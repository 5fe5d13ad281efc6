import { groupByDay } from "./days";

test("a capture falls on its own local date, and a day appears once when zones interleave", () => {
  const captures = [
    { createdAt: "2026-03-02T03:00:00.000Z", tzOffsetMin: -480 },
    { createdAt: "2026-03-02T02:00:00.000Z", tzOffsetMin: 540 },
    { createdAt: "2026-03-02T01:00:00.000Z", tzOffsetMin: -480 },
    { createdAt: "2026-03-01T18:15:00.000Z", tzOffsetMin: 345 },
    { createdAt: "2026-03-01T18:14:59.999Z", tzOffsetMin: 345 },
    { createdAt: "2026-02-28T23:59:59.000Z" },
  ];
  expect(groupByDay(captures)).toEqual([
    { date: "2026-03-02", captures: [captures[1], captures[3]] },
    { date: "2026-03-01", captures: [captures[0], captures[2], captures[4]] },
    { date: "2026-02-28", captures: [captures[5]] },
  ]);
  expect(groupByDay([])).toEqual([]);
});
