import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { checkSums, unzip } from "../jest/judges";
import { PAGE_PATH } from "../verifier/page-path";
import { chromiumFor, eventually } from "./support/browser";

const open = chromiumFor();

const withPhotos = async (count) => {
  const app = await open();
  await app.keepSending();
  for (let photo = 0; photo < count; photo += 1) await app.press("shutter");
  await eventually(async () => expect(await app.storage.names()).toHaveLength(count * 3));
  await app.press("open-gallery");
  return app;
};

const selectAll = async (app) => {
  await app.press("capture-tile", { delay: 800 });
  await app.press("select-all");
};

test("check 3: one changed byte in the exported file gives Mismatch", async () => {
  const app = await withPhotos(1);
  await app.press("capture-tile");
  await app.expectText(
    "capture-facts",
    /UTC\+05:45.*51\.477880, -0\.001470.*fresh.*Age of fix:\d s.*±5 m.*back.*1\.0x.*SHA-256:[0-9a-f]{64}/,
  );
  const [file, manifest] = [await app.download("share-file"), await app.download("share-manifest")];
  await app.press("verify-capture");
  await app.expectText("verdict", "Match");
  await app.expectText("toast", "Match");

  const bytes = readFileSync(file);
  bytes[bytes.length - 100] ^= 1;
  writeFileSync(file, bytes);
  await app.pick("verify-pick", [file]);
  await app.expectText("verify-problem", /No manifest was picked/);
  await app.pick("verify-pick", [manifest]);
  await app.expectText("verdict", "Mismatch");
  expect(await app.all("verdict-reason").textContent()).toMatch(/changed or damaged/);
});

test("check 8: select all, delete and confirm leaves the empty state", async () => {
  const app = await withPhotos(3);
  // What Chromium leaves of a write when it crashes.
  await app.page.evaluate(
    async (name) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("captures");
      await folder.getFileHandle(`${name}.part.crswap`, { create: true });
    },
    (await app.storage.names())[0],
  );
  await selectAll(app);
  await app.press("delete-selected");
  await app.expectText("dialog", /Delete 3 captures/);
  await app.press("confirm");
  await app.page.getByText("No captures yet").waitFor();
  expect(await app.storage.names()).toEqual([]);
  await app.page.getByText("Back to camera").click();
  await app.all("shutter").waitFor();
});

test("check 9: a file deleted outside the app is gone from the gallery, with a toast", async () => {
  const app = await withPhotos(2);
  await app.press("back");
  await app.storage.remove((await app.storage.names())[0]);
  await app.press("open-gallery");
  await app.expectText("toast", "1 item removed");
  expect(await app.all("capture-tile").count()).toBe(1);
});

test("a tenant's day: 80 photos, one ZIP, checked by sha256sum and on the verifier page", async () => {
  const app = await withPhotos(80);
  const times = await app
    .all("capture-tile")
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  expect(times).toEqual([...times].sort().reverse());
  const widths = await eventually(async () => {
    const drawn = await app.page
      .locator('[data-testid="capture-tile"] img')
      .evaluateAll((images) => images.map((image) => image.naturalWidth));
    expect(drawn.filter(Boolean).length).toBeGreaterThan(15);
    return drawn;
  });
  expect(Math.max(...widths)).toBe(400);

  await selectAll(app);
  const folder = unzip(await app.download("share-selected"));
  expect(checkSums(folder).match(/: OK/g)).toHaveLength(80);

  const lawyer = await open({ path: pathToFileURL(PAGE_PATH).href, offline: true });
  await lawyer.pick(
    "verify-pick",
    readdirSync(folder).map((name) => join(folder, name)),
  );
  await lawyer.expectText("verify-summary", "Match: 80. Mismatch: 0. Not checked: 0.");
  expect(await lawyer.all("verdict").count()).toBe(80);
});
