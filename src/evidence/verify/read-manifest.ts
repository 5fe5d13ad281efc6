import { z } from "zod";

import { decodeText } from "../file/text";
import type { Bytes } from "../ports";

export const MAX_MANIFEST_BYTES = 1024 * 1024;

/** Only these eleven fields are required. Whether their values are true is the verdict's business. */
const claimsSchema = z.looseObject({
  version: z.literal(1),
  captureId: z.string().toLowerCase(),
  fileName: z.string(),
  algorithm: z.literal("SHA-256"),
  hash: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.number(),
  createdAt: z.string(),
  location: z.looseObject({}).nullable(),
  address: z.string().nullable(),
  device: z.string(),
  appVersion: z.string(),
});

export type Claims = z.infer<typeof claimsSchema>;

export type Unreadable =
  | { reason: "manifestEmpty" | "manifestTooLarge" | "notJson" }
  | { reason: "unknownVersion" | "unknownAlgorithm"; found: string }
  | { reason: "fieldsMissing" | "fieldsInvalid"; fields: string[] };

export type ManifestReading = { claims: Claims } | Unreadable;

const shown = (value: unknown): string =>
  typeof value === "object" && value !== null ? "…" : JSON.stringify(value).slice(0, 40);

const parseJson = (bytes: Bytes): unknown => {
  try {
    return JSON.parse(decodeText(bytes));
  } catch {
    return undefined;
  }
};

/** Pass at most `MAX_MANIFEST_BYTES + 1` bytes; more are not needed to refuse it. */
export const readManifest = (bytes: Bytes): ManifestReading => {
  if (bytes.length === 0) return { reason: "manifestEmpty" };
  if (bytes.length > MAX_MANIFEST_BYTES) return { reason: "manifestTooLarge" };
  const json = parseJson(bytes);
  if (json === undefined) return { reason: "notJson" };

  const { data: claims, error } = claimsSchema.safeParse(json);
  if (claims) return { claims };
  const given = z.looseObject({}).safeParse(json).data ?? {};
  const wrong = (field: string): boolean =>
    field in given && error.issues.some(({ path }) => path[0] === field);
  if (wrong("version")) return { reason: "unknownVersion", found: shown(given.version) };
  if (wrong("algorithm")) return { reason: "unknownAlgorithm", found: shown(given.algorithm) };
  const required = Object.keys(claimsSchema.shape);
  const fields = required.filter((field) => !(field in given));
  return fields.length > 0
    ? { reason: "fieldsMissing", fields }
    : { reason: "fieldsInvalid", fields: required.filter(wrong) };
};
