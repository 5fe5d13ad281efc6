import { z } from "zod";

import { VERDICTS } from "./verdict";

/** The names of the two parts of an upload. */
export const UPLOAD_FIELDS = { manifest: "manifest", file: "file" } as const;

export const onlineReplySchema = z.object({ verdict: z.enum(VERDICTS) });

const LOOPBACK_HTTP = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

/** Evidence travels over HTTPS, or not off this machine. */
export const isSafeVerifierUrl = (url: string): boolean =>
  /^https:\/\/[^/]/i.test(url) || LOOPBACK_HTTP.test(url);
