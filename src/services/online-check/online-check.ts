import axios from "axios";
import { Platform } from "react-native";

import {
  isSafeVerifierUrl,
  onlineReplySchema,
  type TaskOptions,
  UPLOAD_FIELDS,
  type Verdict,
} from "../../evidence";
import { logError } from "../../utils";
import type { StoredFile } from "../files/types";

/** Counted from the last progress, so that a large video can finish. */
const STALL_LIMIT_MS = 30_000;

/** On iOS, React Native builds the whole request in memory. Android and browsers stream it. */
export const UPLOAD_LIMIT_MB = Platform.OS === "ios" ? 200 : Infinity;

export const isTooLargeToUpload = ({ size }: { size: number }): boolean =>
  size > UPLOAD_LIMIT_MB * 1024 * 1024;

/** The build's verifier address, unless it has none or one that is not safe to upload to. */
export const verifierUrl = (): string | undefined => {
  const url = process.env.EXPO_PUBLIC_VERIFIER_URL;
  return url && isSafeVerifierUrl(url) ? url : undefined;
};

/** React Native's FormData takes a URI where a browser's takes a Blob. */
const formPart = ({ content, name }: StoredFile): Blob =>
  typeof content === "string"
    ? ({ uri: content, name, type: "application/octet-stream" } as unknown as Blob)
    : content;

/** The server's verdict, or null when it is slow, unreachable, refuses or answers nonsense. */
export const checkOnline = async (
  url: string,
  pair: Record<"file" | "manifest", StoredFile>,
  { onProgress, signal }: TaskOptions,
): Promise<Verdict | null> => {
  const form = new FormData();
  form.append(UPLOAD_FIELDS.manifest, formPart(pair.manifest));
  form.append(UPLOAD_FIELDS.file, formPart(pair.file));

  const request = new AbortController();
  const abort = (): void => request.abort();
  signal?.addEventListener("abort", abort);
  let timer = setTimeout(abort, STALL_LIMIT_MS);
  try {
    const { data } = await axios.post<unknown>(url, form, {
      signal: request.signal,
      // Without it axios labels React Native's form as URL-encoded, which Android rejects.
      headers: { "Content-Type": "multipart/form-data" },
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(timer);
        timer = setTimeout(abort, STALL_LIMIT_MS);
        onProgress?.(progress);
      },
    });
    return onlineReplySchema.parse(data).verdict;
  } catch (error) {
    logError("checking online")(error);
    return null;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
};
