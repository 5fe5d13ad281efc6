import type { Bytes } from "../../evidence";
import { composeFrame, opaqueContext, type PlacedImage, toJpeg } from "./compose-frame";

export type EncodeJob = {
  frame: ImageBitmap;
  crop: number;
  tiles: PlacedImage[];
  quality: number;
  thumbnail: { width: number; quality: number };
};

export type Encoded = { jpeg: Bytes; thumbnail: Bytes };

const encode = async ({ frame, crop, tiles, quality, thumbnail }: EncodeJob): Promise<Encoded> => {
  const size = { width: frame.width, height: frame.height };
  const photo = opaqueContext(size);
  composeFrame(photo, frame, size, crop, tiles);
  frame.close();
  const small = opaqueContext({
    width: thumbnail.width,
    height: Math.ceil((thumbnail.width * size.height) / size.width),
  });
  small.drawImage(photo.canvas, 0, 0, small.canvas.width, small.canvas.height);
  const encoded = {
    jpeg: await toJpeg(photo.canvas, quality),
    thumbnail: await toJpeg(small.canvas, thumbnail.quality),
  };
  // The collector does not see how large a canvas is, so its pixels are let go here.
  photo.canvas.width = 0;
  return encoded;
};

self.onmessage = ({ data }: MessageEvent<EncodeJob>) =>
  encode(data).then(
    (encoded) => self.postMessage(encoded, { transfer: [encoded.jpeg.buffer] }),
    (error: unknown) => self.postMessage(new Error(String(error))),
  );
