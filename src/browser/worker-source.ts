import type { Bytes } from "../evidence/ports";

/** A worker's buffer, of which only the part that has been used takes memory. */
const BUFFER_BYTES = 32 * 1024 * 1024;
/** A piece is expanded whole before its size can be checked, and can grow a thousandfold. */
const PACKED_PIECE_BYTES = 64 * 1024;

export const DIGEST_BYTES = 32;

/** The reply to each is an ArrayBuffer. */
export type WorkerJob =
  /** Gives the SHA-256, followed by the first `startBytes` of the content. */
  | { hash: Blob | Bytes; startBytes: number }
  /** Gives the expanded bytes, which must be `size` long. */
  | { inflate: Bytes; size: number };

/** As text, so that it works in a page opened from disk, and with no network. An error is sent back as text. */
export const WORKER_SOURCE = `
let buffer = new ArrayBuffer(0);
const read = async (blob) => {
  const reader = blob.stream().getReader({ mode: "byob" });
  if (buffer.byteLength < blob.size) buffer = new ArrayBuffer(Math.max(blob.size, ${BUFFER_BYTES}));
  for (let done = 0; done < blob.size; ) {
    const { value } = await reader.read(new Uint8Array(buffer, done, blob.size - done));
    if (!value?.length) throw new Error("The file ended early");
    buffer = value.buffer;
    done += value.length;
  }
  await reader.cancel();
  return new Uint8Array(buffer, 0, blob.size);
};

const digest = async (content, startBytes) => {
  const bytes = content instanceof Blob ? await read(content) : content;
  const start = bytes.subarray(0, startBytes);
  const reply = new Uint8Array(${DIGEST_BYTES} + start.length);
  reply.set(new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)));
  reply.set(start, ${DIGEST_BYTES});
  return reply.buffer;
};

const expand = async (packed, size) => {
  const bytes = new Uint8Array(size);
  let taken = 0, done = 0;
  const pull = (pieces) =>
    taken < packed.length ? pieces.enqueue(packed.subarray(taken, (taken += ${PACKED_PIECE_BYTES}))) : pieces.close();
  const write = (piece) => {
    bytes.set(piece, done);
    done += piece.length;
  };
  await new ReadableStream({ pull })
    .pipeThrough(new DecompressionStream("deflate-raw"))
    .pipeTo(new WritableStream({ write }));
  if (done < size) throw new Error("An entry is smaller than its ZIP states");
  return bytes.buffer;
};

onmessage = async ({ data: { hash, startBytes, inflate, size } }) => {
  try {
    const reply = await (inflate ? expand(inflate, size) : digest(hash, startBytes));
    postMessage(reply, [reply]);
  } catch (error) {
    postMessage(String(error));
  }
};`;
