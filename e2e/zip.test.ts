import { readFileSync } from "node:fs";
import { basename } from "node:path";

import { sha256 } from "../jest/fixtures";
import { checkSums, readByAll, unzip } from "../jest/judges";
import { PAGE_PATH } from "../verifier/page-path";
import { chromiumFor, controlsOf, eventually } from "./support/browser";

const open = chromiumFor();

const exported = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle("exports", { create: true })).keys());
  });

const selectAll = async (app) => {
  await app.press("capture-tile", { delay: 900 });
  await app.press("select-all");
};

const deleteSelected = async (app) => {
  await app.press("delete-selected");
  await app.press("confirm");
  await eventually(async () => expect(await app.storage.names()).toEqual([]));
};

const withPhotos = async (count, options) => {
  const app = await open(options);
  for (let taken = 0; taken < count; taken += 1) await app.shoot();
  await app.press("open-gallery");
  await selectAll(app);
  return app;
};

test("with the network gone the ZIP still holds the page, and unzip, Python and Java read it", async () => {
  const app = await withPhotos(2);
  await app.context.setOffline(true);
  const path = await app.download("share-selected");
  const read = readByAll(path);
  expect(read).toEqual({ unzip: read.unzip, python: read.unzip, java: read.unzip });
  expect(read.java).toHaveLength(7);
  expect(read.java).toContain(`${sha256(readFileSync(PAGE_PATH))}  VERIFY.html`);
  expect(checkSums(unzip(path)).match(/: OK/g)).toHaveLength(2);
});

test("a file that is read in several pieces goes in whole, and is free to be deleted afterwards", async () => {
  const app = await withPhotos(1);
  const [manifestName] = await app.storage.manifests();
  await app.page.evaluate(
    async (name) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("captures");
      const writable = await (
        await folder.getFileHandle(name)
      ).createWritable({ keepExistingData: true });
      for (const position of [17e6, 35e6])
        await writable.write({ type: "write", position, data: "more" });
      await writable.close();
    },
    manifestName.replace(".manifest.json", ""),
  );
  const { path, manifest } = await app.storage.capture(manifestName);
  expect(readByAll(await app.download("share-selected")).java).toContain(
    `${sha256(readFileSync(path))}  ${manifest.fileName}`,
  );
  await deleteSelected(app);
});

test("a ZIP outlasts a deletion and another tab's launch, and a launch minutes later removes it", async () => {
  const app = await withPhotos(1);
  const name = basename(await app.download("share-selected"));
  await deleteSelected(app);

  const other = await app.context.newPage();
  await other.goto(app.url);
  await controlsOf(other).press("open-gallery");
  expect(await exported(other)).toContain(name);

  await other.clock.setSystemTime(Date.now() + 6 * 60_000);
  await other.reload();
  await eventually(async () => expect(await exported(other)).toEqual([]));
});
