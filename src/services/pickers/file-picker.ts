import { getDocumentAsync } from "expo-document-picker";

import { pickedFile } from "../files/files";
import type { StoredFile } from "../files/types";

/** Any type may be picked, since files are judged by their bytes. Cancelling gives none. */
export const pickFiles = async (multiple: boolean): Promise<StoredFile[]> => {
  const { assets } = await getDocumentAsync({
    multiple,
    base64: false,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(pickedFile);
};
