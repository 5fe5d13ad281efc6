import {
  ClipOp,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { Size } from "../../evidence";

const INTERSECT = ClipOp.Intersect;

/**
 * On phones a canvas holds its surface's pixels until it is garbage-collected, whatever was
 * disposed. So each kind of drawing keeps one surface, which is replaced only to grow.
 */
export const createKeptSurface = (): ((atLeast: Size) => SkSurface) => {
  let kept: SkSurface | null = null;
  return (atLeast) => {
    const width = Math.max(atLeast.width, kept?.width() ?? 0);
    const height = Math.max(atLeast.height, kept?.height() ?? 0);
    if (kept?.width() === width && kept.height() === height) return kept;
    kept?.dispose();
    kept = Skia.Surface.Make(width, height);
    if (!kept) throw new Error(`No memory for ${width}x${height} pixels`);
    return kept;
  };
};

/** Clears the surface's top left corner, draws there, and gives that corner as an image. */
export const drawOn = (
  surface: SkSurface,
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage => {
  "worklet";
  const corner = Skia.XYWHRect(0, 0, width, height);
  const canvas = surface.getCanvas();
  const saved = canvas.save();
  try {
    canvas.clipRect(corner, INTERSECT, false);
    canvas.clear(Skia.Color("transparent"));
    draw(canvas);
  } finally {
    canvas.restoreToCount(saved);
  }
  return surface.makeImageSnapshot(corner);
};
