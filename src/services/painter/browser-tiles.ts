import { AlphaType, ColorType } from "@shopify/react-native-skia";

import { type Patch, rasterise, scaleRect } from "./patch";

export type Tile = { x: number; y: number; pixels: OffscreenCanvas };

const toCanvas = (patch: Patch, scale: number): OffscreenCanvas =>
  rasterise(patch, scale, (image) => {
    const [width, height] = [image.width(), image.height()];
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const rgba = image.readPixels(0, 0, info);
    if (!rgba) throw new Error("Skia gave no pixels");
    const canvas = new OffscreenCanvas(width, height);
    const data = new ImageData(new Uint8ClampedArray(rgba.buffer as ArrayBuffer), width, height);
    canvas.getContext("2d")?.putImageData(data, 0, 0);
    return canvas;
  });

/** Turns Skia's patches into canvases. A patch unchanged since the last call is not repainted. */
export const createTiler = (): ((patches: Patch[], scale?: number) => Tile[]) => {
  let kept = new Map<string, OffscreenCanvas>();
  return (patches, scale = 1) => {
    const before = kept;
    kept = new Map();
    return patches.map((patch) => {
      const key = `${scale} ${patch.key}`;
      const pixels = before.get(key) ?? toCanvas(patch, scale);
      kept.set(key, pixels);
      const { x, y } = scaleRect(patch.rect, scale);
      return { x, y, pixels };
    });
  };
};
