import { launchImageLibrary } from "react-native-image-picker";

import { pickedFile } from "../files/files";
import type { StoredFile } from "../files/types";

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
  return assets.flatMap(({ uri, fileName }) =>
    uri ? pickedFile({ uri, name: fileName ?? "" }) : [],
  );
};
