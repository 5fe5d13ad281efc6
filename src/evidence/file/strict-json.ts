import { parse, type ValueNode } from "@humanwhocodes/momoa";

/** Far deeper than any manifest, and shallow enough for any recursion over the value. */
const MAX_DEPTH = 32;

export type StrictJson = { value: unknown } | { repeatedKeys: string[] } | { brokenAtLine: number };

const repeatedKeysIn = (node: ValueNode, depth: number): string[] => {
  if (depth > MAX_DEPTH) throw Object.assign(new RangeError("Too deep"), node.loc.start);
  if (node.type === "Array")
    return node.elements.flatMap(({ value }) => repeatedKeysIn(value, depth + 1));
  if (node.type !== "Object") return [];
  const seen = new Set<string>();
  return node.members.flatMap(({ name, value }) => {
    const key = name.type === "String" ? name.value : name.name;
    const repeated = seen.has(key) ? [key] : [];
    seen.add(key);
    return [...repeated, ...repeatedKeysIn(value, depth + 1)];
  });
};

/** `JSON.parse` keeps the last of a repeated key, where a person reads the first. */
export const parseStrictJson = (text: string): StrictJson => {
  try {
    const repeatedKeys = Array.from(new Set(repeatedKeysIn(parse(text).body, 0)));
    return repeatedKeys.length > 0 ? { repeatedKeys } : { value: JSON.parse(text) };
  } catch (error) {
    return { brokenAtLine: (error as { line?: number }).line ?? 1 };
  }
};
