import { ImageManipulator, type SaveOptions } from "expo-image-manipulator";

import type { Bytes } from "../../evidence";
import { linkTo, takeTemporary } from "../files/files";
import type { StoredFile } from "../files/types";

/** An upright copy of an image at `width`. */
export const shrinkImage = async (
  file: StoredFile,
  width: number,
  options: SaveOptions,
): Promise<Bytes> => {
  const link = linkTo(file);
  const context = ImageManipulator.manipulate(link.uri).resize({ width });
  try {
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync(options).finally(() => image.release());
    return await takeTemporary(uri);
  } finally {
    context.release();
    link.release();
  }
};
