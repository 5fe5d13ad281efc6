// The package's main file loads its parts in a way that Metro cannot follow.
import { visit } from "jsonc-parser/lib/esm/main.js";

/** Far deeper than any manifest, and shallow enough for any recursion over the value. */
const MAX_DEPTH = 32;

export type StrictJson = { value: unknown } | { repeatedKeys: string[] } | { brokenAtLine: number };

const stopAt = (lineFromZero: number): never => {
  throw Object.assign(new SyntaxError("Not JSON, or too deep"), { brokenAtLine: lineFromZero + 1 });
};

const repeatedKeysIn = (text: string): string[] => {
  const repeated = new Set<string>();
  /** The keys of each object and array that is still open. */
  const open: Set<string>[] = [];
  const begin = (_offset: number, _length: number, line: number): void => {
    if (open.push(new Set()) > MAX_DEPTH) stopAt(line);
  };
  const end = (): void => void open.pop();
  visit(
    text,
    {
      onObjectBegin: begin,
      onArrayBegin: begin,
      onObjectEnd: end,
      onArrayEnd: end,
      onObjectProperty: (key) => {
        const seen = open.at(-1);
        (seen?.has(key) ? repeated : seen)?.add(key);
      },
      onError: (_code, _offset, _length, line) => stopAt(line),
    },
    { disallowComments: true },
  );
  return Array.from(repeated);
};

/** `JSON.parse` keeps the last of a repeated key, where a person reads the first. */
export const parseStrictJson = (text: string): StrictJson => {
  try {
    const repeatedKeys = repeatedKeysIn(text);
    return repeatedKeys.length > 0 ? { repeatedKeys } : { value: JSON.parse(text) };
  } catch (error) {
    return { brokenAtLine: (error as { brokenAtLine?: number }).brokenAtLine ?? 1 };
  }
};
