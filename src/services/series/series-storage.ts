import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { p256 } from "@noble/curves/nist.js";
import { getRandomValues } from "expo-crypto";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";
import pLimit from "p-limit";

import { type Bytes, createSeries, type SeriesStorage, type VerifyEcdsa } from "../../evidence";
import { yieldIfBusy } from "../../utils";
import { counterSchema, parseStored, phoneKeysSchema } from "../../validation";
import { openKeyValues } from "../key-values/key-values";

const [KEYS, COUNTER] = ["signingKeys", "counter"];
const SEED_BYTES = 48;
/** Out of backups, and readable while a clip is finished behind the lock screen. */
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The default table has four times the points, and blocks Hermes for 0.3 s at the first signature.
p256.Point.BASE.precompute(3);

const store = openKeyValues("series");

const storage: SeriesStorage<string> = {
  exclusively: pLimit(1),
  readCounter: async () => parseStored(counterSchema, store.get(COUNTER)),
  writeCounter: async (counter) => store.set(COUNTER, JSON.stringify(counter)),
  readKeys: async () =>
    parseStored(phoneKeysSchema, (await getItemAsync(KEYS, KEYCHAIN)) ?? undefined) ?? [],
  writeKeys: (keys) => setItemAsync(KEYS, JSON.stringify(keys), KEYCHAIN),
  generateKey: async () => {
    const secret = p256.utils.randomSecretKey(getRandomValues(new Uint8Array(SEED_BYTES)));
    return { point: p256.getPublicKey(secret, false) as Bytes, secret: toHex(secret) };
  },
  sign: async (secret, message) => p256.sign(message, fromHex(secret)) as Bytes,
};

export const series = createSeries(storage);

// Each takes about 50 ms on Hermes, so they take turns with the interface.
const inTurn = pLimit(1);

export const verifyEcdsa: VerifyEcdsa = (point, signature, message) =>
  inTurn(async () => {
    await yieldIfBusy();
    // WebCrypto, which signs in browsers, gives a high S half of the time.
    return p256.verify(signature, message, point, { lowS: false });
  });
