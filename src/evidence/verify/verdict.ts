import type { Facts } from "../../validation";
import type { Embedded } from "../file/embedded-facts";
import { MANIFEST_NOTICE } from "../file/manifest";
import { isSignedBy, type VerifyEcdsa } from "../series/signature";
import { type Caution, cautionsOf } from "./cautions";
import { differingLines, type LineDifference } from "./compare-lines";
import {
  type Claims,
  incompleteness,
  type ManifestReading,
  type Unreadable,
} from "./read-manifest";

export const VERDICTS = ["match", "mismatch", "unreadable"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** All that a verdict needs to know about a file. */
export type ExaminedFile = Embedded & { name: string; size: number; sha256: string };

type HashReason = "fileEmpty" | "otherCapture" | "stripped" | "fileChanged";

export type Finding =
  | { verdict: "match"; facts?: Facts; cautions: Caution[]; originalName?: string; hash: string }
  | { verdict: "mismatch"; reason: "linesDiffer"; lines: LineDifference[]; facts?: Facts }
  | {
      verdict: "mismatch";
      reason: HashReason;
      expected: string;
      actual: string;
      describes: unknown;
    }
  | {
      verdict: "mismatch";
      reason: "signatureWrong" | "signatureMissing" | "factsUnusable" | "stripped";
    }
  | ({ verdict: "unreadable" } & Unreadable);

const whyHashDiffers = ({ size, facts, stripped }: ExaminedFile, claims: Claims): HashReason => {
  if (size === 0) return "fileEmpty";
  // Another capture differs in both. One damaged byte can only change one of them.
  if (facts && facts.captureId !== claims.captureId && facts.fileName !== claims.fileName)
    return "otherCapture";
  return stripped ? "stripped" : "fileChanged";
};

export const unreadable = (reading: Unreadable): Finding => ({ verdict: "unreadable", ...reading });

const mismatch = (
  reason: "signatureWrong" | "signatureMissing" | "factsUnusable" | "stripped",
): Finding => ({
  verdict: "mismatch",
  reason,
});

/** What the manifest of this file should say. Of a file with no facts, only the size is known. */
export const expectedLines = (
  { facts, allFacts, size, sha256 }: ExaminedFile,
  claims: Claims,
): Record<string, unknown> => ({
  ...(allFacts ? { notice: MANIFEST_NOTICE, ...allFacts } : claims),
  hash: sha256,
  sizeBytes: size,
  signature: facts?.publicKey && claims.signature,
});

/** The one implementation behind the app, the verifier page and the stand-in server. */
export const judge = async (
  file: ExaminedFile,
  manifest: ManifestReading,
  verify: VerifyEcdsa,
): Promise<Finding> => {
  if (!("claims" in manifest)) return unreadable(manifest);
  const { claims } = manifest;
  const { facts, sha256 } = file;
  const { signature, hash: expected, fileName } = claims;
  if (sha256 !== expected) {
    const reason = whyHashDiffers(file, claims);
    return { verdict: "mismatch", reason, expected, actual: sha256, describes: fileName };
  }

  if (file.damaged) return mismatch("factsUnusable");
  if (facts?.publicKey) {
    if (typeof signature !== "string") return mismatch("signatureMissing");
    if (!(await isSignedBy(facts.publicKey, signature, sha256, verify)))
      return mismatch("signatureWrong");
  }
  if (!facts) {
    if (signature !== undefined) return mismatch("stripped");
    const fault = incompleteness(claims);
    if (fault) return unreadable(fault);
  }

  const lines = differingLines(expectedLines(file, claims), claims);
  if (lines.length > 0) return { verdict: "mismatch", reason: "linesDiffer", lines, facts };
  return {
    verdict: "match",
    facts,
    cautions: cautionsOf(facts, Boolean(facts?.publicKey)),
    hash: sha256,
    originalName: !facts || file.name === facts.fileName ? undefined : facts.fileName,
  };
};
