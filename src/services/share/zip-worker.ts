import { configure, Reader, ZipWriter } from "@zip.js/zip.js/lib/zip-core.js";
import { expose, proxy } from "comlink";
import { createCRC32 } from "hash-wasm";

import type { BundleEntry } from "../../evidence/export/bundle";
import type { Bytes } from "../../evidence/ports";
import { STORED } from "../../evidence/zip/zip-format";
import { browserDirectory } from "../files/browser-paths";

/** A file up to this size is read once. A larger one is read in such pieces, twice. */
const PIECE_BYTES = 16 * 1024 * 1024;
/** What zip.js handles at a time. It must divide a piece. */
const CHUNK_BYTES = 8 * 1024 * 1024;

/** Only workers have these, so the DOM typings lack them. */
type SyncHandle = { write(bytes: Uint8Array): number; close(): void };
type WorkerFileHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<SyncHandle> };

configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

const readPiece = (content: Blob, start: number) => ({
  start,
  buffer: content.slice(start, start + PIECE_BYTES).arrayBuffer(),
});

/** Serves a file from one piece at a time. It starts on the first at once. */
class PieceReader extends Reader<Blob> {
  private readonly content: Blob;
  private piece: ReturnType<typeof readPiece>;

  constructor(content: Blob) {
    super(content);
    this.content = content;
    this.size = content.size;
    this.piece = readPiece(content, 0);
  }

  override async readUint8Array(offset: number, length: number): Promise<Bytes> {
    const within = offset % PIECE_BYTES;
    if (this.piece.start !== offset - within) this.piece = readPiece(this.content, offset - within);
    return new Uint8Array(await this.piece.buffer).subarray(within, within + length);
  }
}

const start = async (name: string, onBytes: (done: number) => void) => {
  const captures = await browserDirectory("captures");
  const hasher = await createCRC32();
  const directory = await browserDirectory("exports");
  const file = (await directory.getFileHandle(name, { create: true })) as WorkerFileHandle;
  const handle = await file.createSyncAccessHandle();
  const cancelling = new AbortController();

  // Each byte is passed twice: for its checksum, and into the ZIP.
  let [passed, reported] = [0, 0];
  const report = (): void => void onBytes((reported = passed) / 2);
  const count = (bytes: number): void => {
    cancelling.signal.throwIfAborted();
    passed += bytes;
    if (passed - reported >= PIECE_BYTES) report();
  };

  const output = new WritableStream<Uint8Array>({
    write: (bytes) => {
      count(bytes.length);
      if (handle.write(bytes) !== bytes.length)
        throw new DOMException("The ZIP was cut short", "QuotaExceededError");
    },
  });
  const zip = new ZipWriter(output);

  const crcOf = async (reader: PieceReader): Promise<number> => {
    hasher.init();
    for (let at = 0; at < reader.size; at += PIECE_BYTES) {
      const piece = await reader.readUint8Array(at, PIECE_BYTES);
      hasher.update(piece);
      count(piece.length);
    }
    return parseInt(hasher.digest("hex"), 16);
  };

  // Opened here, since collecting thousands of File objects would hold up the page.
  const open = async ({ name, bytes }: BundleEntry) => {
    const content = bytes
      ? new Blob([bytes])
      : await (await captures.getFileHandle(name)).getFile();
    return [name, new PieceReader(content)] as const;
  };

  const addAll = async (readers: (readonly [string, PieceReader])[]): Promise<void> => {
    // With its checksum known beforehand an entry needs no data descriptor, which Java refuses.
    for (const [member, reader] of readers)
      await zip.add(member, reader, {
        passThrough: true,
        compressionMethod: STORED,
        uncompressedSize: reader.size,
        crc32: await crcOf(reader),
        dataDescriptor: false,
      });
    report();
  };
  let adding = Promise.resolve();

  return proxy({
    /** Starts reading these at once, and writes them after those of earlier calls. */
    add: (entries: BundleEntry[]): Promise<void> =>
      (adding = Promise.all([Promise.all(entries.map(open)), adding]).then(([readers]) =>
        addAll(readers),
      )),
    finish: async (): Promise<void> => void (await zip.close()),
    cancel: (): void => cancelling.abort(),
    close: (): void => handle.close(),
  });
};

const zipper = { ready: (): void => undefined, start };

export type Zipper = typeof zipper;

expose(zipper);
