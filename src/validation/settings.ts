import { z } from "zod";

import { anchorSchema, brandImageSchema, MAX_OVERLAY_TEXTS, overlayTextSchema } from "./overlays";

// prettier-ignore
export const LANGUAGES = ["en", "es", "fr", "de", "pt", "it", "pl", "ru", "ja", "zh", "hi", "ar"] as const;

/** One damaged text is dropped without taking the others with it. */
const overlayTextsSchema = z
  .array(overlayTextSchema.nullable().catch(null))
  .transform((texts) => texts.filter((text) => text !== null).slice(0, MAX_OVERLAY_TEXTS));

/** The settings that shape the stamp. A capture freezes them. */
export const overlaySettingsSchema = z.object({
  showTime: z.boolean(),
  showCoords: z.boolean(),
  showAddress: z.boolean(),
  showMap: z.boolean(),
  showSpeed: z.boolean(),
  timeAnchor: anchorSchema,
  coordsAnchor: anchorSchema,
  addressAnchor: anchorSchema,
  mapAnchor: anchorSchema,
  speedAnchor: anchorSchema,
  clock24h: z.boolean(),
  speedUnit: z.enum(["mph", "kmh"]),
  coordFormat: z.enum(["decimal", "dms"]),
  textSize: z.enum(["small", "medium", "large"]),
  textColor: z.enum(["white", "yellow", "amber", "green"]),
  texts: overlayTextsSchema,
  watermark: brandImageSchema.nullable(),
  logo: brandImageSchema.nullable(),
});

export const settingsSchema = overlaySettingsSchema.extend({
  dateFormat: z.enum(["iso", "local"]),
  flashMode: z.enum(["off", "auto", "on", "torch", "strobe"]),
  gridOn: z.boolean(),
  levelOn: z.boolean(),
  minimapCorner: anchorSchema.extract(["TL", "TR", "BL", "BR"]),
  minimapCollapsed: z.boolean(),
  audibleShutter: z.boolean(),
  volumeShutter: z.boolean(),
  autoSaveToPhotos: z.boolean(),
  zipIncludesPage: z.boolean(),
  videoRes: z.enum(["720p", "1080p", "4K"]),
  photoQuality: z.number().min(0.5).max(1),
  locale: z.enum(["device", ...LANGUAGES]),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];
export type FlashMode = Settings["flashMode"];
export type VideoRes = Settings["videoRes"];

const MPH_REGIONS = [
  "US",
  "GB",
  "PR",
  "GU",
  "VI",
  "AS",
  "MP",
  "LR",
  "BS",
  "BZ",
  "KY",
  "IM",
  "JE",
  "GG",
];

export const defaultSettings = (region: string | null): Settings => ({
  showTime: true,
  showCoords: true,
  showAddress: false,
  showMap: false,
  showSpeed: false,
  timeAnchor: "BL",
  coordsAnchor: "BL",
  addressAnchor: "BL",
  mapAnchor: "BR",
  speedAnchor: "BL",
  clock24h: true,
  dateFormat: "iso",
  speedUnit: MPH_REGIONS.includes(region ?? "") ? "mph" : "kmh",
  coordFormat: "decimal",
  textSize: "medium",
  textColor: "white",
  texts: [],
  watermark: null,
  logo: null,
  flashMode: "off",
  gridOn: false,
  levelOn: false,
  minimapCorner: "TR",
  minimapCollapsed: false,
  audibleShutter: false,
  volumeShutter: true,
  autoSaveToPhotos: false,
  zipIncludesPage: true,
  videoRes: "1080p",
  photoQuality: 0.9,
  locale: "device",
  onboarded: false,
});
