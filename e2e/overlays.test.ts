import sharp from "sharp";

import { plainImage } from "../jest/fixtures";
import { readStamp } from "../jest/judges";
import { overlaps } from "../src/evidence/stamp/geometry";
import { cameraFile, chromiumFor, eventually, pause } from "./support/browser";

// Grey, with a red square that is a fifth of the frame's width in the middle.
const open = chromiumFor({
  camera: () => cameraFile("color=gray:s=1280x960,drawbox=512:352:256:256:red:fill"),
});

const pixelAt = async (path, left, top) => [
  ...(await sharp(path).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const isRed = ([red, green]) => red > 200 && green < 60;

const touch = async ({ cdp }, frames) => {
  for (const [at, points] of frames.entries()) {
    await cdp.send("Input.dispatchTouchEvent", {
      type: at === 0 ? "touchStart" : "touchMove",
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
    await pause(16);
  }
  await cdp.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};
const between = (from, to) =>
  Array.from({ length: 31 }, (_, step) => from + ((to - from) * step) / 30);
const pinch = (app, from, to) =>
  touch(
    app,
    between(from, to).map((gap) => [
      [195 - gap, 350],
      [195 + gap, 350],
    ]),
  );

test("check 4: 10 m/s shows as 36 km/h, and as 22 mph", async () => {
  const app = await open();
  await app.keepSending(() => ({ speed: 10 }));
  await app.change("showSpeed");
  await app.expectStamp(/\n36 km\/h$/);
  await app.change("speedUnit");
  await app.expectStamp(/\n22 mph$/);
  expect(await readStamp((await app.shoot()).path)).toContain("22 mph");
});

test("check 5: pinching stops at 5.0x and 1.0x, and the saved picture is magnified as recorded", async () => {
  const app = await open({ hasTouch: true });
  await app.expectStamp(/./);
  for (let again = 0; again < 2; again += 1) await pinch(app, 15, 180);
  await app.expectText("zoom-value", "5.0x");
  const zoomed = await app.shoot();
  expect([zoomed.manifest.zoom, isRed(await pixelAt(zoomed.path, 20, 20))]).toEqual([5, true]);

  for (let again = 0; again < 2; again += 1) await pinch(app, 180, 15);
  await app.expectText("zoom-value", "1.0x");
  await app.press("zoom");
  await app.expectText("zoom-value", "3.0x");
  const { path } = await app.shoot();
  expect([
    isRed(await pixelAt(path, 640 - 375, 480)),
    isRed(await pixelAt(path, 640 - 393, 480)),
  ]).toEqual([true, false]);
});

test("check 10: a HEIC watermark is refused, also when it is called .jpg", async () => {
  const app = await open({ path: "/overlays" });
  const buffer = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");
  for (const name of ["photo.heic", "photo.jpg"]) {
    await app.page.reload();
    await app.pick("pick-watermark-file", [{ name, buffer }]);
    await app.expectText("toast", "Use JPG, PNG or GIF");
    expect(await app.all("remove-watermark").count()).toBe(0);
  }
});

test("check 11: offline with the address on, the photo is saved and the address left out", async () => {
  const app = await open();
  await app.keepSending();
  await app.press("open-settings");
  await app.expectText("setting-showAddress", /no geocoder/);
  await app.press("back");
  await app.change("showAddress", "showMap");
  await app.context.setOffline(true);
  await app.expectText("minimap", "map unavailable");
  await app.expectStamp(/51\.477880/);
  expect((await app.shoot()).manifest).toMatchObject({
    address: null,
    stampLines: [expect.any(String), "51.477880, -0.001470 ±5 m"],
  });
});

test("custom text and a watermark are saved, survive a restart, and are drawn on the photo", async () => {
  const app = await open();
  await app.press("open-settings");
  await app.press("open-overlays");
  await app.press("add-text");
  await app.all("overlay-text").fill("Flat 4B, kitchen <b>");
  for (let step = 0; step < 5; step += 1) await app.press("text-anchor");
  await app.pick("pick-watermark-file", [
    { name: "mark", buffer: await plainImage(3000, 1000, "#0000ff").png().toBuffer() },
  ]);
  await app.expectText("watermark-opacity-value", "50%");

  await app.page.goto(app.url);
  const { path, manifest } = await app.shoot();
  expect(manifest.stampLines).toContain("Flat 4B, kitchen <b>");
  expect(await readStamp(path)).toContain("Flat 4B, kitchen");
  const [red, , blue] = await pixelAt(path, 640, 60);
  expect([Math.abs(red - 64) < 8, Math.abs(blue - 191) < 8]).toEqual([true, true]);
});

test("each script's font is fetched when a text needs it, and text with no font is refused", async () => {
  const app = await open({ path: "/overlays" });
  const saved = () => app.all("overlay-preview").getAttribute("aria-label");
  await app.press("add-text");
  for (const text of [
    "مرحبا بالعالم",
    "你好，世界",
    "नमस्ते दुनिया",
    "🏠👍🏽❤️",
    "こんにちは 働",
    "Γειά Привет Zażółć",
    "안녕 שלום สวัสดี",
    "a → b ✓ №5 €",
  ]) {
    await app.all("overlay-text").fill(text);
    await eventually(async () => expect(await saved()).toContain(text));
  }
  await app.all("overlay-text").fill("ሰላም");
  await app.expectText("text-error", /no font for these characters: ሰ ላ ም/);
  expect(await saved()).not.toContain("ሰ");
});

test("a text that is still being typed is saved when its tab closes", async () => {
  const app = await open({ path: "/overlays" });
  await app.press("add-text");
  await app.all("overlay-preview").waitFor();
  await app.all("overlay-text").pressSequentially("Flat 4B");
  await app.page.close({ runBeforeUnload: true });
  const page = await app.context.newPage();
  await page.goto(`${app.url}/overlays`);
  expect(await page.getByTestId("overlay-text").inputValue()).toBe("Flat 4B");
});

const openWithLogo = async (options) => {
  const app = await open({ hasTouch: true, ...options });
  await app.all("stamp-preview").waitFor();
  await app.press("open-settings");
  await app.press("open-overlays");
  await app.pick("pick-logo-file", [
    { name: "logo", buffer: await plainImage(300, 100).png().toBuffer() },
  ]);
  await app.all("logo-scale").scrollIntoViewIfNeeded();
  return app;
};

test.each([
  ["en-IE", 0.75],
  ["ar-EG", 0.25],
])(
  "in %s a slider follows the finger, and a scroll from it only scrolls",
  async (locale, share) => {
    const app = await openWithLogo({ locale, viewport: { width: 360, height: 640 } });
    const slider = app.all("logo-opacity");
    const { x, y, width } = await slider.boundingBox();
    await touch(
      app,
      between(0.5, 0.75).map((along) => [[x + width * along, y + 22]]),
    );
    const chosen = await slider.inputValue();
    expect(Math.abs((chosen - 0.1) / 0.9 - share)).toBeLessThan(0.06);

    await touch(
      app,
      between(0, 1).map((along) => [[x + width * 0.4 + 8 * along, y + 22 + 90 * along]]),
    );
    await eventually(async () => expect((await slider.boundingBox()).y).toBeGreaterThan(y + 30));
    expect(await slider.inputValue()).toBe(chosen);

    await slider.tap();
    await app.expectText("logo-opacity-value", "55%");
  },
);

test.each([
  [360, 640],
  [640, 360],
])("at %i by %i the preview has the camera's shape, and stays in view", async (width, height) => {
  const app = await openWithLogo({ viewport: { width, height } });
  const preview = await app.all("overlay-preview").boundingBox();
  expect(preview.width / preview.height).toBeCloseTo(1280 / 960, 1);
  expect([preview.y > 60, preview.y + preview.height < height, preview.width > 200]).not.toContain(
    false,
  );
  expect(overlaps(preview, await app.all("logo-scale").boundingBox())).toBe(false);
});

test.each([
  ["TC", "TR", 360, 640],
  ["BL", "BL", 360, 640],
  ["TL", "TL", 640, 360],
])(
  "with the stamp at %s and the minimap at %s on %i by %i, nothing covers anything",
  async (anchor, minimapCorner, width, height) => {
    const settings = { showMap: true, minimapCorner, timeAnchor: anchor, coordsAnchor: anchor };
    const app = await open({
      viewport: { width, height },
      before: ({ context }) =>
        context.addInitScript((settings) => {
          for (const [key, value] of Object.entries(settings))
            localStorage.setItem(`settings\\${key}`, JSON.stringify(value));
        }, settings),
    });
    await app.keepSending();
    await app.expectStamp(/51\.477880/);
    const stamp = await app.all("edit-stamp").boundingBox();
    const expectApart = (ids) =>
      eventually(async () => {
        const boxes = await Promise.all(ids.map((id) => app.all(id).boundingBox()));
        // The stamp's button is wider than its text, to suit a thumb.
        const all = [{ ...stamp, y: stamp.y + 16, height: stamp.height - 32 }, ...boxes];
        expect(
          all.filter((box) => all.some((other) => other !== box && overlaps(box, other))),
        ).toEqual([]);
      }, 2000);
    await app.press("shutter");
    await expectApart(["toast", "minimap", "fix-state"]);
    await app.press("mode-toggle");
    await app.press("shutter");
    await expectApart(["recording", "minimap", "fix-state"]);
  },
);

test("the grid and level show, controls that the camera lacks are disabled, and the minimap moves", async () => {
  const app = await open({ hasTouch: true });
  await app.press("grid-toggle");
  await app.press("level-toggle");
  const tilt = (x) =>
    app.page.evaluate(
      (x) =>
        dispatchEvent(
          new DeviceMotionEvent("devicemotion", {
            accelerationIncludingGravity: { x, y: 9.8, z: 0 },
          }),
        ),
      x,
    );
  const lineColour = () =>
    app.all("level-line").evaluate((line) => getComputedStyle(line).backgroundColor);
  await tilt(0.5);
  await eventually(async () => expect(await lineColour()).toBe("rgb(255, 255, 255)"));
  await tilt(0.15);
  await eventually(async () => expect(await lineColour()).toBe("rgb(0, 255, 0)"));
  expect([
    await app.all("grid").count(),
    await app.all("flash").isDisabled(),
    await app.all("switch-lens").isDisabled(),
  ]).toEqual([1, true, true]);

  await app.change("showMap");
  const start = await app.all("minimap").boundingBox();
  await touch(
    app,
    between(0, 1).map((share) => [[start.x + 40 - 220 * share, start.y + 90 + 400 * share]]),
  );
  await pause(300);
  await app.press("minimap-toggle");
  await app.page.reload();
  const end = await app.all("minimap").boundingBox();
  expect([end.x, end.width, end.y > 500]).toEqual([8, 44, true]);
});

test.each([
  ["de-DE", "Einstellungen", "ltr"],
  ["ar-EG", "الإعدادات", "rtl"],
])("in %s every screen fits 360 px", async (locale, title, direction) => {
  const app = await open({ locale, viewport: { width: 360, height: 640 }, onboard: false });
  const expectFit = async () => {
    await pause(200);
    const outside = await app.page.evaluate(() =>
      [...document.querySelectorAll("#root div[dir=auto], #root h1")]
        .filter((text) => text.checkVisibility())
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < -0.5 || right > 360.5 || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent),
    );
    expect(outside).toEqual([]);
  };
  await app.keepSending();
  for (const id of [...Array(4).fill("onboarding-next"), "shutter", "open-settings"]) {
    await app.all(id).waitFor();
    await expectFit();
    await app.press(id);
  }
  const heading = app.page.getByRole("heading", { name: title });
  expect(await heading.evaluate((text) => getComputedStyle(text.parentElement).direction)).toBe(
    direction,
  );
  for (const id of [
    "open-overlays",
    "add-text",
    "back",
    "back",
    "open-gallery",
    "start-selecting",
    "end-selecting",
    "capture-tile",
    "verify-capture",
    "verify-online",
  ]) {
    await app.all(id).first().waitFor();
    await expectFit();
    await app.press(id);
  }
});
