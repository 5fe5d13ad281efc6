import { BlobSource, CanvasSink, Input, MP4 } from "mediabunny";

import {
  type Bytes,
  decodeText,
  endOfWholeFragments,
  type MediaStamper,
  namesOf,
  openExisting,
  readWhole,
} from "../../evidence";
import { clipProgressSchema, parseStored } from "../../validation";
import { captureFolder } from "../files/folders";
import { openInPlace } from "../files/in-place-file";
import { opaqueContext, toJpeg } from "./browser-canvas";
import { THUMBNAIL } from "./thumbnail-size";

const openVideo = (content: Blob): Input =>
  new Input({ source: new BlobSource(content), formats: [MP4] });

/** A browser stamps a clip while it records, so this only ends one that was interrupted. */
export const stampVideo: MediaStamper["stampVideo"] = async ({ shot }, _map, target, trailer) => {
  const log = decodeText(
    (await readWhole(captureFolder, namesOf(shot.fileName).progress)) ?? new Uint8Array(),
  );
  const progress = log
    .split("\n")
    .flatMap((line) => parseStored(clipProgressSchema, line) ?? [])
    .at(-1);
  const cut = await openExisting(captureFolder, target);
  const end = await endOfWholeFragments(cut);
  const input = openVideo((cut.content as File).slice(0, end));
  const seconds = await input
    .getPrimaryVideoTrack()
    .then((track) => track?.computeDuration())
    .finally(() => input.dispose());
  if (!progress || !seconds) throw new Error("Nothing of the recording can be read");

  const outcome = { ...progress, durationSec: Math.round(seconds * 1000) / 1000 };
  const file = await openInPlace("captures", target);
  try {
    await file.truncate(end);
    await file.write(trailer(outcome));
  } finally {
    await file.close();
  }
  return outcome;
};

export const videoThumbnail = async (fileName: string): Promise<Bytes> => {
  const { content } = await openExisting(captureFolder, fileName);
  const input = openVideo(content as File);
  try {
    const track = await input.getPrimaryVideoTrack();
    const first =
      track &&
      (await new CanvasSink(track, { width: THUMBNAIL.width }).getCanvas(
        await track.getFirstTimestamp(),
      ));
    if (!first) throw new Error("The video has no frame");
    const small = opaqueContext(first.canvas);
    small.drawImage(first.canvas, 0, 0);
    return await toJpeg(small.canvas, THUMBNAIL.quality);
  } finally {
    input.dispose();
  }
};
