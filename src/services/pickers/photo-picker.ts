import { launchImageLibrary } from "react-native-image-picker";

import type { StoredFile } from "../files/types";
import { takePicked } from "./take-picked";

/** Null where there is no photo library. Cancelling gives no files. */
export const pickFromPhotos: (() => Promise<StoredFile[]>) | null = async () => {
  // Otherwise a HEIC is converted, or passed off as a JPEG.
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: "photo",
    assetRepresentationMode: "current",
    quality: 1,
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return Promise.all(
    assets.flatMap(({ uri, fileName }) => (uri ? takePicked({ uri, name: fileName ?? "" }) : [])),
  );
};
