import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { infoZip, pythonZip, scratchFile, scratchFolder } from "../../../jest/judges";
import { disk } from "../../../jest/phone/file-system";
import { cacheFile, phone } from "../../../jest/phone/phone";
import { pickedFile } from "../files/files";
import { clearExports } from "../share/share-bundle";
import { discardOpenedArchives, openArchive } from "./open-archive";

const open = (bytes, options = {}) =>
  openArchive(pickedFile({ name: "set.zip", uri: cacheFile(bytes, "my set.zip") }), options);
const openMade = (entries, options) => open(readFileSync(pythonZip(entries)), options);

const contentOf = async (pick) => {
  const file = await pick.open();
  return Buffer.from(await file.read(0, file.size));
};

/** Every file on the phone but the picked ZIP. */
const leftOnPhone = () =>
  readdirSync(disk.root, { recursive: true }).filter((path) =>
    /\/(?!my set|unzipped$|exports$)[^/]+$/.test(path),
  );

test("stored and deflated entries come out whole, from folders, whatever the app's own path", async () => {
  disk.root = join(disk.root, "App Data é");
  const large = randomBytes(5 * 1024 * 1024);
  const entries = [
    ["set/large.mp4", large, "stored"],
    ["set/packed.mp4", large],
    ["set/día/note.txt", Buffer.from("words ".repeat(99))],
    ["empty", Buffer.alloc(0)],
  ];
  const picks = await openMade([["set/", "", "stored"], ...entries]);
  expect(picks.map(({ name, size }) => [name, size])).toEqual(
    entries.map(([name, bytes]) => [name, bytes.length]),
  );
  const contents = await Promise.all(picks.map(contentOf));
  expect(contents.map((bytes, at) => bytes.equals(entries[at][1]))).not.toContain(false);
  expect((await picks[2].open()).name).toBe("note.txt");
});

test.each(["stored", "deflated"])("no name of a %s entry is used as a path", async (method) => {
  const names = [
    "../x.jpg",
    "../../documents/x.jpg",
    `${disk.root}/x.jpg`,
    "..\\x.jpg",
    "x.jpg",
    "x.jpg",
    "X.JPG",
    "x.jpg/y",
    "x".repeat(999),
  ];
  const picks = await openMade(names.map((name, at) => [name, `content ${at}`, method]));
  expect(picks.map(({ name }) => name)).toEqual(names);
  expect((await Promise.all(picks.map(contentOf))).map(String)).toEqual(
    names.map((_, at) => `content ${at}`),
  );
  expect(leftOnPhone()).toEqual(
    names.map(() => expect.stringMatching(/^cache\/unzipped\/[\da-f-]{36}$/)),
  );
});

test("a damaged entry spoils only itself, and leaves nothing", async () => {
  const bytes = readFileSync(pythonZip(["bad", "good"].map((name) => [name, name.repeat(99)])));
  bytes[36] ^= 0xff;
  const [bad, good] = await open(bytes);
  await expect(bad.open()).rejects.toMatchObject({ code: "ERR_UNZIP" });
  expect(String(await contentOf(good))).toBe("good".repeat(99));
  expect(leftOnPhone()).toHaveLength(1);
});

test("a ZIP that is encrypted, damaged, past the limits or past the free space is refused unexpanded", async () => {
  const folder = scratchFolder();
  scratchFile("a.jpg", "photo", folder);
  expect(await open(readFileSync(infoZip(folder, "-P", "secret")))).toBe("zipEncrypted");

  const whole = readFileSync(infoZip(folder));
  expect(await open(whole.subarray(0, -30))).toBe("zipDamaged");

  const huge = Buffer.from(whole);
  huge.writeUInt32LE(2 ** 31, huge.indexOf("PK\x01\x02") + 24);
  expect(await open(huge)).toBe("zipTooLarge");

  disk.freeBytes = 1000;
  expect(await open(whole)).toBe("zipNoSpace");
  expect([leftOnPhone(), phone.beforeZipWork.mock.calls]).toEqual([[], []]);
});

test.each([discardOpenedArchives, clearExports])("%p removes what was extracted", async (clear) => {
  const [first, second] = await openMade([
    ["a", "one"],
    ["b", "two"],
  ]);
  await first.open();
  expect(leftOnPhone()).toHaveLength(1);
  await clear();
  await expect(second.open()).rejects.toThrow("The check was left");
  expect(leftOnPhone()).toEqual([]);
});

test("a ZIP that is opened while the last one is being removed keeps its files", async () => {
  const old = await openMade(Array.from({ length: 50 }, (_, at) => [`${at}`, "old"]));
  await Promise.all(old.map((pick) => pick.open()));
  const discarding = discardOpenedArchives();
  await (await openMade([["a", "new"]]))[0].open();
  await discarding;
  expect(leftOnPhone()).toHaveLength(1);
});

test("cancelling while an entry is being expanded leaves nothing", async () => {
  const cancel = new AbortController();
  const [pick] = await openMade([["a", "one"]], { signal: cancel.signal });
  phone.beforeZipWork.mockImplementation(() => cancel.abort());
  await expect(pick.open()).rejects.toThrow("The check was left");
  expect(leftOnPhone()).toEqual([]);
});
