import type { Bytes, Size } from "../../evidence";
import { drawFrame, opaqueContext, toJpeg } from "./browser-canvas";

export type Hold = { frame: VideoFrame | ImageBitmap; size: Size; crop: number };

export type Encode = {
  tiles: { x: number; y: number; pixels: ImageBitmap }[];
  quality: number;
  thumbnail: { width: number; quality: number };
};

export type Encoded = { jpeg: Bytes; thumbnail: Bytes };

/** A frame is held first, and later encoded or dropped. Each job is answered on its own port. */
export type Job = { id: number } & ({ hold: Hold } | { encode: Encode } | { drop: true });

const photos = new Map<number, OffscreenCanvasRenderingContext2D>();

const hold = (id: number, { frame, size, crop }: Hold): void => {
  try {
    const photo = opaqueContext(size);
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
  return { jpeg, thumbnail: preview };
};

const drop = (id: number): void => {
  // The collector does not see how large a canvas is, so its pixels are let go here.
  const photo = photos.get(id);
  if (photo) photo.canvas.width = 0;
  photos.delete(id);
};

self.onmessage = async ({ data: job, ports: [port] }: MessageEvent<Job>) => {
  try {
    if (!("encode" in job))
      return port?.postMessage("hold" in job ? hold(job.id, job.hold) : drop(job.id));
    const encoded = await encode(job.id, job.encode);
    port?.postMessage(encoded, [encoded.jpeg.buffer]);
  } catch (error) {
    port?.postMessage(new Error(String(error)));
  }
};
