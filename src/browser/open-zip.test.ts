import { randomBytes } from "node:crypto";

import { BlobWriter, Uint8ArrayReader, ZipWriter } from "@zip.js/zip.js";
import fc from "fast-check";

import { sha256 } from "../../jest/fixtures";
import { blobFile } from "./blob-file";
import { openZip } from "./open-zip";

const storedZip = async (entries) => {
  const writer = new ZipWriter(new BlobWriter(), { level: 0, useWebWorkers: false });
  for (const { name, bytes } of entries) await writer.add(name, new Uint8ArrayReader(bytes));
  return new File([await writer.close()], "set.zip");
};

const entriesOf = (shapes) =>
  shapes.map(([size, nameLength], at) => ({
    name: `${"n".repeat(nameLength)}${at}.jpg`,
    bytes: new Uint8Array(randomBytes(size)),
  }));

test("stored entries of any size and name come out whole, in whatever order they are opened", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(fc.constantFrom(0, 1, 900, 200_000, 262_144, 600_000), fc.constantFrom(0, 2000)),
        { minLength: 1, maxLength: 8 },
      ),
      fc.boolean(),
      async (shapes, backwards) => {
        const entries = entriesOf(shapes);
        const picks = await openZip(blobFile(await storedZip(entries)), {});
        const pairs = entries.map((entry, at) => [entry, picks[at]]);
        for (const [{ name, bytes }, pick] of backwards ? pairs.reverse() : pairs) {
          const file = await pick.open();
          expect([file.name, file.size]).toEqual([name, bytes.length]);
          expect(sha256(await file.read(0, file.size + 1))).toBe(sha256(bytes));
          expect(sha256(new Uint8Array(await file.content.arrayBuffer()))).toBe(sha256(bytes));
        }
      },
    ),
    { seed: 14, numRuns: 30 },
  ));

test("a hundred small entries are read and hashed from one slice of the ZIP", async () => {
  const entries = entriesOf(Array(100).fill([3000, 30]));
  const zip = await storedZip([...entries, ...entriesOf([[600_000, 0]])]);
  const picks = (await openZip(blobFile(zip), {})).slice(0, 100);
  const slice = jest.spyOn(zip, "slice");
  const hashes = await Promise.all(picks.map(async ({ open }) => (await open()).sha256()));
  expect(hashes).toEqual(entries.map(({ bytes }) => sha256(bytes)));
  expect(slice).toHaveBeenCalledTimes(1);
});
