import { z } from "zod";

import { numberingSchema, shotSchema, timeAndPlaceSchema } from "./facts";
import { overlaySettingsSchema } from "./settings";

export const CLOCK_MARKS = {
  clockAhead: "clock {{amount}} ahead of GPS",
  clockBehind: "clock {{amount}} behind GPS",
  clockSetBack: "clock set back {{amount}}",
};

const stampWordsSchema = z.object({
  stale: z.string(),
  clockDiffers: z.string(),
  // Snapshots from release 1.0.0 lack these three.
  clockAhead: z.string().default(CLOCK_MARKS.clockAhead),
  clockBehind: z.string().default(CLOCK_MARKS.clockBehind),
  clockSetBack: z.string().default(CLOCK_MARKS.clockSetBack),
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

const stampTimeAndPlaceSchema = timeAndPlaceSchema.extend({ clockDiffers: z.boolean() });

/** Everything frozen at the press. The stamp, the EXIF and the manifest come from this alone. */
const snapshotSchema = z.object({
  shot: shotSchema,
  timeAndPlace: stampTimeAndPlaceSchema,
  style: stampStyleSchema,
  device: z.object({
    make: z.string(),
    model: z.string(),
    appVersion: z.string(),
    platform: z.string().optional(),
  }),
  photoQuality: z.number(),
  /** Asked for at the press, and added once it is stored. Absent when there was no key. */
  numbering: numberingSchema.optional(),
});

/** In a `.snapshot` file, the time and place are under the key `moment`. */
export const storedSnapshotSchema = snapshotSchema
  .omit({ timeAndPlace: true })
  .extend({ moment: snapshotSchema.shape.timeAndPlace })
  .transform(({ moment, ...rest }): Snapshot => ({ ...rest, timeAndPlace: moment }));

export const toStoredSnapshot = ({
  timeAndPlace,
  ...rest
}: Snapshot): z.input<typeof storedSnapshotSchema> => ({ ...rest, moment: timeAndPlace });

export type StampWords = z.infer<typeof stampWordsSchema>;
export type StampStyle = z.infer<typeof stampStyleSchema>;
export type StampTimeAndPlace = z.infer<typeof stampTimeAndPlaceSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Device = Snapshot["device"];
