import { toHex } from "@exodus/bytes/hex.js";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import type { File } from "expo-file-system";

import { type CaptureSupport, captureSupport } from "../../../modules/capture-support";
import { type HashOptions, ONE_SHOT_HASH_BYTES, throwIfCancelled } from "../../evidence";

const PIECE_BYTES = 16 * 1024 * 1024;

/** On iOS, `File.digest` keeps all that it has read in memory until it returns. */
const hashInPieces = async (
  native: CaptureSupport,
  { uri, size }: File,
  { onProgress, signal }: HashOptions,
): Promise<string> => {
  const id = randomUUID();
  try {
    for (let done = 0; done < size;) {
      const length = Math.min(PIECE_BYTES, size - done);
      await native.addToHash(id, uri, done, length);
      done += length;
      onProgress?.(done);
      throwIfCancelled(signal);
    }
  } catch (error) {
    await native.endHash(id);
    throw error;
  }
  return native.endHash(id);
};

export const sha256OfFile = async (file: File, options: HashOptions = {}): Promise<string> => {
  throwIfCancelled(options.signal);
  const { size } = file;
  const isLarge = size > ONE_SHOT_HASH_BYTES;
  if (isLarge && captureSupport) return hashInPieces(captureSupport, file, options);
  const hash = isLarge
    ? await file.digest("SHA-256")
    : toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes())));
  options.onProgress?.(size);
  return hash;
};
