import { FilterMode, MipmapMode, type SkImage } from "@shopify/react-native-skia";

import {
  layoutStamp,
  type PictureItem,
  type PictureRole,
  readWhole,
  type Size,
  type TextItem,
} from "../../evidence";
import { logError, once, palette } from "../../utils";
import type { BrandImage, StampStyle, StampTimeAndPlace } from "../../validation";
import { brandFolder } from "../files/folders";
import { decodeImage, skRect, type StampLayer, withPaint } from "./stamp-layer";
import { loadTypesetter } from "./typesetter";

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

export const loadStampPainter = async (style: StampStyle): Promise<StampPainter> => {
  const allText = [
    ...Object.values(style.words),
    style.datePattern,
    ...style.texts.map(({ text }) => text),
  ].join("");
  const [typesetter, watermark, logo] = await Promise.all([
    loadTypesetter(allText),
    loadBrand(style.watermark),
    loadBrand(style.logo),
  ]);
  const ink = INKS[style.textColor];

  const textLayer = (item: TextItem): StampLayer => ({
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
    const { items, lines } = layoutStamp({ timeAndPlace, style }, frame, sizes, typesetter.measure);
    const layers = items.flatMap((item) => {
      if (item.kind === "text") return textLayer(item);
      const picture = pictures[item.role];
      return picture ? pictureLayer(item, picture) : [];
    });
    return { layers, lines };
  };
};
