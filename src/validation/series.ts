import { z } from "zod";

export const counterSchema = z.object({ publicKey: z.string(), sequence: z.int().nonnegative() });

/** As a phone's keychain holds them, with each secret in hex. */
export const phoneKeysSchema = z.array(z.object({ publicKey: z.string(), secret: z.string() }));
