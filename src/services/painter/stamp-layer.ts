import {
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from "@shopify/react-native-skia";

import type { Bytes, Rect, Size } from "../../evidence";
import { createKeptSurface, drawOn } from "./kept-surface";

/** One rectangle of a stamp. Layers with the same key have the same pixels. */
export type StampLayer = { key: string; rect: Rect; paint(canvas: SkCanvas): void };

export const skRect = ({ x, y, width, height }: Rect): ReturnType<typeof Skia.XYWHRect> =>
  Skia.XYWHRect(x, y, width, height);

/** Lends a paint of one colour for the length of `draw`. */
export const withPaint = (
  colour: string,
  opacity: number,
  draw: (paint: SkPaint) => void,
): void => {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  paint.setAlphaf(opacity);
  draw(paint);
  paint.dispose();
};

export const decodeImage = (bytes: Bytes): SkImage | null => {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
};

/** Where a layer lands at `scale`. Edges are rounded, not sizes, so that neighbours still touch. */
export const scaleRect = ({ x, y, width, height }: Rect, scale: number): Rect => {
  const [left, top] = [Math.round(x * scale), Math.round(y * scale)];
  return {
    x: left,
    y: top,
    width: Math.max(1, Math.round((x + width) * scale) - left),
    height: Math.max(1, Math.round((y + height) * scale) - top),
  };
};

const layerSurface = createKeptSurface();

/** Paints one layer alone, and lends its pixels to `read`. */
export const rasterise = <T>(layer: StampLayer, scale: number, read: (image: SkImage) => T): T => {
  const { rect } = layer;
  const size = scaleRect(rect, scale);
  const image = drawOn(layerSurface(size), size, (canvas) => {
    canvas.scale(size.width / rect.width, size.height / rect.height);
    canvas.translate(-rect.x, -rect.y);
    layer.paint(canvas);
  });
  try {
    return read(image);
  } finally {
    image.dispose();
  }
};

/** Records layers for drawing elsewhere: on the screen, or on another thread. */
export const recordLayers = (layers: StampLayer[], frame: Size): SkPicture => {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(skRect({ x: 0, y: 0, ...frame }));
  for (const layer of layers) layer.paint(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
};
