import { readFileSync } from "node:fs";

import { aSnapshot } from "../../../jest/fixtures";
import { emptyDisk, startRun } from "../../../jest/memory-capture-deps";
import { inBatches, planBundle } from "./bundle";

const page = Buffer.from("<html>");
const hostedPage = "https://check.example/";

let disk, run;
beforeEach(async () => {
  run = startRun((disk = emptyDisk()));
  for (const kind of ["photo", "video", "photo"])
    await run.queue.take(aSnapshot({ kind }), run.camera("frame"));
});

const plan = (extras = {}) => planBundle(run.index.all(), extras);
const textOf = (wanted, extras) =>
  Buffer.from(plan(extras).find(({ name }) => name === wanted).bytes).toString();

test("it lists the originals, their manifests, the sums, the note, and the page if one is given", () => {
  const stored = [...disk.files.keys()].filter((name) => !name.endsWith(".thumb"));
  const names = (extras) =>
    plan(extras)
      .map(({ name }) => name)
      .sort();
  const always = [...stored, "HOW-TO-CHECK.txt", "SHA256SUMS"];
  expect(names()).toEqual([...always].sort());
  expect(names({ page })).toEqual([...always, "VERIFY.html"].sort());
});

test("a file altered since its capture is listed with the hash that it had", () => {
  const { fileName, sha256 } = run.index.all()[0];
  disk.files.set(fileName, Buffer.from("altered"));
  expect(textOf("SHA256SUMS")).toContain(`${sha256}  ${fileName}\n`);
});

test.each([
  [{ page }, /^Open VERIFY\.html in a browser and give it this ZIP\./],
  [{ page, hostedPage }, /^Open VERIFY\.html[^]*at https:\/\/check\.example\/\r\n/],
  [{ hostedPage }, /^Open https:\/\/check\.example\/ in a browser and give it this ZIP\./],
  [{}, /^Ask the sender for the verifier page/],
])("the note starts with the way to the page, and keeps the commands (%#)", (extras, start) => {
  const note = textOf("HOW-TO-CHECK.txt", extras);
  expect(note).toMatch(start);
  expect(note).toMatch(/Get-Content SHA256SUMS.*Get-FileHash[^]*certutil[^]*shasum[^]*sha256sum/);
});

test("the note says what the manual says a match proves", () => {
  const claim = "the picture, its EXIF and every fact in the manifest are as that key signed them";
  expect(readFileSync("docs/checking.md", "utf8")).toContain(claim);
  expect(textOf("HOW-TO-CHECK.txt").replace(/\s+/g, " ")).toContain(claim);
});

test("batches keep the order, are bounded in count and bytes, and leave a large file alone", () => {
  const sizes = [...Array(150).fill(10), 2e9, 5, 20e6, 20e6];
  const batches = inBatches(sizes.map((size) => ({ size })));
  expect(batches.flat().map(({ size }) => size)).toEqual(sizes);
  expect(batches.map(({ length }) => length)).toEqual([100, 50, 1, 2, 1]);
});
