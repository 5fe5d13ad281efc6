import { z } from "zod";

import { outcomeSchema, shotSchema, timeAndPlaceSchema } from "./facts";

/** What a capture's file name alone tells. */
const namedSchema = z.object({
  ...shotSchema.pick({ fileName: true, kind: true }).shape,
  createdAt: timeAndPlaceSchema.shape.createdAt,
});

/** What is known from the press on. */
export const captureFactsSchema = z.object({
  ...shotSchema.shape,
  ...timeAndPlaceSchema.shape,
  device: z.string().min(1),
});

const finishedSchema = captureFactsSchema.extend({
  ...outcomeSchema.omit({ stampLines: true }).shape,
  sha256: z.string(),
  sizeBytes: z.int(),
  /** Both are absent when it is not signed. */
  sequence: z.int().optional(),
  keyFingerprint: z.string().optional(),
  texts: z.array(z.string()).optional(),
  cutShort: z.literal(true).optional(),
  /** It came from a checked set, and not from this camera. */
  added: z.literal(true).optional(),
  /** It has been handed to a share sheet. Only the index knows this. */
  exported: z.literal(true).optional(),
});

/** How many launches have tried to finish it. */
const attempts = z.int().optional();

const failure = z.enum(["camera", "no-space", "processing", "interrupted", "manifest-lost"]);
const failed = { status: z.literal("failed"), failure, attempts };

export const readyCaptureSchema = finishedSchema.extend({ status: z.literal("ready") });

/** One entry of the capture index. It holds names, never paths: the folder can move. */
export const captureSchema = z.union([
  readyCaptureSchema,
  finishedSchema.extend({ status: z.literal("missing") }),
  captureFactsSchema.extend({ status: z.literal("processing"), attempts }),
  captureFactsSchema.extend(failed),
  namedSchema.extend(failed),
]);

export type Capture = z.infer<typeof captureSchema>;
export type CaptureName = z.infer<typeof namedSchema>;
export type CaptureFacts = z.infer<typeof captureFactsSchema>;
export type ReadyCapture = Extract<Capture, { status: "ready" }>;
export type ProcessingCapture = Extract<Capture, { status: "processing" }>;
export type FailedCapture = Extract<Capture, { status: "failed" }>;
export type CaptureFailure = FailedCapture["failure"];

/** False for a failed capture of which only files are left, with no facts in them. */
export const hasFacts = <Entry extends CaptureName>(entry: Entry): entry is Entry & CaptureFacts =>
  "captureId" in entry;

export const isReady = (capture: Capture | undefined): capture is ReadyCapture =>
  capture?.status === "ready";
