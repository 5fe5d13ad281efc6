import type { Numbering } from "../../validation";
import { utf8 } from "../file/text";
import type { Bytes } from "../ports";
import { encodePublicKey, encodeSignature } from "./signature";

/** Keys of earlier series that unfinished captures may still need. A keychain item is small. */
const MAX_EARLIER_KEYS = 5;

export type KeyPair<Secret> = { publicKey: string; secret: Secret };

/** Where a platform keeps its keys and its counter, and how it signs. */
export type SeriesStorage<Secret> = {
  /** Runs `work` while no other call, in any tab, is inside it. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  /** The number last given out. It is 0 in a new series. */
  readCounter(): Promise<{ publicKey: string; sequence: number } | undefined>;
  writeCounter(counter: Numbering): Promise<void>;
  readKeys(): Promise<KeyPair<Secret>[]>;
  writeKeys(keys: KeyPair<Secret>[]): Promise<void>;
  generateKey(): Promise<{ point: Bytes; secret: Secret }>;
  /** Gives the signature as 64 bytes. */
  sign(secret: Secret, message: Bytes): Promise<Bytes>;
};

/** Gives the manifest's signature for a file's hash. */
export type SignHash = (hash: string) => Promise<string>;

export type Series = {
  /** The current key. It starts a series if there is none. */
  publicKey(): Promise<string>;
  /** The next number, which is stored as used before it is given. */
  next(): Promise<{ numbering: Numbering; sign: SignHash }>;
  /** Undefined when that key is gone. */
  signerFor(publicKey: string): Promise<SignHash | undefined>;
  /** Gives the new key. Earlier keys are destroyed unless a capture is unfinished. */
  startNew(hasUnfinished: boolean): Promise<string>;
};

export const createSeries = <Secret>(storage: SeriesStorage<Secret>): Series => {
  type Current = { counter: Numbering; key: KeyPair<Secret> };

  const signerOf =
    ({ secret }: KeyPair<Secret>): SignHash =>
    async (hash) =>
      encodeSignature(await storage.sign(secret, utf8(hash)));

  // The key is stored first, so that a counter never names a key that was not.
  const start = async (earlier: KeyPair<Secret>[]): Promise<Current> => {
    const { point, secret } = await storage.generateKey();
    const key = { publicKey: encodePublicKey(point), secret };
    const counter = { publicKey: key.publicKey, sequence: 0 };
    await storage.writeKeys([...earlier.slice(-MAX_EARLIER_KEYS), key]);
    await storage.writeCounter(counter);
    return { counter, key };
  };

  // A key without its counter is never numbered again: the iOS keychain outlives an uninstall.
  const current = async (): Promise<Current> => {
    const [counter, keys] = await Promise.all([storage.readCounter(), storage.readKeys()]);
    const key = keys.find(({ publicKey }) => publicKey === counter?.publicKey);
    return counter && key ? { counter, key } : start(keys);
  };

  return {
    publicKey: () => storage.exclusively(async () => (await current()).key.publicKey),
    next: () =>
      storage.exclusively(async () => {
        const { counter, key } = await current();
        const numbering = { sequence: counter.sequence + 1, publicKey: key.publicKey };
        await storage.writeCounter(numbering);
        return { numbering, sign: signerOf(key) };
      }),
    signerFor: async (publicKey) => {
      const key = (await storage.readKeys()).find((each) => each.publicKey === publicKey);
      return key && signerOf(key);
    },
    startNew: (hasUnfinished) =>
      storage.exclusively(
        async () => (await start(hasUnfinished ? await storage.readKeys() : [])).key.publicKey,
      ),
  };
};
