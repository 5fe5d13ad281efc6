import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { StoredFile } from "../files/types";

/** `offered` means only that the share sheet opened: no platform says whether anything was sent. */
export type ShareResult = "offered" | "downloaded" | "cancelled";

/** Hands over the stored file itself, so its bytes cannot differ. */
export const shareFile = async (
  { content }: StoredFile,
  mimeType: string,
): Promise<ShareResult> => {
  // Given a type, iOS shares a copy under that type's own extension (".jpg.jpeg"), and keeps it.
  await shareAsync(String(content), Platform.OS === "ios" ? {} : { mimeType });
  return "offered";
};
