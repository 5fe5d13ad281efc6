import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { scratchFolder, sha256sum } from "../../../jest/judges";
import { disk, File } from "../../../jest/phone/file-system";
import { cacheFile, phone } from "../../../jest/phone/phone";
import { utf8 } from "../../evidence";
import { pickFiles } from "../pickers/file-picker";
import { pickFromPhotos } from "../pickers/photo-picker";
import { shareFile } from "../share/share";
import { discardPicked, pickedFile, takeTemporary } from "./files";
import { captureFolder } from "./folders";
import { writeInPieces } from "./phone-writer";

const MB = 1024 * 1024;

const filesOnPhone = () =>
  readdirSync(disk.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

test("a long clip is hashed in pieces, with progress, and can be left midway", async () => {
  const uri = cacheFile(Buffer.alloc(65 * MB, "seven b"));
  const file = pickedFile({ uri, name: "long.mp4" });
  const seen = [];
  const hash = await file.sha256({ onProgress: (done) => seen.push(done / MB) });
  expect([hash, seen]).toEqual([sha256sum(fileURLToPath(uri)), [16, 32, 48, 64, 65]]);

  const leaving = new AbortController();
  const onProgress = jest.fn(() => leaving.abort());
  await expect(file.sha256({ signal: leaving.signal, onProgress })).rejects.toThrow("Cancelled");
  expect([onProgress.mock.calls.length, phone.hashes.size]).toEqual([1, 0]);
});

test("parts and appends land in order, and a disk that fills under them gives an error", async () => {
  await captureFolder.write("a", [utf8("1"), utf8("2")]);
  await captureFolder.append("a", utf8("3"));
  expect(readFileSync(join(disk.root, "documents/captures/a"), "utf8")).toBe("123");

  let writesLeft = 1;
  disk.beforeWrite = () => {
    if (writesLeft-- <= 0) throw new Error("No space left on device");
  };
  await expect(captureFolder.write("b", [utf8("1"), utf8("2")])).rejects.toThrow("No space");
  await expect(captureFolder.append("a", utf8("4"))).rejects.toThrow("No space");
  expect(disk.crashes).toEqual([]);
});

test("files are made and removed without the calls that hold the JS thread", async () => {
  const holding = ["create", "delete"].map((call) => jest.spyOn(File.prototype, call));
  await captureFolder.write("empty", []);
  await writeInPieces("captures", "pieces", (write) => write(utf8("1")));
  expect(await takeTemporary(cacheFile("2"))).toHaveLength(1);
  expect(filesOnPhone().sort()).toEqual(["empty", "pieces"]);
  for (const name of ["empty", "pieces", "absent"]) await captureFolder.remove(name);
  expect([filesOnPhone(), holding.flatMap(({ mock }) => mock.calls)]).toEqual([[], []]);
  holding.forEach((spy) => spy.mockRestore());
});

test("a photo is shared under its own name, and no copy outlives it", async () => {
  await captureFolder.write("a.jpg", [utf8("photo")]);
  const photo = await captureFolder.open("a.jpg");
  await shareFile(photo, "image/jpeg");
  await captureFolder.remove("a.jpg");
  expect([phone.shared, filesOnPhone()]).toEqual([[photo.content], []]);
});

test.each([
  ["Photos", pickFromPhotos],
  ["Files", pickFiles],
])("no copy of what was picked from %s outlives its use", async (_source, pick) => {
  const original = join(scratchFolder(), "logo.png");
  writeFileSync(original, "logo");
  phone.picked = [{ uri: pathToFileURL(original).href, name: "logo.png" }];
  const [picked] = await pick(false);
  expect([picked.name, await picked.sha256()]).toEqual(["logo.png", sha256sum(original)]);
  await discardPicked([picked]);
  expect(filesOnPhone()).toEqual([]);
});
