import { execFileSync } from "node:child_process";
import { closeSync, openSync, readFileSync, readSync, statSync, writeSync } from "node:fs";
import { join } from "node:path";

import fc from "fast-check";

import { sha256 } from "../../../jest/fixtures";
import { infoZip, pythonZip, readByAll, scratchFile, scratchFolder } from "../../../jest/judges";
import { copyPacked, readZipDirectory } from "./read-zip";
import { createZipWriter } from "./zip-writer";

const directoryOf = (zip) => readZipDirectory(zip, async () => {});

const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});
const zipAt = (path) => sourceOf(readFileSync(path));

const repacked = async (fill) => {
  const chunks = [];
  const zip = createZipWriter(async (bytes) => void chunks.push(bytes));
  await fill(zip);
  await zip.finish();
  return scratchFile("repacked.zip", Buffer.concat(chunks));
};

const python = (code, path) =>
  execFileSync("python3", ["-c", `import sys,zipfile;z=zipfile.ZipFile(sys.argv[1]);${code}`, path])
    .toString()
    .trim();

test("entries of several ZIPs, also with ZIP64 fields or descriptors, join into one that all can read", async () => {
  const [text, folder] = ["words ".repeat(500), scratchFolder()];
  scratchFile("a", text, folder);
  const sources = [
    pythonZip([["a", text, "stored"]]),
    ...[["-9"], ["-fz"], ["-fd"]].map((flags) => infoZip(folder, ...flags)),
  ].map(zipAt);
  const path = await repacked(async (zip) => {
    for (const [at, source] of sources.entries())
      await zip.copy(source, { ...(await directoryOf(source))[0], name: `${at}.txt` });
  });
  const lines = sources.map((_, at) => `${sha256(Buffer.from(text))}  ${at}.txt`);
  expect(readByAll(path)).toEqual({ unzip: lines, python: lines, java: lines });
});

test("more than 65,535 entries are written and read", async () => {
  const source = zipAt(pythonZip([["a", "x", "stored"]]));
  const [entry] = await directoryOf(source);
  const path = await repacked(async (zip) => {
    for (let at = 0; at < 66_000; at += 1) await zip.copy(source, { ...entry, name: `${at}` });
  });
  expect(python("print(len(z.namelist()), z.read('65999'))", path)).toBe("66000 b'x'");
  expect(execFileSync("unzip", ["-p", path, "65999"]).toString()).toBe("x");
  expect(await directoryOf(zipAt(path))).toHaveLength(66_000);
});

test("an entry over 4 GB, and one after it, are written and read", async () => {
  const small = zipAt(pythonZip([["after", "x", "stored"]]));
  const [entry] = await directoryOf(small);
  const [size, zeros] = [2 ** 32 + 2 ** 22, new Uint8Array(2 ** 22)];
  const large = { read: async (offset, length) => (offset ? zeros : small.read(0, length)) };

  // The zeros are left as a hole in the file.
  const path = join(scratchFolder(), "large.zip");
  const descriptor = openSync(path, "w+");
  let position = 0;
  const zip = createZipWriter(async (bytes) => {
    if (bytes !== zeros) writeSync(descriptor, bytes, 0, bytes.length, position);
    position += bytes.length;
  });
  await zip.copy(large, { ...entry, name: "large", size, packedSize: size });
  await zip.copy(small, entry);
  await zip.finish();

  expect(python("print(z.getinfo('large').file_size, z.read('after'))", path)).toBe(`${size} b'x'`);
  const written = {
    size: statSync(path).size,
    read: async (offset, length) => {
      const bytes = Buffer.alloc(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
  };
  const [first, second] = await directoryOf(written);
  const chunks = [];
  await copyPacked(written, second, async (chunk) => void chunks.push(chunk));
  closeSync(descriptor);
  expect([first.size, first.packedSize, chunks.join()]).toEqual([size, size, "x"]);
});

test("a ZIP that is cut short or has bytes changed gives entries or a refusal, and never throws", async () => {
  const whole = readFileSync(pythonZip(["a", "b/c"].map((name) => [name, name.repeat(20)])));
  for (let length = 0; length < whole.length; length += 1)
    expect(await directoryOf(sourceOf(whole.subarray(0, length)))).toBe("zipDamaged");
  const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(changes, async (some) => {
      const bytes = Buffer.from(whole);
      for (const [at, value] of some) bytes[at] = value;
      const found = await directoryOf(sourceOf(bytes));
      expect(Array.isArray(found) || ["zipDamaged", "zipTooLarge"].includes(found)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
