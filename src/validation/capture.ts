import { z } from "zod";

import { momentSchema, shotSchema } from "./facts";

/** One entry of the capture index. It holds names, never paths: the folder can move. */
export const captureSchema = z.object({
  ...shotSchema.shape,
  ...momentSchema.shape,
  device: z.string(),
  status: z.enum(["processing", "ready", "failed", "missing"]),
  widthPx: z.int().optional(),
  heightPx: z.int().optional(),
  durationSec: z.number().nullable().optional(),
  sha256: z.string().optional(),
  sizeBytes: z.int().optional(),
  failure: z.enum(["camera", "no-space", "processing", "interrupted", "manifest-lost"]).optional(),
  /** How many launches have tried to finish it. */
  attempts: z.int().optional(),
});

export type Capture = z.infer<typeof captureSchema>;
export type CaptureFailure = NonNullable<Capture["failure"]>;
