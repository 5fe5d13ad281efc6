import { expose, proxy } from "comlink";
import { createCRC32 } from "hash-wasm";

import type { BundleEntry } from "../../evidence/export/bundle";
import type { Bytes } from "../../evidence/ports";
import { STORED } from "../../evidence/zip/zip-format";
import { createZipWriter, zipTime } from "../../evidence/zip/zip-writer";
import { browserDirectory } from "../files/browser-paths";
import { openSyncFile } from "../files/sync-handle";

/** A file up to this size is read once. A larger one is read in such pieces, twice. */
const PIECE_BYTES = 16 * 1024 * 1024;

type Member = {
  name: string;
  size: number;
  eachPiece(take: (piece: Bytes) => unknown): Promise<void>;
};

const readPiece = async (content: Blob, start: number): Promise<Bytes> =>
  new Uint8Array(await content.slice(start, start + PIECE_BYTES).arrayBuffer());

/** Opened here, since collecting thousands of File objects would hold up the page. */
const openMember = async (
  captures: FileSystemDirectoryHandle,
  { name, bytes }: BundleEntry,
): Promise<Member> => {
  const content = bytes ? new Blob([bytes]) : await (await captures.getFileHandle(name)).getFile();
  const first = await readPiece(content, 0);
  return {
    name,
    size: content.size,
    eachPiece: async (take) => {
      await take(first);
      for (let at = PIECE_BYTES; at < content.size; at += PIECE_BYTES)
        await take(await readPiece(content, at));
    },
  };
};

const start = async (name: string, onBytes: (done: number) => void) => {
  const [hasher, captures, file] = await Promise.all([
    createCRC32(),
    browserDirectory("captures"),
    openSyncFile("exports", name),
  ]);
  const modified = zipTime(new Date());
  const cancelling = new AbortController();

  // Each byte is passed twice: for its checksum, and into the ZIP.
  let [passed, reported] = [0, 0];
  const report = (): void => void onBytes((reported = passed) / 2);
  const count = ({ length }: Bytes): void => {
    cancelling.signal.throwIfAborted();
    passed += length;
    if (passed - reported >= PIECE_BYTES) report();
  };
  const zip = createZipWriter(async (bytes) => {
    count(bytes);
    file.write(bytes);
  });

  const addAll = async (members: Member[]): Promise<void> => {
    for (const { name, size, eachPiece } of members) {
      hasher.init();
      await eachPiece((piece) => {
        count(piece);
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
      const opening = Promise.all(entries.map((entry) => openMember(captures, entry)));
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
