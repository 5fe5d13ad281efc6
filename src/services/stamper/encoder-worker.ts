import type { Bytes, Size } from "../../evidence";
import { drawFrame, opaqueContext, toJpeg } from "./browser-canvas";

import { expose, transfer } from "comlink";

export type Hold = { frame: VideoFrame | ImageBitmap; size: Size; crop: number };

export type Encode = {
  tiles: { x: number; y: number; pixels: ImageBitmap }[];
  quality: number;
  thumbnail: { width: number; quality: number };
};

export type Encoded = { jpeg: Bytes; thumbnail: Bytes };

const photos = new Map<number, OffscreenCanvasRenderingContext2D>();

/** The last canvas to be dropped. Using it again saves allocating and clearing 48 MB. */
let spare: OffscreenCanvasRenderingContext2D | undefined;

const hold = (id: number, { frame, size, crop }: Hold): void => {
  try {
    const photo =
      spare?.canvas.width === size.width && spare.canvas.height === size.height
        ? spare
        : opaqueContext(size);
    if (photo === spare) spare = undefined;
    drawFrame(photo, frame, size, crop);
    photos.set(id, photo);
  } finally {
    frame.close();
  }
};

const encode = async (id: number, { tiles, quality, thumbnail }: Encode): Promise<Encoded> => {
  const photo = photos.get(id);
  if (!photo) throw new Error("The frame is gone");
  const { canvas } = photo;
  for (const { pixels, x, y } of tiles) photo.drawImage(pixels, x, y);
  const small = opaqueContext({
    width: thumbnail.width,
    height: Math.ceil((thumbnail.width * canvas.height) / canvas.width),
  });
  small.drawImage(canvas, 0, 0, small.canvas.width, small.canvas.height);
  const [jpeg, preview] = await Promise.all([
    toJpeg(canvas, quality),
    toJpeg(small.canvas, thumbnail.quality),
  ]);
  for (const { pixels } of tiles) pixels.close();
  return transfer({ jpeg, thumbnail: preview }, [jpeg.buffer]);
};

const drop = (id: number): void => {
  // The collector does not see how large a canvas is, so its pixels are let go here.
  if (spare) spare.canvas.width = 0;
  spare = photos.get(id);
  photos.delete(id);
};

/** A frame is held first, and later encoded and dropped. */
const encoder = { hold, encode, drop };
export type Encoder = typeof encoder;

expose(encoder);
