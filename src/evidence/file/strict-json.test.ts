import fc from "fast-check";

import { parseStrictJson } from "./strict-json";

const isJson = (text) => {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
};

test("it reads what JSON.parse reads, and refuses the rest", () =>
  fc.assert(
    fc.property(
      fc.json({ maxDepth: 4, stringUnit: "binary" }),
      fc.nat(),
      fc.constantFrom("", " ", "\r\n", "\t", "\u00a0", "\u2028", ",", "//", "/**/", '"', "\\", "0"),
      (json, at, inserted) => {
        const cut = at % (json.length + 1);
        const text = json.slice(0, cut) + inserted + json.slice(cut);
        const read = parseStrictJson(text);
        fc.pre(!("repeatedKeys" in read));
        expect(read).toEqual(
          isJson(text) ? { value: JSON.parse(text) } : { brokenAtLine: expect.any(Number) },
        );
      },
    ),
    { seed: 14, numRuns: 2000 },
  ));

test.each([
  ['{"a":1,"b":{"a":2},"c":[{"a":3},{"a":4}]}', "value", expect.anything()],
  ['{"a":1,"b":{"c":2},"\\u0061":3,"a":4}', "repeatedKeys", ["a"]],
  ['{"a":[{"b":1,"b":2}]}', "repeatedKeys", ["b"]],
  ['{\r\n"a":1,\r\n"b":2\r\n"c":3}', "brokenAtLine", 4],
  ['{\n"a":1, // why\n"b":2}', "brokenAtLine", 2],
])("%j gives %s", (text, key, value) => expect(parseStrictJson(text)).toEqual({ [key]: value }));

test("a million open brackets are refused at their line", () =>
  expect(parseStrictJson(`{\n"a":${"[".repeat(1e6)}`)).toEqual({ brokenAtLine: 2 }));
