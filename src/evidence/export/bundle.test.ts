import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { aSnapshot } from "../../../jest/fixtures";
import { checkSums, scratchFile, unzip } from "../../../jest/judges";
import { emptyDisk, startRun } from "../../../jest/memory-capture-deps";
import { bundleRefusal, planBundle, writeBundle } from "./bundle";

let disk, run;
beforeEach(async () => {
  run = startRun((disk = emptyDisk()));
  for (const kind of ["photo", "video", "photo"])
    await run.queue.take(aSnapshot({ kind }), run.camera("frame"));
});

const plan = () => planBundle(run.deps.folder, run.index.all());

const zip = async (onWrite = () => {}, signal = new AbortController().signal) => {
  const chunks = [];
  const write = async (bytes) => onWrite(chunks.push(Buffer.from(bytes)));
  const complete = await writeBundle(await plan(), {
    write,
    chunkBytes: 500,
    signal,
    onProgress: () => {},
  });
  return { complete, bytes: Buffer.concat(chunks) };
};

test("the ZIP holds the exact bytes, has the planned size, and sha256sum accepts its sums", async () => {
  const { bytes } = await zip();
  expect(bytes.length).toBe((await plan()).sizeBytes);
  const folder = unzip(scratchFile("all.zip", bytes));
  const stored = [...disk.files.keys()].filter((name) => !name.endsWith(".thumb"));
  expect(readdirSync(folder).sort()).toEqual([...stored, "HOW-TO-CHECK.txt", "SHA256SUMS"].sort());
  for (const name of stored)
    expect(readFileSync(join(folder, name)).equals(disk.files.get(name))).toBe(true);
  expect(checkSums(folder).match(/: OK/g)).toHaveLength(3);
  expect(readFileSync(join(folder, "HOW-TO-CHECK.txt"), "utf8")).toMatch(
    /Windows[^]*macOS[^]*Linux/,
  );
});

test("a file altered since its capture fails the sums", async () => {
  disk.files.set(run.index.all()[0].fileName, Buffer.from("altered"));
  const folder = unzip(scratchFile("all.zip", (await zip()).bytes));
  expect(() => checkSums(folder)).toThrow(/did NOT match/);
});

test("cancelling stops it early", async () => {
  const cancel = new AbortController();
  const { complete, bytes } = await zip(() => cancel.abort(), cancel.signal);
  expect([complete, bytes.length < 1000]).toEqual([false, true]);
});

test("too much for the format or the disk is refused beforehand", async () => {
  const bundle = await plan();
  const free = (left) => async (bytes) => bytes <= left;
  expect(await bundleRefusal(bundle, free(1e9))).toBeUndefined();
  expect(await bundleRefusal(bundle, free(bundle.sizeBytes))).toBe("zipNoSpace");
  expect(await bundleRefusal({ ...bundle, sizeBytes: 2 ** 32 }, free(Infinity))).toBe("zipTooBig");
  expect(await bundleRefusal({ ...bundle, entries: Array(65_536) }, free(Infinity))).toBe(
    "zipTooBig",
  );
});
