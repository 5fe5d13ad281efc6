import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkImage,
  type SkPicture,
} from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import { type Bytes, type Darkroom, namesOf, readWhole } from "../../evidence";
import { captureFolder } from "../files/folders";
import { mapPicture } from "../painter/map-picture";
import { decodeImage, recordPatches } from "../painter/patch";
import { loadStampPainter } from "../painter/stamp-painter";

const JPEG = ImageFormat.JPEG;
const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

/** Decodes, draws and encodes: the slow part, which runs off the JS thread. */
const composite = (photo: SkImage, stamp: SkPicture, quality: number): Uint8Array | null => {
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
  stamped.dispose();
  surface.dispose();
  return jpeg;
};

let runtime: WorkletRuntime | undefined;

export const stampPhoto: Darkroom["stampPhoto"] = async (
  { shot, moment, style, photoQuality },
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
  const { patches, lines } = painter(moment, frame, map);
  const stamp = recordPatches(patches, frame);
  try {
    runtime ??= createWorkletRuntime({ name: "darkroom" });
    const jpeg = await runOnRuntimeAsync(
      runtime,
      composite,
      photo,
      stamp,
      Math.round(photoQuality * 100),
    );
    if (!jpeg) throw new Error("The picture could not be stamped");
    return {
      jpeg: jpeg as Bytes,
      sourceHead: raw,
      widthPx: frame.width,
      heightPx: frame.height,
      stampLines: lines,
    };
  } finally {
    for (const held of [stamp, photo, map?.image]) held?.dispose();
  }
};
