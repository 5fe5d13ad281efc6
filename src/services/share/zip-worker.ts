import { expose, proxy } from "comlink";
import { createCRC32 } from "hash-wasm";

import type { BundleEntry } from "../../evidence/export/bundle";
import type { Bytes } from "../../evidence/ports";
import { STORED } from "../../evidence/zip/zip-format";
import { createZipWriter, zipTime } from "../../evidence/zip/zip-writer";
import { yieldIfBusy } from "../../utils/yield-if-busy";
import { fileHandle } from "../files/browser-paths";
import { openSyncFile, readInPieces } from "../files/sync-handle";

/** A file up to this size is read once, as a Blob. A larger one is read twice in place, which is still faster. */
const PIECE_BYTES = 256 * 1024;
const BYTES_PER_REPORT = 16 * 1024 * 1024;

type Member = {
  name: string;
  size: number;
  eachPiece(take: (piece: Bytes) => unknown): Promise<void>;
};

const bytesMember = (name: string, bytes: Bytes): Member => ({
  name,
  size: bytes.length,
  eachPiece: async (take) => void (await take(bytes)),
});

/** Opened here, since collecting thousands of File objects would hold up the page. */
const openMember = async ({ name, bytes }: BundleEntry, buffer: Bytes): Promise<Member> => {
  if (bytes) return bytesMember(name, bytes);
  const handle = await fileHandle("captures", name);
  const content = await handle.getFile();
  const { size } = content;
  return size <= PIECE_BYTES
    ? bytesMember(name, new Uint8Array(await content.arrayBuffer()))
    : { name, size, eachPiece: (take) => readInPieces(handle, size, buffer, take) };
};

const start = async (name: string, onBytes: (done: number) => void) => {
  const [hasher, file] = await Promise.all([createCRC32(), openSyncFile("exports", name)]);
  const buffer = new Uint8Array(PIECE_BYTES);
  const modified = zipTime(new Date());
  const cancelling = new AbortController();

  // Each byte is passed twice: for its checksum, and into the ZIP.
  let [passed, reported] = [0, 0];
  const report = (): void => void onBytes((reported = passed) / 2);
  const count = async ({ length }: Bytes): Promise<void> => {
    // Nothing else in a long clip waits, and a cancellation has to be heard.
    await yieldIfBusy();
    cancelling.signal.throwIfAborted();
    passed += length;
    if (passed - reported >= BYTES_PER_REPORT) report();
  };
  const zip = createZipWriter(async (bytes) => {
    await count(bytes);
    file.write(bytes);
  });

  const addAll = async (members: Member[]): Promise<void> => {
    for (const { name, size, eachPiece } of members) {
      hasher.init();
      await eachPiece(async (piece) => {
        await count(piece);
        hasher.update(piece);
      });
      const crc = parseInt(hasher.digest("hex"), 16);
      await zip.add({ name, size, packedSize: size, method: STORED, modified, crc }, eachPiece);
    }
    report();
  };
  let adding = Promise.resolve();

  return proxy({
    /** Starts reading these at once, and writes them after those of earlier calls. */
    add: (entries: BundleEntry[]): Promise<void> => {
      const opening = Promise.all(entries.map((entry) => openMember(entry, buffer)));
      return (adding = Promise.all([opening, adding]).then(([members]) => addAll(members)));
    },
    finish: zip.finish,
    cancel: (): void => cancelling.abort(),
    close: file.close,
  });
};

const zipper = { ready: (): void => undefined, start };

export type Zipper = typeof zipper;

expose(zipper);
