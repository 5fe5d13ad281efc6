import { z } from "zod";

import { momentSchema, shotSchema } from "./facts";
import { overlaySettingsSchema } from "./settings";

const stampWordsSchema = z.object({
  stale: z.string(),
  clockDiffers: z.string(),
  noFix: z.string(),
  locationOff: z.string(),
  simulated: z.string(),
  cached: z.string(),
  am: z.string(),
  pm: z.string(),
});

/** The overlay settings with the language resolved, so that a later change cannot reach them. */
export const stampStyleSchema = overlaySettingsSchema.extend({
  /** A date-fns pattern, or null for the ISO date. */
  datePattern: z.string().nullable(),
  words: stampWordsSchema,
});

const stampMomentSchema = momentSchema.extend({ clockDiffers: z.boolean() });

/** Everything frozen at the press. The stamp, the EXIF and the manifest come from this alone. */
export const snapshotSchema = z.object({
  shot: shotSchema,
  moment: stampMomentSchema,
  style: stampStyleSchema,
  device: z.object({ make: z.string(), model: z.string(), appVersion: z.string() }),
  photoQuality: z.number(),
});

export type StampWords = z.infer<typeof stampWordsSchema>;
export type StampStyle = z.infer<typeof stampStyleSchema>;
export type StampMoment = z.infer<typeof stampMomentSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Device = Snapshot["device"];
