import { expose, transfer } from "comlink";

import type { Bytes, Size } from "../../evidence";
import { fileHandle } from "../files/browser-paths";
import { drawFrame, opaqueContext, toJpeg } from "./browser-canvas";
import { THUMBNAIL } from "./thumbnail-size";

export type Hold = { frame: VideoFrame | ImageBitmap; size: Size; crop: number };

export type Encode = {
  tiles: { x: number; y: number; pixels: ImageBitmap }[];
  quality: number;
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

const thumbnailOf = (picture: OffscreenCanvas | ImageBitmap): Promise<Bytes> => {
  const { width, quality } = THUMBNAIL;
  const height = Math.ceil((width * picture.height) / picture.width);
  const small = opaqueContext({ width, height });
  small.drawImage(picture, 0, 0, width, height);
  return toJpeg(small.canvas, quality);
};

const encode = async (id: number, { tiles, quality }: Encode): Promise<Encoded> => {
  const photo = photos.get(id);
  if (!photo) throw new Error("The frame is gone");
  const { canvas } = photo;
  for (const { pixels, x, y } of tiles) photo.drawImage(pixels, x, y);
  const [jpeg, thumbnail] = await Promise.all([toJpeg(canvas, quality), thumbnailOf(canvas)]);
  for (const { pixels } of tiles) pixels.close();
  return transfer({ jpeg, thumbnail }, [jpeg.buffer]);
};

const drop = (id: number): void => {
  // The collector does not see how large a canvas is, so its pixels are let go here.
  if (spare) spare.canvas.width = 0;
  spare = photos.get(id);
  photos.delete(id);
};

const storedThumbnail = async (fileName: string): Promise<Bytes> => {
  const small = await createImageBitmap(await (await fileHandle("captures", fileName)).getFile(), {
    resizeWidth: THUMBNAIL.width,
    resizeQuality: "medium",
  });
  return thumbnailOf(small).finally(() => small.close());
};

/** A frame is held first, and later encoded and dropped. */
const encoder = { hold, encode, drop, storedThumbnail };
export type Encoder = typeof encoder;

expose(encoder);
