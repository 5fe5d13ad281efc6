import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
} from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import { type Bytes, type MediaStamper, namesOf, readWhole } from "../../evidence";
import { captureFolder } from "../files/folders";
import { mapPicture } from "../painter/map-picture";
import { decodeImage, recordLayers } from "../painter/stamp-layer";
import { loadStampPainter } from "../painter/stamp-painter";
import { THUMBNAIL } from "./photo-thumbnail";

const [JPEG, SMOOTH, NO_MIPMAPS] = [ImageFormat.JPEG, FilterMode.Linear, MipmapMode.None];
const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

type Encoded = { jpeg: Bytes; thumbnail: Bytes | undefined };

const encodeThumbnail = (stamped: SkImage): Bytes | undefined => {
  "worklet";
  const scale = THUMBNAIL.width / stamped.width();
  const surface = Skia.Surface.Make(
    THUMBNAIL.width,
    Math.max(1, Math.floor(stamped.height() * scale)),
  );
  if (!surface) return undefined;
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  canvas.drawImageOptions(stamped, 0, 0, SMOOTH, NO_MIPMAPS);
  const small = surface.makeImageSnapshot();
  const jpeg = small.encodeToBytes(JPEG, THUMBNAIL.quality * 100);
  small.dispose();
  surface.dispose();
  return (jpeg as Bytes | null) ?? undefined;
};

/** Decodes, draws and encodes: the slow part, which runs off the JS thread. */
const composite = (photo: SkImage, stamp: SkPicture, quality: number): Encoded | null => {
  "worklet";
  const surface = Skia.Surface.Make(photo.width(), photo.height());
  if (!surface) return null;
  const canvas = surface.getCanvas();
  canvas.drawImage(photo, 0, 0);
  // Skia decodes as it draws, and draws nothing when that fails.
  const decoded = canvas.readPixels(0, 0, ONE_PIXEL)?.[3] === 255;
  canvas.drawPicture(stamp);
  const stamped = surface.makeImageSnapshot();
  const jpeg = decoded ? stamped.encodeToBytes(JPEG, quality) : null;
  const encoded = jpeg && { jpeg: jpeg as Bytes, thumbnail: encodeThumbnail(stamped) };
  stamped.dispose();
  surface.dispose();
  return encoded;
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
