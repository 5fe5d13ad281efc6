import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import { pickedFile } from "../files/files";
import type { StoredFile } from "../files/types";

/** iOS leaves a picker's copy in `tmp`. In the cache, `discardPicked` can remove it. */
export const takePicked = async (picked: Parameters<typeof pickedFile>[0]): Promise<StoredFile> => {
  if (picked.uri.startsWith(Paths.cache.uri)) return pickedFile(picked);
  const copy = new File(picked.uri);
  const kept = new File(Paths.cache, `${randomUUID()}${copy.extension}`);
  await copy.move(kept);
  return pickedFile({ ...picked, uri: kept.uri });
};
