import { formatSize } from "./format-size";
import { listRows } from "./list-rows";

test("each day starts a row of its own, and every row starts where the last ended", () => {
  const days = [
    { date: "2026-03-02", captures: ["a", "b", "c", "d"] },
    { date: "2026-03-01", captures: ["e"] },
  ];
  const rows = listRows(days, { columns: 3, heading: 48, tiles: 160 });
  expect(rows.map(({ kind, captures, offset }) => [kind, captures.join(""), offset])).toEqual([
    ["heading", "abcd", 0],
    ["tiles", "abc", 48],
    ["tiles", "d", 208],
    ["heading", "e", 368],
    ["tiles", "e", 416],
  ]);
});

test.each([
  [0, "0 kB"],
  [1, "1 kB"],
  [999_001, "1.0 MB"],
  [25_340_000, "25.3 MB"],
  [999_999_999, "1.00 GB"],
])("%d bytes read as %s", (bytes, text) => expect(formatSize(bytes)).toBe(text));
