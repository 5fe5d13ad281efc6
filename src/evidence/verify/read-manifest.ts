import { z } from "zod";

import { parseStrictJson } from "../file/strict-json";
import { decodeStrictly, decodeText, encodingOf } from "../file/text";
import type { Bytes } from "../ports";

export const MAX_MANIFEST_BYTES = 1024 * 1024;

/** Without these nothing can be checked. Whether the other lines are right is for the verdict. */
const claimsSchema = z.object({
  version: z.literal(1),
  algorithm: z.literal("SHA-256"),
  hash: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
});

/** What every manifest has. It is all that can be asked of one whose file holds no facts. */
const completeSchema = claimsSchema.extend({
  captureId: z.string(),
  fileName: z.string(),
  sizeBytes: z.number(),
  createdAt: z.string(),
  location: z.looseObject({}).nullable(),
  address: z.string().nullable(),
  device: z.string(),
  appVersion: z.string(),
});

export type Claims = z.infer<typeof claimsSchema> & Record<string, unknown>;

export type Unreadable =
  | { reason: "manifestEmpty" | "manifestTooLarge" | "notManifest" }
  | { reason: "manifestDamaged"; number: number }
  | { reason: "badEncoding"; encoding: string }
  | { reason: "unknownVersion" | "unknownAlgorithm"; found: unknown }
  | { reason: "lineRepeated" | "linesMissing" | "linesInvalid"; keys: string[] };

export type ManifestReading = { claims: Claims } | Unreadable;

const faultIn = (given: Record<string, unknown>, schema: z.ZodType): Unreadable | undefined => {
  const keys = schema.safeParse(given).error?.issues.map(({ path }) => String(path[0])) ?? [];
  const missing = keys.filter((key) => !(key in given));
  if (keys.includes("version") && "version" in given)
    return { reason: "unknownVersion", found: given.version };
  if (keys.includes("algorithm") && "algorithm" in given)
    return { reason: "unknownAlgorithm", found: given.algorithm };
  if (missing.length > 0) return { reason: "linesMissing", keys: missing };
  return keys.length > 0 ? { reason: "linesInvalid", keys } : undefined;
};

export const incompleteness = (claims: Claims): Unreadable | undefined =>
  faultIn(claims, completeSchema);

/** Pass at most `MAX_MANIFEST_BYTES + 1` bytes; more are not needed to refuse it. */
export const readManifest = (bytes: Bytes): ManifestReading => {
  if (bytes.length === 0) return { reason: "manifestEmpty" };
  if (bytes.length > MAX_MANIFEST_BYTES) return { reason: "manifestTooLarge" };
  if (!looksLikeJsonObject(bytes)) return { reason: "notManifest" };
  let text: string;
  try {
    text = decodeStrictly(bytes);
  } catch {
    return { reason: "badEncoding", encoding: encodingOf(bytes).toUpperCase() };
  }
  const json = parseStrictJson(text);
  if ("brokenAtLine" in json) return { reason: "manifestDamaged", number: json.brokenAtLine };
  if ("repeatedKeys" in json) return { reason: "lineRepeated", keys: json.repeatedKeys };

  const given = json.value as Record<string, unknown>;
  // Not a copy, which would leave out a line named `__proto__`.
  return (
    faultIn(given, claimsSchema) ?? { claims: Object.assign(given, claimsSchema.parse(given)) }
  );
};

export const looksLikeJsonObject = (bytes: Bytes): boolean => /^\s*\{/.test(decodeText(bytes));
