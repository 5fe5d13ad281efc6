import { shareAsync } from "expo-sharing";

import type { StoredFile } from "../files/types";

/** `offered` means only that the share sheet opened: no platform says whether anything was sent. */
export type ShareResult = "offered" | "downloaded" | "cancelled";

/** Hands over the stored file itself, so its bytes cannot differ. */
export const shareFile = async (
  { content }: StoredFile,
  mimeType: string,
): Promise<ShareResult> => {
  await shareAsync(String(content), { mimeType });
  return "offered";
};
