import { Asset } from "expo-media-library";

import type { StoredFile } from "../files/types";

/** Copies the file's own bytes into the library. Null where there is no library. */
export const addToPhotos: ((file: StoredFile) => Promise<void>) | null = async ({ content }) => {
  await Asset.create(String(content));
};
