import { deferred } from "../jest/fixtures";
import { readStamp } from "../jest/judges";
import { ja } from "../src/locales/ja";
import { LANGUAGES } from "../src/validation";
import { chromiumFor, eventually, pause } from "./support/browser";

const open = chromiumFor();

const withSettings = ({ context }, settings) =>
  context.addInitScript((settings) => {
    for (const [key, value] of Object.entries({ onboarded: true, ...settings }))
      localStorage.setItem(`settings\\${key}`, JSON.stringify(value));
  }, settings);

const SCRIPT_FONT = /NotoSans(JP|SC)/;

test.each([
  ["en-PH", /^\d\d\/\d\d\/\d{4} /, "MDY"],
  ["en-CA", /^\d{4}-\d\d-\d\d /, "YMD"],
  ["ko-KR", /^\d{4}\.\d\d\.\d\d /, "YMD"],
])("the local date in %s has the region's order", async (locale, shape, order) => {
  const before = (app) => withSettings(app, { dateFormat: "local" });
  const app = await open({ locale, timezoneId: "UTC", onboard: false, before });
  await app.expectStamp(shape);
  const { stampLines, createdAt } = (await app.shoot()).manifest;
  const [Y, M, D] = createdAt.split(/[-T]/);
  expect(stampLines[0].split(/\D/, 3)).toEqual([...order].map((field) => ({ Y, M, D })[field]));
});

test("with the Japanese font unreachable, photos and videos are stamped in English", async () => {
  const app = await open({
    locale: "ja-JP",
    permissions: ["camera", "microphone"],
    onboard: false,
    before: async (app) => {
      const texts = [{ id: "a", text: "12万500 B", anchor: "TL", enabled: true }];
      await withSettings(app, { texts });
      await app.context.route(SCRIPT_FONT, (route) => route.abort());
    },
  });
  await app.expectText("toast", new RegExp(ja.camera.fontMissing));
  await app.expectStamp(/(Location off|No GPS fix)\n12…500 B$/);
  const { path, manifest } = await app.shoot();
  expect(manifest.stampLines.slice(1)).toEqual(["Location off", "12…500 B"]);
  expect(await readStamp(path)).toContain("Location off");

  await app.press("mode-toggle");
  const clip = await app.captureOf(async () => {
    await app.press("shutter");
    await pause(3000);
    await app.press("shutter");
  });
  expect(clip.manifest).toMatchObject({
    kind: "video",
    stampLines: [expect.any(String), "Location off", "12…500 B"],
  });
});

test("a stalled font costs no photo, and is used once it arrives", async () => {
  const { promise, resolve } = deferred();
  const app = await open({
    locale: "ja-JP",
    permissions: ["camera", "microphone"],
    onboard: false,
    before: async (app) => {
      await withSettings(app, {});
      await app.context.route(SCRIPT_FONT, (route) => promise.then(() => route.continue()));
    },
  });
  await app.expectText("toast", new RegExp(ja.camera.fontMissing));
  expect(await readStamp((await app.shoot()).path)).toContain("Location off");
  resolve();
  await app.expectStamp(ja.stamp.locationOff);
  expect((await app.shoot()).manifest.stampLines[1]).toBe(ja.stamp.locationOff);
});

test("no row of Settings moves from under a finger that keeps pressing", async () => {
  const app = await open({ path: "/settings", viewport: { width: 320, height: 640 } });
  const keepPressing = async (id, times) => {
    await app.all(id).scrollIntoViewIfNeeded();
    await pause(100);
    const { y, height } = await app.all(id).boundingBox();
    for (let press = 0; press < times; press += 1) {
      await app.page.mouse.click(160, y + height - 4);
      const now = await app.all(id).boundingBox();
      expect([id, now.y, now.height >= height]).toEqual([id, y, true]);
    }
  };
  await keepPressing("setting-locale", 5);
  for (const language of [...LANGUAGES, "ru"]) await keepPressing(`language-${language}`, 2);
  for (const key of ["coordFormat", "coordsAnchor", "textColor"])
    for (let round = 0; round < 2; round += 1) await keepPressing(`setting-${key}`, 3);
});

/** Whether every match of `pattern` in these elements is drawn left to right, and there is one. */
const drawnInOrder = (app, id, pattern) =>
  app.all(id).evaluate((root, source) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const results = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const { 0: text, index } of node.data.matchAll(new RegExp(source, "g"))) {
        const lefts = Array.from(text, (_, at) => {
          const range = new Range();
          range.setStart(node, index + at);
          range.setEnd(node, index + at + 1);
          return range.getBoundingClientRect().left;
        });
        results.push(lefts.every((left, at) => at === 0 || left > lefts[at - 1]));
      }
    }
    return results.length > 0 && results.every(Boolean);
  }, pattern.source);

test("in Arabic, times, offsets and ages keep their order in the bar, the tiles and the details", async () => {
  const before = (app) => withSettings(app, { clock24h: false });
  const app = await open({ locale: "ar-EG", onboard: false, before });
  await app.expectStamp(/./);
  await app.sendFix({});
  await eventually(
    async () => expect(await drawnInOrder(app, "fix-state", /\d+ s/)).toBe(true),
    30_000,
  );
  await app.shoot();
  await app.press("open-gallery");
  expect(await drawnInOrder(app, "tile-time", /[\d:]{8} [صم]/)).toBe(true);
  await app.press("capture-tile");
  for (const pattern of [/[\d-]{10} [\d:]{8}/, /UTC\+05:45/, /\d+ s/, /51\.477880, -0\.001470/])
    expect([pattern, await drawnInOrder(app, "capture-facts", pattern)]).toEqual([pattern, true]);
});
