import { SaveFormat } from "expo-image-manipulator";

import { type Bytes, openExisting } from "../../evidence";
import { captureFolder } from "../files/folders";
import { shrinkImage } from "./shrink-image";
import { THUMBNAIL } from "./thumbnail-size";

export const photoThumbnail = async (fileName: string): Promise<Bytes> =>
  shrinkImage(await openExisting(captureFolder, fileName), THUMBNAIL.width, {
    format: SaveFormat.JPEG,
    compress: THUMBNAIL.quality,
  });
