import type { ReadyCapture } from "../../validation";
import { formatTime } from "../place/time";

export type ReceiptWords = (
  key: "title" | "count" | "first" | "last" | "key" | "note",
  values?: Record<string, string | number>,
) => string;

/** Short text for an email, whose date then dates the captures. It holds no picture and no place. */
export const receiptText = (captures: ReadyCapture[], t: ReceiptWords): string => {
  const inOrder = [...captures].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const times = inOrder.map((capture) => formatTime(capture));
  const keys = new Set(inOrder.flatMap(({ keyFingerprint }) => keyFingerprint ?? []));
  return [
    t("title"),
    t("count", { number: inOrder.length }),
    t("first", { time: times[0] ?? "" }),
    t("last", { time: times.at(-1) ?? "" }),
    ...Array.from(keys, (key) => t("key", { key })),
    "",
    // On lines of their own, so that neither is long enough to be wrapped.
    ...inOrder.flatMap(({ fileName, sha256 }) => [fileName, sha256]),
    "",
    t("note"),
    "",
  ].join("\n");
};
