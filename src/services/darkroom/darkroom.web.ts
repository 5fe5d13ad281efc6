import type { Darkroom } from "../../evidence";
import { stampPhoto } from "./browser-photo";
import { stampVideo, videoThumbnail } from "./browser-video";
import { photoThumbnail } from "./photo-thumbnail";

export const darkroom: Darkroom = {
  stampPhoto,
  stampVideo,
  thumbnail: ({ fileName, kind }) =>
    kind === "photo" ? photoThumbnail(fileName) : videoThumbnail(fileName),
};
