import { randomUUID } from "node:crypto";
import { copyFileSync, mkdirSync } from "node:fs";
import { basename, dirname, extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { disk, Paths } from "./file-system";
import { isAndroid, phone } from "./phone";

// The share sheet and the pickers, with the copies that each makes.

const IOS_EXTENSIONS = { "image/jpeg": ".jpeg", "video/mp4": ".mp4", "application/zip": ".zip" };

const copyTo = (uri, ...place) => {
  const path = join(disk.root, ...place);
  mkdirSync(dirname(path), { recursive: true });
  copyFileSync(fileURLToPath(uri), path);
  return pathToFileURL(path).href;
};

export const shareAsync = async (uri, { mimeType } = {}) => {
  const extension = isAndroid ? undefined : IOS_EXTENSIONS[mimeType];
  phone.shared.push(
    extension && extension !== extname(uri)
      ? copyTo(uri, "cache/expo-sharing-tmp", basename(uri) + extension)
      : uri,
  );
};

/** A file that a test put in the cache stands for the picker's copy itself. */
const pick = (folders) =>
  phone.picked.map(({ uri, ...rest }) => ({
    ...rest,
    uri: uri.startsWith(Paths.cache.uri)
      ? uri
      : folders.map((folder) => copyTo(uri, folder, randomUUID() + extname(uri))).at(-1),
  }));

export const getDocumentAsync = async ({ copyToCacheDirectory }) => {
  const assets = pick([...(isAndroid ? [] : ["tmp"]), ...(copyToCacheDirectory ? ["cache"] : [])]);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
};

export const launchImageLibrary = async () => ({
  assets: pick([isAndroid ? "cache" : "tmp"]).map(({ uri, name }) => ({
    uri,
    fileName: name,
    type: "image/jpg",
  })),
});
