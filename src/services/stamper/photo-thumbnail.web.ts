import { openExisting } from "../../evidence";
import { captureFolder } from "../files/folders";
import { opaqueContext, toJpeg } from "./browser-canvas";
import type * as Phone from "./photo-thumbnail";
import { THUMBNAIL } from "./thumbnail-size";

/** The browser decodes and scales off the page's thread, where Expo's library would hold it for a second. */
export const photoThumbnail: typeof Phone.photoThumbnail = async (fileName) => {
  const { content } = await openExisting(captureFolder, fileName);
  const small = await createImageBitmap(content as File, {
    resizeWidth: THUMBNAIL.width,
    resizeQuality: "medium",
  });
  const context = opaqueContext(small);
  context.drawImage(small, 0, 0);
  small.close();
  return toJpeg(context.canvas, THUMBNAIL.quality);
};
