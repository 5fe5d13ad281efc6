import { randomUUID } from "expo-crypto";
import { SaveFormat } from "expo-image-manipulator";

import { type BrandRefusal, fitInside, judgeBrandFile, writeWhole } from "../../evidence";
import type { BrandImage } from "../../validation";
import { brandFolder } from "../files/folders";
import type { StoredFile } from "../files/types";
import { decodeImage } from "../painter/stamp-layer";
import { shrinkImage } from "../stamper/shrink-image";

/** Half the width of a 12 MP frame, the most that a brand image is ever drawn at. */
const LARGEST = { width: 2048, height: 2048 };

/** Copies a picked image into the app's storage, under a name that is never used again. */
export const importBrand = async (
  file: StoredFile,
): Promise<Pick<BrandImage, "fileName" | "mime"> | BrandRefusal> => {
  const judged = await judgeBrandFile(file);
  if (typeof judged === "string") return judged;
  const image = decodeImage(judged.bytes);
  if (!image) return "damaged";
  const upright = { width: image.width(), height: image.height() };
  image.dispose();

  const { width } = fitInside(upright, LARGEST);
  const shrinks = width < upright.width;
  const bytes = shrinks ? await shrinkImage(file, width, { format: SaveFormat.PNG }) : judged.bytes;
  const mime = shrinks ? "image/png" : judged.mime;
  const fileName = `${randomUUID()}.${mime.slice("image/".length)}`;
  await writeWhole(brandFolder, fileName, [bytes]);
  return { fileName, mime };
};

export const removeBrandFiles = async (isInUse: (fileName: string) => boolean): Promise<void> => {
  for (const name of await brandFolder.list()) if (!isInUse(name)) await brandFolder.remove(name);
};
