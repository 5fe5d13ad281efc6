import type { ExaminedFile } from "./verdict";

const HASH_LENGTH = 64;

export type ListEntry = { hash: string; name?: string };

/** `SHA256SUMS`, or a receipt. */
export type HashList = { kind: "sums" | "receipt"; entries: ListEntry[] };

/** Mail programs wrap and quote lines, also in the middle of a hash, so the layout is not relied on. */
export const readHashList = (text: string): ListEntry[] => {
  const words = text.replace(/=\r?\n/g, "").split(/[^\w.-]+/);
  const hashes: string[] = [];
  let pieces: string[] = [];
  for (const word of words) {
    pieces = /^[0-9a-f]+$/i.test(word) ? [...pieces, word] : [];
    while (pieces.join("").length > HASH_LENGTH) pieces.shift();
    if (pieces.join("").length === HASH_LENGTH)
      hashes.push(pieces.splice(0).join("").toLowerCase());
  }
  const names = words.filter((word) => /\.(jpg|mp4)$/i.test(word));
  return hashes.map((hash, at) => ({
    hash,
    name: names.length === hashes.length ? names[at] : undefined,
  }));
};

export type ListComparison = { kind: HashList["kind"]; lacking: string[]; extra: string[] };

/** Lists of one kind are taken together, since a set may be several ZIPs or several days. */
export const compareLists = (lists: HashList[], files: ExaminedFile[]): ListComparison[] => {
  const present = new Set(files.map(({ sha256 }) => sha256));
  return Array.from(new Set(lists.map(({ kind }) => kind)), (kind) => {
    const entries = lists.flatMap((list) => (list.kind === kind ? list.entries : []));
    const listed = new Map(entries.map(({ hash, name }) => [hash, name ?? hash]));
    return {
      kind,
      lacking: Array.from(listed).flatMap(([hash, name]) => (present.has(hash) ? [] : name)),
      extra: files.flatMap(({ sha256, name }) => (listed.has(sha256) ? [] : name)),
    };
  });
};
