import { type Darkroom, namesOf, openExisting } from "../../evidence";
import { report } from "../../utils";
import { captureFolder } from "../files/folders";
import { createTiler } from "../painter/browser-tiles";
import { mapPicture } from "../painter/map-picture";
import { loadStampPainter } from "../painter/stamp-painter";
import { type HeldFrame, holdFrame } from "./encoders";
import { THUMBNAIL } from "./photo-thumbnail";

/** Camera frames wait here, by their raw name: storing one would take longer than finishing it. */
export const heldFrames = new Map<string, HeldFrame>();

const takeFrame = async (rawName: string): Promise<HeldFrame> => {
  const held = heldFrames.get(rawName);
  heldFrames.delete(rawName);
  if (held) return held;
  const stored = await createImageBitmap(
    (await openExisting(captureFolder, rawName)).content as File,
  );
  return holdFrame(stored, { width: stored.width, height: stored.height }, 1);
};

const tile = createTiler();

export const stampPhoto: Darkroom["stampPhoto"] = async (
  { shot, moment, style, photoQuality },
  mapBytes,
) => {
  const frame = await takeFrame(namesOf(shot.fileName).raw);
  const { width, height } = frame;
  const map = mapPicture(shot.captureId, mapBytes);
  try {
    const { patches, lines } = (await loadStampPainter(style))(moment, { width, height }, map);
    const tiles = await Promise.all(
      tile(patches).map(async (one) => ({ ...one, pixels: await createImageBitmap(one.pixels) })),
    );
    const encoded = await frame.encode({ tiles, quality: photoQuality, thumbnail: THUMBNAIL });
    return { ...encoded, widthPx: width, heightPx: height, stampLines: lines };
  } finally {
    frame.drop().catch(report);
    map?.image.dispose();
  }
};
