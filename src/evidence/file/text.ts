import { getBOMEncoding, legacyHookDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import type { Bytes } from "../ports";

const escapeUnit = (unit: string): string =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

export const utf8 = (text: string): Bytes => new TextEncoder().encode(text);

/** UTF-8, or UTF-16 when a byte-order mark says so. */
export const decodeText = (bytes: Bytes): string => legacyHookDecode(bytes);

export const encodingOf = (bytes: Bytes): string => getBOMEncoding(bytes) ?? "utf-8";

/** Like `decodeText`, but it throws on bytes that are not valid in their encoding. */
export const decodeStrictly = (bytes: Bytes): string =>
  new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes);

/** JSON in pure ASCII, so that no editor's choice of encoding can change it. */
export const asciiJson = (value: unknown, indent?: number): string =>
  JSON.stringify(value, null, indent).replace(/[\u007f-\uffff]/g, escapeUnit);
