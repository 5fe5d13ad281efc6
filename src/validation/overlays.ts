import { z } from "zod";

export const MAX_OVERLAY_TEXTS = 5;
export const MAX_OVERLAY_TEXT_LENGTH = 120;
export const BRAND_OPACITY = { min: 0.1, max: 1 } as const;
export const BRAND_SCALE = { min: 0.05, max: 0.5 } as const;

export const anchorSchema = z.enum(["TL", "TC", "TR", "BL", "BC", "BR"]);

/** Counts code points, so that an emoji is one character and not two. */
export const characterCount = (text: string): number => Array.from(text).length;

export const overlayTextSchema = z.object({
  id: z.string(),
  text: z.string().refine((text) => characterCount(text) <= MAX_OVERLAY_TEXT_LENGTH),
  anchor: anchorSchema,
  enabled: z.boolean(),
});

export const brandImageSchema = z.object({
  role: z.enum(["watermark", "logo"]),
  /** The name of the copy in the app's brand folder. */
  fileName: z.string(),
  mime: z.enum(["image/jpeg", "image/png", "image/gif"]),
  opacity: z.number().min(BRAND_OPACITY.min).max(BRAND_OPACITY.max),
  scale: z.number().min(BRAND_SCALE.min).max(BRAND_SCALE.max),
  anchor: anchorSchema,
});

export type Anchor = z.infer<typeof anchorSchema>;
export type OverlayText = z.infer<typeof overlayTextSchema>;
export type BrandImage = z.infer<typeof brandImageSchema>;
export type BrandRole = BrandImage["role"];
