import { expose } from "comlink";

const QUALITY = 0.85;

/** A JPEG whose longer side is at most `side`. The full-size pixels are freed at once. */
const shrink = (whole: ImageBitmap, side: number): Promise<Blob> => {
  const scale = Math.min(1, side / Math.max(whole.width, whole.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(whole.width * scale),
    Math.ceil(whole.height * scale),
  );
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = "high";
  context.drawImage(whole, 0, 0, canvas.width, canvas.height);
  whole.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: QUALITY });
};

export type Shrinker = { shrink: typeof shrink };

expose({ shrink });
