import { Asset } from "expo-asset";

import page from "../../../dist/verifier/index.html";
import type { Bytes } from "../../evidence";
import { once } from "../../utils";
import { readUri } from "../files/files";

/** The page that metro.config.js builds before it bundles the app. */
export const loadVerifierPage = once(async (): Promise<Bytes> => {
  const { localUri, uri } = await Asset.fromModule(page).downloadAsync();
  return readUri(localUri ?? uri);
});
