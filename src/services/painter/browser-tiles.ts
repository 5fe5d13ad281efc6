import { AlphaType, ColorType } from "@shopify/react-native-skia";

import { rasterise, scaleRect, type StampLayer } from "./stamp-layer";

export type Tile = { x: number; y: number; pixels: OffscreenCanvas };

const toCanvas = (layer: StampLayer, scale: number): OffscreenCanvas =>
  rasterise(layer, scale, (image) => {
    const [width, height] = [image.width(), image.height()];
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const rgba = image.readPixels(0, 0, info);
    if (!rgba) throw new Error("Skia gave no pixels");
    const canvas = new OffscreenCanvas(width, height);
    const data = new ImageData(new Uint8ClampedArray(rgba.buffer as ArrayBuffer), width, height);
    canvas.getContext("2d")?.putImageData(data, 0, 0);
    return canvas;
  });

/** Turns Skia's layers into canvases. A layer unchanged since the last call is not repainted. */
export const createTiler = (): ((layers: StampLayer[], scale?: number) => Tile[]) => {
  let kept = new Map<string, OffscreenCanvas>();
  return (layers, scale = 1) => {
    const before = kept;
    kept = new Map();
    return layers.map((layer) => {
      const key = `${scale} ${layer.key}`;
      const pixels = before.get(key) ?? toCanvas(layer, scale);
      kept.set(key, pixels);
      const { x, y } = scaleRect(layer.rect, scale);
      return { x, y, pixels };
    });
  };
};
