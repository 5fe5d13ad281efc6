import type { VerifyEcdsa } from "../evidence/series/signature";

export const P256 = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };

/** Node has the same WebCrypto, so the stand-in uses this too. */
export const verifyWithWebCrypto: VerifyEcdsa = async (point, signature, message) =>
  crypto.subtle.verify(
    P256,
    await crypto.subtle.importKey("raw", point, P256, false, ["verify"]),
    signature,
    message,
  );
