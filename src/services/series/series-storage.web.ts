import { createStore, get, set } from "idb-keyval";

import { P256, verifyWithWebCrypto } from "../../browser/web-ecdsa";
import { createSeries, type KeyPair, type Series, type VerifyEcdsa } from "../../evidence";
import { counterSchema } from "../../validation";

// Only IndexedDB can keep a key that no script can read. The counter is there too, since another
// tab's localStorage can be out of date even inside a lock.
const store = createStore("series", "series");
const [KEYS, COUNTER] = ["signingKeys", "counter"];

export const series: Series = createSeries<CryptoKey>({
  exclusively: async (work) => await navigator.locks.request("series", work),
  readCounter: async () => counterSchema.safeParse(await get(COUNTER, store)).data,
  writeCounter: (counter) => set(COUNTER, counter, store),
  readKeys: async () => (await get<KeyPair<CryptoKey>[]>(KEYS, store)) ?? [],
  writeKeys: (keys) => set(KEYS, keys, store),
  generateKey: async () => {
    const { publicKey, privateKey } = await crypto.subtle.generateKey(P256, false, [
      "sign",
      "verify",
    ]);
    return {
      point: new Uint8Array(await crypto.subtle.exportKey("raw", publicKey)),
      secret: privateKey,
    };
  },
  sign: async (secret, message) => new Uint8Array(await crypto.subtle.sign(P256, secret, message)),
});

export const verifyEcdsa: VerifyEcdsa = verifyWithWebCrypto;
