import { BlobSource, CanvasSink, Input, MP4 } from "mediabunny";

import { type Bytes, type MediaStamper, openExisting } from "../../evidence";
import { captureFolder } from "../files/folders";
import { opaqueContext, toJpeg } from "./browser-canvas";
import { THUMBNAIL } from "./photo-thumbnail";

export const stampVideo: MediaStamper["stampVideo"] = () =>
  Promise.reject(new Error("A browser stamps a clip only while it records it"));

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
