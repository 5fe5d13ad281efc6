import type { Bytes, StampedPhoto } from "../../evidence";
import { logError } from "../../utils";
import type { Snapshot } from "../../validation";
import { createTiler } from "../painter/browser-tiles";
import { mapPicture } from "../painter/map-picture";
import { loadStampPainter } from "../painter/stamp-painter";
import type { HeldFrame } from "./encoders";

const tile = createTiler();

/** Stamps and encodes a frame that a worker holds, and frees it. */
export const stampHeldFrame = async (
  frame: HeldFrame,
  { shot, timeAndPlace, style, photoQuality }: Snapshot,
  mapBytes: Bytes | null,
): Promise<StampedPhoto> => {
  const { width, height } = frame;
  const map = mapPicture(shot.captureId, mapBytes);
  try {
    const { layers, lines } = (await loadStampPainter(style))(timeAndPlace, { width, height }, map);
    const tiles = await Promise.all(
      tile(layers).map(async (one) => ({ ...one, pixels: await createImageBitmap(one.pixels) })),
    );
    const encoded = await frame.encode({ tiles, quality: photoQuality });
    return { ...encoded, widthPx: width, heightPx: height, stampLines: lines };
  } finally {
    frame.drop().catch(logError("freeing a frame"));
    map?.image.dispose();
  }
};
