import type { MediaStamper } from "../../evidence";
import { photoThumbnail } from "./photo-thumbnail";
import { stampPhoto } from "./stamp-photo";
import { stampVideo, videoThumbnail } from "./stamp-video";

export const stamper: MediaStamper = {
  stampPhoto,
  stampVideo,
  thumbnail: ({ fileName, kind }) =>
    kind === "photo" ? photoThumbnail(fileName) : videoThumbnail(fileName),
};
