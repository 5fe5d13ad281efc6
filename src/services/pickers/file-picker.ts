import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import type { StoredFile } from "../files/types";
import { takePicked } from "./take-picked";

/** Any type may be picked, since files are judged by their bytes. Cancelling gives none. */
export const pickFiles = async (multiple: boolean): Promise<StoredFile[]> => {
  const { assets } = await getDocumentAsync({
    multiple,
    base64: false,
    // iOS has made a copy already, which a second one would leave behind.
    copyToCacheDirectory: Platform.OS !== "ios",
  });
  return Promise.all((assets ?? []).map(takePicked));
};
