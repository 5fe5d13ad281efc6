import { z } from "zod";

import { altitudeDatumSchema, locationFixSchema } from "./facts";

/** The wall clock can be set and the monotonic one stops in sleep, so rules read both. */
export const clockSchema = z.object({
  wallMs: z.number(),
  monotonicMs: z.number(),
  /** Positive east of Greenwich. */
  tzOffsetMin: z.int(),
});

const heldFixSchema = z.object({
  location: locationFixSchema,
  altitudeDatum: altitudeDatumSchema,
  speedMps: z.number().nullable(),
  mocked: z.boolean(),
  arrival: clockSchema,
  /** It came as part of a live stream, so it is as old as its arrival whatever its date says. */
  live: z.boolean().optional(),
});

/** A time from another source, with the device's clocks when it arrived. */
const witnessSchema = z.object({ timeMs: z.number(), arrival: clockSchema });

/** What the device's clock can be checked against. */
const clockChecksSchema = z.object({
  lastFix: witnessSchema.optional(),
  lastLiveFix: witnessSchema.optional(),
  satellite: witnessSchema.optional(),
  latestSeenMs: z.number().optional(),
});

const knownAddressSchema = z.object({
  text: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** The device is offline, or the latest lookup failed. */
  unconfirmed: z.boolean(),
});

/** The live inputs from which a time and place are worked out. */
export const sensorStateSchema = z.object({
  locationOn: z.boolean(),
  held: heldFixSchema.nullable(),
  address: knownAddressSchema.nullable(),
  practice: z.boolean(),
  clockChecks: clockChecksSchema.optional(),
});

/** One line of the log kept while a phone records. The sensors are under the key `surroundings`. */
export const timelineEntrySchema = z
  .object({
    clock: clockSchema,
    surroundings: sensorStateSchema,
    /** How much video the camera had reported by then, if it had reported any. */
    recordedMs: z.number().nullable(),
  })
  .transform(({ surroundings, ...rest }) => ({ ...rest, sensors: surroundings }));

export type Clock = z.infer<typeof clockSchema>;
export type Witness = z.infer<typeof witnessSchema>;
export type ClockChecks = z.infer<typeof clockChecksSchema>;
export type HeldFix = z.infer<typeof heldFixSchema>;
export type KnownAddress = z.infer<typeof knownAddressSchema>;
export type SensorState = z.infer<typeof sensorStateSchema>;
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
