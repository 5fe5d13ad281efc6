import { randomBytes } from "node:crypto";

import { BlobWriter, Uint8ArrayReader, ZipWriter } from "@zip.js/zip.js";
import fc from "fast-check";

import { aCheckSet, pickOf } from "../../jest/checking";
import { sha256 } from "../../jest/fixtures";
import { blobFile } from "./blob-file";
import { openZip } from "./open-zip";

const zipOf = async (entries, level = 0) => {
  const writer = new ZipWriter(new BlobWriter(), { level, useWebWorkers: false });
  for (const { name, bytes } of entries) await writer.add(name, new Uint8ArrayReader(bytes));
  return new File([await writer.close()], "set.zip");
};

const entriesOf = (shapes) =>
  shapes.map(([size, nameLength], at) => ({
    name: `${"n".repeat(nameLength)}${at}.jpg`,
    bytes: new Uint8Array(randomBytes(size)),
  }));

test("stored and compressed entries of any size and name come out whole, in whatever order they are opened", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(fc.constantFrom(0, 1, 900, 200_000, 262_144, 600_000), fc.constantFrom(0, 2000)),
        { minLength: 1, maxLength: 8 },
      ),
      fc.boolean(),
      fc.constantFrom(0, 6),
      async (shapes, backwards, level) => {
        const entries = entriesOf(shapes);
        const picks = await openZip(blobFile(await zipOf(entries, level)), {});
        const pairs = entries.map((entry, at) => [entry, picks[at]]);
        for (const [{ name, bytes }, pick] of backwards ? pairs.reverse() : pairs) {
          const file = await pick.open();
          expect([file.name, file.size]).toEqual([name, bytes.length]);
          expect(sha256(await file.read(0, file.size + 1))).toBe(sha256(bytes));
          expect(await file.sha256()).toBe(sha256(bytes));
          expect(sha256(new Uint8Array(await file.content.arrayBuffer()))).toBe(sha256(bytes));
        }
      },
    ),
    { seed: 14, numRuns: 30 },
  ));

test("a hundred small entries are read and hashed from one slice of the ZIP", async () => {
  const entries = entriesOf(Array(100).fill([3000, 30]));
  const zip = await zipOf([...entries, ...entriesOf([[600_000, 0]])]);
  const picks = (await openZip(blobFile(zip), {})).slice(0, 100);
  const slice = jest.spyOn(zip, "slice");
  const hashes = await Promise.all(picks.map(async ({ open }) => (await open()).sha256()));
  expect(hashes).toEqual(entries.map(({ bytes }) => sha256(bytes)));
  expect(slice).toHaveBeenCalledTimes(1);
});

const LARGE = 33 * 1024 * 1024;
const patterned = (size) => new Uint8Array(Buffer.alloc(size, randomBytes(10_007)));

test("a large compressed entry is read at both ends and hashed with no copy, and can be left", async () => {
  const bytes = patterned(LARGE);
  const [pick] = await openZip(blobFile(await zipOf([{ name: "a.mp4", bytes }], 6)), {});
  const file = await pick.openToRead();
  for (const offset of [0, 1_000_001, LARGE - 5, LARGE + 1])
    expect(sha256(await file.read(offset, 300_000))).toBe(
      sha256(bytes.subarray(offset, offset + 300_000)),
    );
  expect(await file.sha256()).toBe(sha256(bytes));
  expect(await (await pick.open()).sha256()).toBe(sha256(bytes));
  const leaving = new AbortController();
  await expect(
    file.sha256({ signal: leaving.signal, onProgress: () => leaving.abort() }),
  ).rejects.toMatchObject({ name: "AbortError" });
});

test.each([
  [9000, 8999],
  [9000, 9001],
  [LARGE, LARGE - 1],
  [LARGE, LARGE + 1],
])("a compressed entry of %d bytes that is stated as %d cannot be read", async (size, stated) => {
  const zip = Buffer.from(
    await (await zipOf([{ name: "a.mp4", bytes: patterned(size) }], 6)).arrayBuffer(),
  );
  zip.writeUInt32LE(stated, zip.lastIndexOf("a.mp4") - 22);
  const { rows } = await aCheckSet().add([pickOf("set.zip", zip)]);
  expect(rows).toEqual([{ name: "a.mp4", problem: "cannotRead" }]);
});
