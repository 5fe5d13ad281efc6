import { ImageFormat } from "@shopify/react-native-skia";
import { Directory, File, Paths } from "expo-file-system";

import {
  type CaptureSupport,
  captureSupport,
  type StampSpan,
} from "../../../modules/capture-support";
import {
  addClipSecond,
  type Bytes,
  containerTags,
  isInStartingMap,
  type MediaStamper,
  namesOf,
  parseTimeline,
  timelineSpans,
} from "../../evidence";
import type { TimeAndPlace } from "../../validation";
import { takeTemporary } from "../files/files";
import { captureFile } from "../files/phone-paths";
import { appendTo } from "../files/phone-writer";
import { mapPicture } from "../painter/map-picture";
import { rasterise, type StampLayer } from "../painter/stamp-layer";
import { loadStampPainter } from "../painter/stamp-painter";
import { inForeground } from "./in-foreground";
import { THUMBNAIL } from "./thumbnail-size";

const nativeModule = (): CaptureSupport => {
  if (!captureSupport) throw new Error("This build has no native module, so it cannot stamp video");
  return captureSupport;
};

/** Writes layers as PNG files. One that stays the same from second to second is written once. */
const pictureWriter = (
  scratch: Directory,
): ((layer: StampLayer) => Promise<StampSpan["pictures"][number]>) => {
  const files = new Map<string, File>();
  return async (layer) => {
    let file = files.get(layer.key);
    if (!file) {
      files.set(layer.key, (file = new File(scratch, `${files.size}.png`)));
      await file.write(rasterise(layer, 1, (image) => image.encodeToBytes(ImageFormat.PNG)));
    }
    return { uri: file.uri, x: layer.rect.x, y: layer.rect.y };
  };
};

/** Paints each second's stamp, and has the native module lay the pictures over the raw clip. */
export const stampVideo: MediaStamper["stampVideo"] = async (
  { shot, timeAndPlace, style },
  mapBytes,
  target,
  trailer,
) => {
  const native = nativeModule();
  const names = namesOf(shot.fileName);
  const source = captureFile(names.raw).uri;
  const { widthPx, heightPx, durationSec } = await native.inspectClip(source);
  const timeline = timelineSpans(
    parseTimeline(await captureFile(names.timeline).text()),
    durationSec,
  );
  const painter = await loadStampPainter(style);

  // Clips are stamped one at a time, so this also clears whatever a kill left.
  const scratch = new Directory(Paths.cache, "burn-in");
  if (scratch.exists) scratch.delete();
  scratch.create({ intermediates: true });
  const map = mapPicture(shot.captureId, mapBytes);
  try {
    const pictureOf = pictureWriter(scratch);
    const spans: StampSpan[] = [];
    let stampLines: string[] | undefined;
    for (const span of timeline) {
      const shownMap = isInStartingMap(timeAndPlace, span.timeAndPlace) ? map : undefined;
      const { layers, lines } = painter(
        span.timeAndPlace,
        { width: widthPx, height: heightPx },
        shownMap,
      );
      stampLines ??= lines;
      const pictures: StampSpan["pictures"] = [];
      for (const layer of layers) pictures.push(await pictureOf(layer));
      spans.push({ startSec: span.startSec, pictures });
    }

    const stamped = new File(scratch, "stamped.mp4");
    await inForeground(() => {
      if (stamped.exists) stamped.delete();
      return native.burnIn({ source, target: stamped.uri, spans, ...containerTags(timeAndPlace) });
    });
    const outcome = {
      ...(await native.inspectClip(stamped.uri)),
      stampLines: stampLines ?? [],
      timeAndPlace: timeline
        .map((span): TimeAndPlace => span.timeAndPlace)
        .reduce(addClipSecond, timeAndPlace),
    };
    await appendTo(stamped, trailer(outcome));
    await stamped.move(captureFile(target), { overwrite: true });
    return outcome;
  } finally {
    map?.image.dispose();
    scratch.delete();
  }
};

export const videoThumbnail = async (fileName: string): Promise<Bytes> => {
  const { uri } = new File(Paths.cache, `${fileName}.jpg`);
  await nativeModule().writeThumbnail(captureFile(fileName).uri, uri, THUMBNAIL.width);
  return takeTemporary(uri);
};
