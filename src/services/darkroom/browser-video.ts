import { BlobSource, CanvasSink, Input, MP4 } from "mediabunny";

import { type Bytes, type Darkroom, namesOf, openExisting } from "../../evidence";
import type { Outcome } from "../../validation";
import { captureFolder } from "../files/folders";
import { opaqueContext, toJpeg } from "./browser-canvas";
import { THUMBNAIL } from "./photo-thumbnail";

/** A recording that is already stamped and written, all but its last box. */
export type OpenClip = { outcome: Outcome; close(trailer: Bytes): Promise<void> };

export const openClips = new Map<string, OpenClip>();

export const stampVideo: Darkroom["stampVideo"] = async ({ shot }, _map, _target, trailer) => {
  const { raw } = namesOf(shot.fileName);
  const clip = openClips.get(raw);
  openClips.delete(raw);
  if (!clip) throw new Error("The recording is gone");
  await clip.close(trailer(clip.outcome));
  return clip.outcome;
};

export const videoThumbnail = async (fileName: string): Promise<Bytes> => {
  const { content } = await openExisting(captureFolder, fileName);
  const input = new Input({ source: new BlobSource(content as File), formats: [MP4] });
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
