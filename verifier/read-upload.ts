import { createHash } from "node:crypto";
import type { IncomingMessage } from "node:http";
import type { Readable } from "node:stream";

import busboy from "busboy";

import { EDGE_BYTES, embeddedFacts } from "../src/evidence/file/embedded-facts";
import { UPLOAD_FIELDS } from "../src/evidence/verify/online-reply";
import {
  type ManifestReading,
  MAX_MANIFEST_BYTES,
  readManifest,
} from "../src/evidence/verify/read-manifest";
import type { ExaminedFile } from "../src/evidence/verify/verdict";

export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const tooLarge = (maxBytes: number): Refusal =>
  new Refusal(413, `The upload is over the limit of ${maxBytes} bytes.`);

/** Keeps the first `limit` bytes that it is given. */
const firstBytes = (limit: number): { add(chunk: Buffer): void; bytes(): Buffer<ArrayBuffer> } => {
  const chunks: Buffer[] = [];
  let length = 0;
  return {
    add: (chunk) => {
      if (length >= limit) return;
      chunks.push(chunk);
      length += chunk.length;
    },
    bytes: () => Buffer.concat(chunks, Math.min(length, limit)),
  };
};

/** Hashes the file as it streams past, keeping only its two ends. */
const examineStream = (
  stream: Readable,
  name: string,
  onDone: (file: ExaminedFile) => void,
): void => {
  const hash = createHash("sha256");
  const head = firstBytes(EDGE_BYTES);
  const last: Buffer[] = [];
  let [size, lastLength] = [0, 0];
  stream.on("data", (chunk: Buffer) => {
    hash.update(chunk);
    head.add(chunk);
    size += chunk.length;
    last.push(chunk);
    lastLength += chunk.length;
    while (lastLength - (last[0]?.length ?? 0) >= EDGE_BYTES)
      lastLength -= last.shift()?.length ?? 0;
  });
  stream.on("end", () => {
    const edges = { head: head.bytes(), tail: Buffer.concat(last).subarray(-EDGE_BYTES) };
    onDone({ name, size, sha256: hash.digest("hex"), ...embeddedFacts(edges) });
  });
};

export type Upload = { file: ExaminedFile; manifest: ManifestReading };

/** Reads the two parts of an upload, in either order. Nothing touches the disk. */
export const readUpload = (request: IncomingMessage, maxBytes: number): Promise<Upload> =>
  new Promise((resolve, reject) => {
    const malformed = (): void =>
      reject(
        new Refusal(
          400,
          `Send multipart/form-data with one file in "${UPLOAD_FIELDS.file}" and one in "${UPLOAD_FIELDS.manifest}".`,
        ),
      );
    let parser: busboy.Busboy;
    try {
      parser = busboy({ headers: request.headers, defParamCharset: "utf8", limits: { files: 2 } });
    } catch {
      return malformed();
    }

    const upload: Partial<Upload> = {};
    parser.on("file", (field, stream, { filename }) => {
      stream.on("error", malformed);
      if (field === UPLOAD_FIELDS.file)
        return examineStream(stream, filename ?? "", (file) => (upload.file = file));
      if (field !== UPLOAD_FIELDS.manifest) return void stream.resume();
      const text = firstBytes(MAX_MANIFEST_BYTES + 1);
      stream.on("data", text.add).on("end", () => (upload.manifest = readManifest(text.bytes())));
    });
    parser.on("error", malformed).on("filesLimit", malformed);
    parser.on("close", () =>
      upload.file && upload.manifest
        ? resolve({ file: upload.file, manifest: upload.manifest })
        : malformed(),
    );

    // A chunked upload states no length, so it is counted.
    let received = 0;
    request.on("data", ({ length }: Buffer) => {
      if ((received += length) > maxBytes) reject(tooLarge(maxBytes));
    });
    request.on("error", malformed).pipe(parser);
  });
