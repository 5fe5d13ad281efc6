import { ImageFormat } from "@shopify/react-native-skia";

import type { Bytes } from "../../evidence";
import { palette } from "../../utils";
import { decodeImage, rasterise, skRect, type StampLayer, withPaint } from "./stamp-layer";
import type { StampPicture } from "./stamp-painter";

/** Bytes that are not a picture count as no map. The caller disposes of the image. */
export const mapPicture = (captureId: string, bytes: Bytes | null): StampPicture | undefined => {
  const image = bytes && decodeImage(bytes);
  return image ? { key: captureId, image } : undefined;
};

const SIDE = 256;

const streets: StampLayer = {
  key: "streets",
  rect: { x: 0, y: 0, width: SIDE, height: SIDE },
  paint: (canvas) => {
    withPaint(palette.divider, 1, (paint) => canvas.drawPaint(paint));
    withPaint(palette.muted, 1, (paint) => {
      for (const at of [48, 176]) {
        canvas.drawRect(skRect({ x: at, y: 0, width: 10, height: SIDE }), paint);
        canvas.drawRect(skRect({ x: 0, y: at + 16, width: SIDE, height: 10 }), paint);
      }
    });
    withPaint(palette.phosphor, 1, (paint) => canvas.drawCircle(SIDE / 2, SIDE / 2, 14, paint));
  },
};

let outline: StampPicture | undefined;

/** Holds the map's place in a preview: the real one is fetched once, at the press. */
export const mapOutline = (): StampPicture | undefined =>
  (outline ??= mapPicture(
    "outline",
    rasterise(streets, 1, (image) => image.encodeToBytes(ImageFormat.PNG)) as Bytes,
  ));
