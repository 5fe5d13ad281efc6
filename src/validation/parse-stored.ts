import type { z } from "zod";

/** Reads stored JSON. Text that is absent, damaged or of the wrong shape gives undefined. */
export const parseStored = <T>(schema: z.ZodType<T>, text: string | undefined): T | undefined => {
  if (text === undefined) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
};
