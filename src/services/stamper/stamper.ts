import pLimit from "p-limit";

import type { MediaStamper } from "../../evidence";
import { photoThumbnail } from "./photo-thumbnail";
import { rescueClip } from "./rescue-clip";
import { stampPhoto } from "./stamp-photo";
import { stampVideo, videoThumbnail } from "./stamp-video";

/** Each thumbnail holds a whole decoded picture while it is made: 48 MB at 12 MP. */
const fewAtOnce = pLimit(3);

export const stamper: MediaStamper = {
  stampPhoto,
  stampVideo,
  rescueClip,
  thumbnail: ({ fileName, kind }) =>
    fewAtOnce(kind === "photo" ? photoThumbnail : videoThumbnail, fileName),
};
