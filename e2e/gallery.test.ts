import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";

import { checkSums, unzip } from "../jest/judges";
import { PAGE_PATH } from "../verifier/page-path";
import { chromiumFor, eventually, pause } from "./support/browser";

const open = chromiumFor();

const withPhotos = async (count, options) => {
  const app = await open(options);
  await app.keepSending();
  for (let photo = 0; photo < count; photo += 1) await app.press("shutter");
  await eventually(async () => {
    const names = await app.storage.names();
    expect([names.filter((name) => name.endsWith(".thumb")).length, names.length]).toEqual([
      count,
      count * 3,
    ]);
  });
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
  await app.press("verify-clear");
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
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel.split(", ")[1]));
  expect(times).toEqual([...times].sort().reverse());
  const widths = await eventually(async () => {
    const drawn = await app.page
      .locator('[data-testid="capture-tile"] img')
      .evaluateAll((images) => images.map((image) => image.naturalWidth));
    expect(drawn.filter(Boolean).length).toBeGreaterThanOrEqual(12);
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

test("a damaged and a lost manifest are shown and named, and the rest is sent with its receipt", async () => {
  const app = await withPhotos(3, { viewport: { width: 360, height: 640 } });
  const [damaged, lost, whole] = await app.storage.manifests();
  await app.press("back");
  await app.storage.remove(lost);
  await app.page.evaluate(async (name) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("captures");
    await new Blob(["{"])
      .stream()
      .pipeTo(await (await folder.getFileHandle(name)).createWritable());
  }, damaged);
  await app.press("open-gallery");
  await eventually(async () => expect(await app.page.getByText("No manifest").count()).toBe(2));

  await app.press("day-heading");
  await app.expectText("selection-size", /^Size: \d+ kB$/);
  expect((await app.all("selection-size").boundingBox()).y).toBeGreaterThan(490);
  const sendRest = async (id) => {
    await app.press(id);
    for (const name of [damaged, lost])
      await app.expectText("dialog", new RegExp(basename(name, ".manifest.json")));
    return app.download("confirm");
  };
  const { manifest } = await app.storage.capture(whole);
  expect(readFileSync(await sendRest("share-receipt"), "utf8").match(/[0-9a-f]{64}/g)).toEqual([
    manifest.hash,
  ]);
  expect(checkSums(unzip(await sendRest("share-selected"))).match(/: OK/g)).toHaveLength(1);

  await app.press("delete-selected");
  await app.expectText("dialog", /Delete 3 captures.*Never exported: 2\./s);
  const border = await app
    .all("confirm")
    .evaluate((button) => getComputedStyle(button).borderColor);
  const [red, green] = border.match(/\d+/g).map(Number);
  expect(red).toBeGreaterThan(2 * green);
});

test("a gallery that is being rebuilt says so, and never that it is empty", async () => {
  const app = await withPhotos(2);
  await app.page.addInitScript(() => {
    const held = new Promise((resolve) => (window.goOn = resolve));
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (...given) => held.then(() => request(...given));
    localStorage.clear();
  });
  await app.page.goto(`${app.url}/gallery`);
  await app.expectText("rebuilding", /Rebuilding/);
  expect(await app.page.getByText("No captures yet").count()).toBe(0);
  await app.page.evaluate(() => window.goOn());
  await app.press("day-heading");
  await app.page.getByText("Selected: 2").waitFor();
});

/** Two fingers move apart from either side of a point. */
const spread = async ({ cdp }, x, y) => {
  const fingers = (gap) => [-gap, gap].map((step, id) => ({ x: x + step, y, id }));
  await cdp.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(10) });
  for (let gap = 15; gap <= 70; gap += 5) {
    await cdp.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingers(gap) });
    await pause(20);
  }
  await cdp.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};

test("a photo zooms by double click and by pinch, has neighbours, and is shared as a ZIP", async () => {
  const app = await withPhotos(2, { hasTouch: true });
  await app.press("capture-tile");
  const width = async () => (await app.all("full-size").locator("img").boundingBox()).width;
  for (const zoom of [
    () => app.page.mouse.dblclick(195, 420, { delay: 40 }),
    () => spread(app, 195, 420),
  ]) {
    await app.press("open-full-size");
    await eventually(async () => expect(await width()).toBeCloseTo(390, 0));
    await pause(300);
    await zoom();
    await eventually(async () => expect(await width()).toBeGreaterThan(600));
    await app.press("close-full-size");
  }
  await app.press("next-capture");
  await app.expectText("capture-position", "2/2");
  const [name] = checkSums(unzip(await app.download("share-bundle"))).match(/\S+\.jpg(?=: OK)/g);
  await app.expectText("capture-facts", new RegExp(name));
  await app.press("back");
  await app.all("day-heading").waitFor();
});

test("only the stamp opens the overlay editor, and its text reaches the tile and the details", async () => {
  const app = await open({ hasTouch: true });
  await app.keepSending(() => ({ accuracy: 900 }));
  await app.expectStamp(/900/);
  await app.press("viewfinder");
  const stamp = await app.all("edit-stamp").first().boundingBox();
  await spread(app, stamp.x + stamp.width / 2, stamp.y + stamp.height / 2);
  await app.expectText("zoom-value", /^[2-5]\.\dx$/);
  expect(await app.all("add-text").count()).toBe(0);

  await app.press("edit-stamp");
  await app.press("add-text");
  await app.all("overlay-text").fill("Case <b>41</b>");
  await app.press("back");
  await app.expectStamp(/Case/);
  await app.shoot();
  await app.press("open-gallery");
  await app.expectText("tile-text", "Case <b>41</b>");
  await app.expectText("tile-caution", /coarse/i);
  await app.press("capture-tile");
  await app.expectText("capture-facts", /Texts:Case <b>41<\/b>/);
});

test("a playing clip pauses when Verify opens", async () => {
  const app = await open();
  await app.press("mode-toggle");
  await app.captureOf(async () => {
    await app.press("shutter");
    await eventually(async () => expect(await app.all("edit-stamp").count()).toBe(0));
    await pause(2000);
    await app.press("shutter");
  });
  await app.press("open-gallery");
  await app.press("capture-tile");
  const clip = app.page.locator('[data-testid="capture-media"] video');
  await clip.evaluate((video) => Object.assign(video, { loop: true }).play());
  await app.press("verify-capture");
  await eventually(async () => expect(await clip.evaluate((video) => video.paused)).toBe(true));
});
