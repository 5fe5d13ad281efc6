import {
  captureFactsSchema,
  type FailedCapture,
  type ProcessingCapture,
  type ReadyCapture,
  type Snapshot,
} from "../../validation";
import { entryFromName, entryFromSnapshot } from "./entries";
import { type FoundCapture, wasFinished } from "./inspect";
import { kindOf } from "./names";

/** A frame that kills the app each time it is decoded must not do so on every launch. */
const MAX_ATTEMPTS = 3;

export type RecoveryTrigger = "launch" | "retry";

export type RecoveryPlan =
  | { action: "leave" }
  /** Remove what an interrupted deletion or addition has left. */
  | { action: "discard" }
  /** Make its thumbnail if that is lost, and remove its work files. */
  | { action: "tidy" }
  /** Only its index entry was lost. */
  | { action: "reindex"; entry: ReadyCapture }
  /** It was complete on disk, but the user has not been told. */
  | { action: "markReady"; entry: ReadyCapture }
  | { action: "finish"; entry: ProcessingCapture; snapshot: Snapshot }
  | { action: "markFailed"; entry: FailedCapture };

/** What to do with one capture. The first rule that applies wins. */
export const planRecovery = (found: FoundCapture, trigger: RecoveryTrigger): RecoveryPlan => {
  const { fileName, indexed, hasMedia, hasRaw, hasManifestFile, stored, snapshot, facts } = found;
  const hasPixels = hasMedia || hasRaw;
  const hadManifest = hasMedia && hasManifestFile;
  const hasFailed = indexed?.status === "failed";
  const attempts = (indexed && "attempts" in indexed && indexed.attempts) || 0;
  // Burning in a clip takes minutes, so one that failed waits to be asked.
  const waitsForRetry = attempts >= MAX_ATTEMPTS || (hasFailed && kindOf(fileName) === "video");

  // A ready capture whose file is gone is for the gallery's cleanup to count.
  if (wasFinished(indexed)) return { action: hasMedia ? "tidy" : "leave" };
  if (stored) return { action: indexed ? "markReady" : "reindex", entry: stored };
  if (!indexed && !snapshot && !hasPixels) return { action: "discard" };
  // A file that once had its manifest is never hashed into a new one.
  if (snapshot && hasPixels && !hadManifest && (trigger === "retry" || !waitsForRetry)) {
    const entry = { ...entryFromSnapshot(snapshot), attempts: attempts + 1 };
    return { action: "finish", entry, snapshot };
  }
  if (hasFailed && trigger === "launch") return { action: "leave" };

  const known = snapshot
    ? entryFromSnapshot(snapshot)
    : (indexed ?? (facts ? captureFactsSchema.parse(facts) : entryFromName(fileName)));
  const failure = hadManifest || (hasMedia && !snapshot) ? "manifest-lost" : "interrupted";
  return { action: "markFailed", entry: { ...known, status: "failed", failure, attempts } };
};
