import type { Facts } from "../../validation";
import type { Embedded } from "../file/embedded-facts";
import type { Claims, ManifestReading, Unreadable } from "./read-manifest";

export const VERDICTS = ["match", "mismatch", "unreadable"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** All that a verdict needs to know about a file. */
export type ExaminedFile = Embedded & { name: string; size: number; sha256: string };

type HashReason = "fileEmpty" | "otherCapture" | "stripped" | "bytesDiffer";

export type Finding =
  | { verdict: "match"; facts: Facts | undefined; originalName: string | undefined; hash: string }
  | { verdict: "mismatch"; reason: "fieldsDiffer"; fields: string[]; facts: Facts | undefined }
  | { verdict: "mismatch"; reason: HashReason; expected: string; actual: string; describes: string }
  | ({ verdict: "unreadable" } & Unreadable);

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3}0*)?(Z|[+-]\d\d:\d\d)$/;

/** Tools that re-save JSON respell instants and recompose accents. Neither changes a fact. */
const meaning = (value: unknown): unknown => {
  if (typeof value !== "string") return value;
  const instant = INSTANT.test(value) ? Date.parse(value) : NaN;
  return Number.isNaN(instant) ? value.normalize() : new Date(instant).toISOString();
};

/** Deep equality in which the order of keys does not count. */
const same = (truth: unknown, claim: unknown): boolean => {
  if (!isObject(truth) || !isObject(claim)) return meaning(truth) === meaning(claim);
  const keys = Object.keys(truth);
  return (
    Array.isArray(truth) === Array.isArray(claim) &&
    keys.length === Object.keys(claim).length &&
    keys.every((key) => same(truth[key], claim[key]))
  );
};

const whyBytesDiffer = ({ size, facts, stripped }: ExaminedFile, claims: Claims): HashReason => {
  if (size === 0) return "fileEmpty";
  // Another capture differs in both. One damaged byte can only change one of them.
  if (facts && facts.captureId !== claims.captureId && facts.fileName !== claims.fileName)
    return "otherCapture";
  return stripped ? "stripped" : "bytesDiffer";
};

export const unreadable = (reading: Unreadable): Finding => ({ verdict: "unreadable", ...reading });

/** The one implementation behind the app, the verifier page and the stand-in server. */
export const judge = (file: ExaminedFile, manifest: ManifestReading): Finding => {
  if (!("claims" in manifest)) return unreadable(manifest);
  const { claims } = manifest;
  const { facts, sha256 } = file;
  if (sha256 !== claims.hash) {
    const reason = whyBytesDiffer(file, claims);
    return {
      verdict: "mismatch",
      reason,
      expected: claims.hash,
      actual: sha256,
      describes: claims.fileName,
    };
  }
  const fields = Object.entries({ sizeBytes: file.size, ...facts })
    .filter(([field, truth]) => field in claims && !same(truth, claims[field]))
    .map(([field]) => field);
  if (fields.length > 0) return { verdict: "mismatch", reason: "fieldsDiffer", fields, facts };
  return {
    verdict: "match",
    facts,
    hash: sha256,
    originalName: file.name === claims.fileName ? undefined : claims.fileName,
  };
};
