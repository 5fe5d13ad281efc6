import type { z } from "zod";

import { parseStored } from "../../validation";
import { decodeText } from "../file/text";
import type { Bytes, Folder, ReadableFile } from "../ports";
import { partialName } from "./names";

/** After a kill, `name` is either absent or complete. */
export const writeWhole = async (folder: Folder, name: string, parts: Bytes[]): Promise<void> => {
  await folder.write(partialName(name), parts);
  await folder.rename(partialName(name), name);
};

export const openExisting = async <File extends ReadableFile>(
  folder: Folder<File>,
  name: string,
): Promise<File> => {
  const file = await folder.open(name);
  if (!file) throw new Error(`${name} is not in the folder`);
  return file;
};

export const readWhole = async (folder: Folder, name: string): Promise<Bytes | null> => {
  const file = await folder.open(name);
  return file && file.read(0, file.size);
};

/** Undefined when the file is absent or damaged. */
export const readJson = async <T>(
  folder: Folder,
  name: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> => {
  const bytes = await readWhole(folder, name);
  return bytes ? parseStored(schema, decodeText(bytes)) : undefined;
};
