import type { Size } from "../../evidence";

/** Centres `frame` on the canvas at the given size, enlarged by `crop`. */
export const drawFrame = (
  context: OffscreenCanvasRenderingContext2D,
  frame: CanvasImageSource,
  { width, height }: Size,
  crop: number,
): void => {
  const { canvas } = context;
  context.drawImage(
    frame,
    (canvas.width - width * crop) / 2,
    (canvas.height - height * crop) / 2,
    width * crop,
    height * crop,
  );
};

export const opaqueContext = ({ width, height }: Size): OffscreenCanvasRenderingContext2D => {
  const context = new OffscreenCanvas(width, height).getContext("2d", { alpha: false });
  if (!context) throw new Error(`No memory for ${width}x${height} pixels`);
  return context;
};

export const toJpeg = async (
  canvas: OffscreenCanvas,
  quality: number,
): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(await (await canvas.convertToBlob({ type: "image/jpeg", quality })).arrayBuffer());
