import type { MediaStamper } from "../../evidence";
import { photoThumbnail } from "./photo-thumbnail";
import { rescueClip } from "./rescue-clip";
import { stampPhoto } from "./stamp-photo";
import { stampVideo, videoThumbnail } from "./stamp-video";

export const stamper: MediaStamper = {
  stampPhoto,
  stampVideo,
  rescueClip,
  thumbnail: ({ fileName, kind }) =>
    kind === "photo" ? photoThumbnail(fileName) : videoThumbnail(fileName),
};
