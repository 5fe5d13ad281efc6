import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { p256 } from "@noble/curves/nist.js";
import { sha256 } from "@noble/hashes/sha2.js";

import { utf8 } from "../file/text";
import type { Bytes } from "../ports";

/** What comes before the point in the DER SubjectPublicKeyInfo of every uncompressed P-256 key. */
const KEY_INFO_PREFIX = "3059301306072a8648ce3d020106082a8648ce3d030107034200";

/** ECDSA with P-256 and SHA-256, on an uncompressed point and a signature of 64 bytes. */
export type VerifyEcdsa = (point: Bytes, signature: Bytes, message: Bytes) => Promise<boolean>;

export const encodePublicKey = (point: Bytes): string =>
  toBase64(fromHex(KEY_INFO_PREFIX + toHex(point)));

/** From 64 bytes to the base64 DER that OpenSSL reads. */
export const encodeSignature = (signature: Bytes): string =>
  toBase64(p256.Signature.fromBytes(signature, "compact").toBytes("der"));

/** The first 80 bits of the SHA-256 of the key's DER, as `3F2A-91C0-77DE-0B45-A1E9`. */
export const keyFingerprint = (publicKey: string): string =>
  toHex(sha256(fromBase64(publicKey)).subarray(0, 10))
    .toUpperCase()
    .replace(/.{4}(?=.)/g, "$&-");

/** The signature is over the 64 characters of the hash. A malformed key or signature is a wrong one. */
export const isSignedBy = async (
  publicKey: string,
  signature: string,
  hash: string,
  verify: VerifyEcdsa,
): Promise<boolean> => {
  let point: Bytes, compact: Bytes;
  try {
    point = fromBase64(publicKey).slice(KEY_INFO_PREFIX.length / 2);
    compact = p256.Signature.fromBytes(fromBase64(signature), "der").toBytes("compact") as Bytes;
    p256.Point.fromBytes(point);
  } catch {
    return false;
  }
  return encodePublicKey(point) === publicKey && verify(point, compact, utf8(hash));
};
