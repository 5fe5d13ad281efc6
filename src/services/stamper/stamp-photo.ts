import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import { type Bytes, type MediaStamper, namesOf, readWhole, type Size } from "../../evidence";
import { captureFolder } from "../files/folders";
import { createKeptSurface, drawOn } from "../painter/kept-surface";
import { mapPicture } from "../painter/map-picture";
import { decodeImage, recordLayers } from "../painter/stamp-layer";
import { loadStampPainter } from "../painter/stamp-painter";
import { THUMBNAIL } from "./thumbnail-size";

const [JPEG, SMOOTH, NO_MIPMAPS] = [ImageFormat.JPEG, FilterMode.Linear, MipmapMode.None];
const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

type Encoded = { jpeg: Bytes; thumbnail: Bytes | undefined };

type Sheet = { surface: SkSurface; size: Size };

const encodeThumbnail = (stamped: SkImage, { surface, size }: Sheet): Bytes | undefined => {
  "worklet";
  const scale = size.width / stamped.width();
  const small = drawOn(surface, size, (canvas) => {
    canvas.scale(scale, scale);
    canvas.drawImageOptions(stamped, 0, 0, SMOOTH, NO_MIPMAPS);
  });
  const jpeg = small.encodeToBytes(JPEG, THUMBNAIL.quality * 100);
  small.dispose();
  return (jpeg as Bytes | null) ?? undefined;
};

/** Decodes, draws and encodes: the slow part, which runs off the JS thread. */
const composite = (
  photo: SkImage,
  stamp: SkPicture,
  quality: number,
  { full, small }: Record<"full" | "small", Sheet>,
): Encoded | null => {
  "worklet";
  let decoded = false;
  const stamped = drawOn(full.surface, full.size, (canvas) => {
    canvas.drawImage(photo, 0, 0);
    // Skia decodes as it draws, and draws nothing when that fails.
    decoded = canvas.readPixels(0, 0, ONE_PIXEL)?.[3] === 255;
    canvas.drawPicture(stamp);
  });
  const jpeg = decoded ? stamped.encodeToBytes(JPEG, quality) : null;
  const encoded = jpeg && { jpeg: jpeg as Bytes, thumbnail: encodeThumbnail(stamped, small) };
  stamped.dispose();
  return encoded;
};

// Photos are stamped one at a time, so they can share these.
const [photoSurface, thumbnailSurface] = [createKeptSurface(), createKeptSurface()];

const sheetsFor = (frame: Size): Record<"full" | "small", Sheet> => {
  const { width } = THUMBNAIL;
  const size = { width, height: Math.max(1, Math.floor((frame.height * width) / frame.width)) };
  return {
    full: { surface: photoSurface(frame), size: frame },
    small: { surface: thumbnailSurface(size), size },
  };
};

let runtime: WorkletRuntime | undefined;

export const stampPhoto: MediaStamper["stampPhoto"] = async (
  { shot, timeAndPlace, style, photoQuality },
  mapBytes,
) => {
  const [painter, raw] = await Promise.all([
    loadStampPainter(style),
    readWhole(captureFolder, namesOf(shot.fileName).raw),
  ]);
  // Decoding applies the EXIF orientation, so the image is upright and its size is final.
  const photo = raw && decodeImage(raw);
  if (!photo) throw new Error("The camera's picture could not be read");
  const frame = { width: photo.width(), height: photo.height() };
  const map = mapPicture(shot.captureId, mapBytes);
  const { layers, lines } = painter(timeAndPlace, frame, map);
  const stamp = recordLayers(layers, frame);
  try {
    runtime ??= createWorkletRuntime({ name: "stamper" });
    const encoded = await runOnRuntimeAsync(
      runtime,
      composite,
      photo,
      stamp,
      Math.round(photoQuality * 100),
      sheetsFor(frame),
    );
    if (!encoded) throw new Error("The picture could not be stamped");
    return {
      ...encoded,
      sourceHead: raw,
      widthPx: frame.width,
      heightPx: frame.height,
      stampLines: lines,
    };
  } finally {
    for (const held of [stamp, photo, map?.image]) held?.dispose();
  }
};
