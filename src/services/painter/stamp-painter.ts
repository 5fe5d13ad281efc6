import { FilterMode, MipmapMode, type SkImage } from "@shopify/react-native-skia";

import {
  layoutStamp,
  type PictureItem,
  type PictureRole,
  readWhole,
  type Size,
  type TextItem,
} from "../../evidence";
import { en } from "../../locales/en";
import { logError, once, palette } from "../../utils";
import type { BrandImage, StampStyle, StampTimeAndPlace } from "../../validation";
import { brandFolder } from "../files/folders";
import { decodeImage, skRect, type StampLayer, withPaint } from "./stamp-layer";
import { reportStampOmissions } from "./stamp-omissions";
import { type FontWait, loadTypesetter, type Typesetter } from "./typesetter";

const INKS = {
  white: palette.white,
  yellow: palette.caution,
  amber: palette.amber,
  green: palette.phosphor,
};

export type StampPicture = { key: string; image: SkImage };

export type PaintedStamp = { layers: StampLayer[]; lines: string[] };

/** Lays out and paints a stamp. It is synchronous, so a video can call it between frames. */
export type StampPainter = (
  timeAndPlace: StampTimeAndPlace,
  frame: Size,
  map?: StampPicture,
) => PaintedStamp;

const brandLoaders = new Map<
  BrandImage["role"],
  { fileName: string; load: () => Promise<StampPicture> }
>();

/** The latest image of each role stays decoded. One that cannot be read is left off the stamp. */
const loadBrand = async (brand: BrandImage | null): Promise<StampPicture | undefined> => {
  if (!brand) return undefined;
  const { role, fileName } = brand;
  if (brandLoaders.get(role)?.fileName !== fileName) {
    const load = once(async () => {
      const bytes = await readWhole(brandFolder, fileName);
      const image = bytes && decodeImage(bytes);
      if (!image) throw new Error(`The ${role} could not be read`);
      return { key: fileName, image };
    });
    brandLoaders.set(role, { fileName, load });
  }
  return (
    (await brandLoaders.get(role)?.load().catch(logError("loading a watermark or logo"))) ??
    undefined
  );
};

const sizeOf = (picture: StampPicture | undefined): Size | undefined =>
  picture && { width: picture.image.width(), height: picture.image.height() };

const pictureLayer = (item: PictureItem, { key, image }: StampPicture): StampLayer => ({
  key: JSON.stringify([key, item]),
  rect: item.rect,
  paint: (canvas) =>
    withPaint(palette.black, item.opacity, (paint) => {
      const whole = skRect({ x: 0, y: 0, width: image.width(), height: image.height() });
      canvas.drawImageRectOptions(
        image,
        whole,
        skRect(item.rect),
        FilterMode.Linear,
        MipmapMode.Linear,
        paint,
      );
    }),
});

/** An ellipsis stands for what is left out, so that the numbers around it do not run together. */
const drawableText = (text: string, typesetter: Typesetter): string => {
  const lacking = typesetter.lacking(text);
  if (lacking.length === 0) return text;
  return Array.from(text, (character) => (lacking.includes(character) ? "…" : character))
    .join("")
    .replace(/…[…\p{Default_Ignorable_Code_Point}]*/gu, "…");
};

type Lettering = { typesetter: Typesetter; style: StampStyle; fontMissing: boolean };

/** A typesetter, and the style reduced to what it can draw. */
const loadLettering = async (style: StampStyle, wait: FontWait): Promise<Lettering> => {
  const allText = [
    ...Object.values(style.words),
    style.datePattern,
    ...style.texts.map(({ text, enabled }) => (enabled ? text : "")),
  ].join("");
  const { fontMissing, ...typesetter } = await loadTypesetter(allText, wait);
  const words = fontMissing ? en.stamp : style.words;
  const texts = style.texts.map((each) => ({ ...each, text: drawableText(each.text, typesetter) }));
  return { typesetter, style: { ...style, words, texts }, fontMissing };
};

export const loadStampPainter = async (style: StampStyle): Promise<StampPainter> => {
  const [first, watermark, logo] = await Promise.all([
    loadLettering(style, "limited"),
    loadBrand(style.watermark),
    loadBrand(style.logo),
  ]);
  reportStampOmissions([
    ...(first.fontMissing ? ["font" as const] : []),
    ...(style.watermark && !watermark ? ["watermark" as const] : []),
    ...(style.logo && !logo ? ["logo" as const] : []),
  ]);
  // The preview keeps its painter, so a font that is only slow is taken up when it arrives.
  let lettering = first;
  if (first.fontMissing)
    loadLettering(style, "unlimited").then(
      (late) => (lettering = late),
      logError("loading a font"),
    );
  const ink = INKS[style.textColor];

  const textLayer = (item: TextItem, typesetter: Typesetter): StampLayer => ({
    key: JSON.stringify([ink, item]),
    rect: item.rect,
    paint: (canvas) => {
      // An opaque plate reads the same on any scene, and is filled far faster than it is blended.
      withPaint(palette.black, 1, (paint) => {
        paint.setAntiAlias(false);
        canvas.drawRect(skRect(item.rect), paint);
      });
      typesetter.draw(canvas, item, ink);
    },
  });

  return (timeAndPlace, frame, map) => {
    const pictures: Record<PictureRole, StampPicture | undefined> = { watermark, logo, map };
    const sizes = { watermark: sizeOf(watermark), logo: sizeOf(logo), map: sizeOf(map) };
    const { typesetter, style: drawable } = lettering;
    const { items, lines } = layoutStamp(
      { timeAndPlace, style: drawable },
      frame,
      sizes,
      typesetter.measure,
    );
    const layers = items.flatMap((item) => {
      if (item.kind === "text") return textLayer(item, typesetter);
      const picture = pictures[item.role];
      return picture ? pictureLayer(item, picture) : [];
    });
    return { layers, lines };
  };
};
