import { z } from "zod";

const instant = z.iso.datetime();

export const locationFixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  altitudeM: z.number().nullable(),
  accuracyM: z.number().nonnegative(),
  fixAt: instant,
});

export const altitudeDatumSchema = z.enum(["sea-level", "unknown"]);

/** What the device knew about time and place at one instant. */
export const timeAndPlaceSchema = z.object({
  createdAt: instant,
  tzOffsetMin: z.int().min(-1440).max(1440),
  location: locationFixSchema.nullable(),
  locationStatus: z.enum(["fresh", "stale", "none", "off"]),
  fixAgeMs: z.int().nonnegative().nullable(),
  mocked: z.boolean(),
  altitudeDatum: altitudeDatumSchema,
  speedMps: z.number().nullable(),
  address: z.string().nullable(),
  addressCached: z.boolean(),
  // Release 1.0.0 wrote neither.
  clockStatus: z.enum(["unchecked", "confirmed", "setBack", "differs"]).optional(),
  /** The device's clock minus the other time. */
  clockOffsetMs: z.int().nullable().optional(),
  /** Only for a video whose position grew worse than it was at the start. */
  worstAccuracyM: z.number().nonnegative().optional(),
});

/** Which capture this is, and how the camera was held. */
export const shotSchema = z.object({
  captureId: z.string(),
  fileName: z.string(),
  kind: z.enum(["photo", "video"]),
  lens: z.enum(["front", "back"]),
  zoom: z.number(),
  orientation: z.enum(["portrait", "landscapeLeft", "landscapeRight"]),
});

/** What is known only once the stamp is in the pixels. */
export const outcomeSchema = z.object({
  widthPx: z.int(),
  heightPx: z.int(),
  durationSec: z.number().nullable(),
  stampLines: z.array(z.string()),
});

/** One line of the log kept while a browser records: the clip so far, but for its length. */
export const clipProgressSchema = outcomeSchema
  .omit({ durationSec: true })
  .extend({ timeAndPlace: timeAndPlaceSchema });

/** A capture's place in its installation's series. */
export const numberingSchema = z.object({
  sequence: z.int().positive(),
  /** Base64 of the DER SubjectPublicKeyInfo of a P-256 key. */
  publicKey: z.base64().min(1),
});

/** Written inside the file before it is hashed, and again in its manifest. */
export const factsSchema = z.object({
  version: z.literal(1),
  algorithm: z.literal("SHA-256"),
  ...shotSchema.shape,
  ...timeAndPlaceSchema.shape,
  ...outcomeSchema.shape,
  device: z.string(),
  appVersion: z.string(),
  // Release 1.0.0 wrote none of the rest, and an unsigned capture has no numbering.
  ...numberingSchema.partial().shape,
  /** `ios`, `android` or `web`. */
  platform: z.string().optional(),
  /** A video whose recording was interrupted. It holds what could be kept. */
  cutShort: z.literal(true).optional(),
  /** The user's own texts on the frame. */
  texts: z.array(z.string()).optional(),
});

/** A manifest as this app writes it. */
export const manifestSchema = factsSchema.extend({
  hash: z.string().regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.int().nonnegative(),
  signature: z.string().optional(),
  notice: z.string(),
});

export type LocationFix = z.infer<typeof locationFixSchema>;
export type AltitudeDatum = z.infer<typeof altitudeDatumSchema>;
export type TimeAndPlace = z.infer<typeof timeAndPlaceSchema>;

export type Shot = z.infer<typeof shotSchema>;
export type CaptureKind = Shot["kind"];
export type Lens = Shot["lens"];
export type Orientation = Shot["orientation"];
/** A video's `timeAndPlace` covers the whole clip, and takes the place of the snapshot's. */
export type Outcome = z.infer<typeof outcomeSchema> & {
  timeAndPlace?: TimeAndPlace;
  cutShort?: true;
};
export type Numbering = z.infer<typeof numberingSchema>;
export type Facts = z.infer<typeof factsSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
