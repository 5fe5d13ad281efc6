import { randomBytes } from "node:crypto";
import { existsSync, readdirSync, readFileSync, truncateSync } from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";

import * as Sharing from "expo-sharing";

import { sha256 } from "../../../jest/fixtures";
import { checkSums, readByAll, unzip } from "../../../jest/judges";
import { disk } from "../../../jest/phone/file-system";
import { phone } from "../../../jest/phone/phone";
import { PAGE_PATH } from "../../../verifier/page-path";
import { captureFolder, exportFolder } from "../files/folders";
import { clearExports, removeExportsSoon, shareBundle } from "./share-bundle";

const MINUTE = 60_000;

const store = (sizes) =>
  Promise.all(
    sizes.map(async (size, at) => {
      const fileName = `20270106T082009Z-${String(at).padStart(8, "0")}.jpg`;
      const bytes = randomBytes(size);
      await captureFolder.write(fileName, [bytes]);
      await captureFolder.write(`${fileName}.manifest.json`, [Buffer.from(`{"at":${at}}`)]);
      return { fileName, sizeBytes: size, sha256: sha256(bytes) };
    }),
  );

const share = (captures, options) =>
  shareBundle(captures, {
    onProgress: () => {},
    signal: new AbortController().signal,
    includePage: true,
    ...options,
  });

const sharedPaths = () => phone.shared.map((uri) => fileURLToPath(uri));
const stillThere = () => sharedPaths().map((path) => existsSync(path));

/** Lets time pass in small steps, between which the disk can answer. */
const pass = async (minutes) => {
  for (const end = Date.now() + minutes * MINUTE; Date.now() < end; await exportFolder.list())
    await jest.advanceTimersByTimeAsync(50);
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
afterEach(() => {
  // Ends the slice of `yieldIfBusy`, which the next test would wait for.
  jest.advanceTimersByTime(1);
  jest.useRealTimers();
});

test("unzip, Python and Java read the same files from a ZIP of several batches", async () => {
  disk.root = join(disk.root, "App Data é");
  const captures = await store([0, 9_000_000, ...Array(60).fill(300)]);
  const progress = [];
  expect(await share(captures, { onProgress: (done) => progress.push(done) })).toBe("offered");

  const [path] = sharedPaths();
  const read = readByAll(path);
  expect(read).toEqual({ unzip: read.unzip, python: read.unzip, java: read.unzip });
  expect(read.java).toHaveLength(2 * captures.length + 3);
  expect(read.java).toContain(`${sha256(readFileSync(PAGE_PATH))}  VERIFY.html`);
  expect(checkSums(unzip(path)).match(/: OK/g)).toHaveLength(captures.length);

  expect(phone.beforeZipWork).toHaveBeenCalledTimes(2);
  expect([progress, progress.at(-1)]).toEqual([[...progress].sort((a, b) => a - b), 1]);
  expect(await exportFolder.list()).toEqual([basename(path), `${basename(path)}.handed-over`]);
});

test("the page can be left out", async () => {
  await share(await store([10]), { includePage: false });
  expect(readdirSync(unzip(sharedPaths()[0]))).toEqual([
    expect.stringMatching(/\.jpg$/),
    expect.stringMatching(/\.json$/),
    "HOW-TO-CHECK.txt",
    "SHA256SUMS",
  ]);
});

test("cancelling, a full disk or a file that was cut short shares nothing and leaves nothing", async () => {
  const captures = await store(Array(60).fill(10));
  const cancel = new AbortController();
  phone.beforeZipWork.mockImplementationOnce(() => cancel.abort());
  expect(await share(captures, { signal: cancel.signal })).toBe("cancelled");
  expect(phone.beforeZipWork).toHaveBeenCalledTimes(1);

  phone.beforeZipWork.mockImplementationOnce((paths) => truncateSync(paths.at(-1), 1));
  await expect(share(captures)).rejects.toThrow("was not zipped whole");

  disk.beforeWrite = (name) => {
    if (!name.endsWith(".zip")) return;
    disk.freeBytes = 0;
    throw new Error("No space left on device");
  };
  expect([await share(captures), await share(captures)]).toEqual(["zipNoSpace", "zipNoSpace"]);
  expect([phone.shared, await exportFolder.list()]).toEqual([[], []]);
});

test("a shared ZIP outlasts a deletion, another export and a launch, and then goes by itself", async () => {
  const captures = await store([10, 20]);
  await share(captures);
  const first = readFileSync(sharedPaths()[0]);
  removeExportsSoon();
  await share(captures.slice(1));
  await clearExports();
  await pass(4);
  expect(stillThere()).toEqual([true, true]);
  expect(readFileSync(sharedPaths()[0]).equals(first)).toBe(true);

  await pass(2);
  expect(await exportFolder.list()).toEqual([]);
});

test("the time runs from when the share sheet closes", async () => {
  jest.spyOn(Sharing, "shareAsync").mockImplementationOnce(async (uri) => {
    phone.shared.push(uri);
    await jest.advanceTimersByTimeAsync(20 * MINUTE);
    await clearExports();
  });
  await share(await store([10]));
  await pass(4);
  expect(stillThere()).toEqual([true]);
});

test.each([6, -600])(
  "a launch %i minutes later removes it, and any half-made one",
  async (minutes) => {
    await share(await store([10]));
    await jest.advanceTimersByTimeAsync(0);
    await exportFolder.write("evidence-20270106T082009Z.zip", [Buffer.from("PK")]);
    jest.setSystemTime(Date.now() + minutes * MINUTE);
    await clearExports();
    expect(await exportFolder.list()).toEqual([]);
  },
);
