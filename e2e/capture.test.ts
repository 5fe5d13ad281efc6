import { extname } from "node:path";

import {
  coordinatesIn,
  exifPlace,
  exiftool,
  exifValidation,
  expectSamePlace,
  readStamp,
  sha256sum,
} from "../jest/judges";
import { chromiumFor, controlsOf, eventually, pause } from "./support/browser";

const open = chromiumFor();

test("check 1: with location denied the photo is saved, says so, and has no GPS EXIF", async () => {
  const app = await open({ permissions: ["camera"] });
  await app.expectText("fix-state", "Location off");
  const { path, manifest } = await app.shoot();
  expect(await readStamp(path)).toContain("Location off");
  expect(Object.keys(exiftool(path)).filter((tag) => tag.startsWith("GPS"))).toEqual([]);
  expect(manifest).toMatchObject({ location: null, locationStatus: "off", hash: sha256sum(path) });
});

test.each(["decimal", "dms"])(
  "check 2, in %s: the pixels, EXIF and manifest agree, and the shared file has the hash",
  async (format) => {
    const app = await open();
    if (format === "dms") await app.change("coordFormat");
    for (const [lat, lon] of [
      [51.47788, -0.00147],
      [-33.8567844, 151.2152967],
      [39.1132577, -84.6907717],
    ]) {
      await app.keepSending(() => ({ latitude: lat, longitude: lon, altitude: -28.5, speed: 10 }));
      await eventually(async () => expectSamePlace(coordinatesIn(await app.stamp()), { lat, lon }));
      const { path, manifest } = await app.shoot();
      const [read, tags] = [await readStamp(path), exiftool(path)];
      expect(read.includes("°")).toBe(format === "dms");
      for (const other of [exifPlace(tags), manifest.location, { lat, lon }])
        expectSamePlace(coordinatesIn(read), other);
      expect(read).toContain(
        `${tags.DateTimeOriginal.replace(/:(\d\d):(\d\d) /, "-$1-$2 ")} UTC+05:45`,
      );
      expect(Date.parse(tags.SubSecDateTimeOriginal.replace(/:(\d\d):(\d\d) /, "-$1-$2T"))).toBe(
        Date.parse(manifest.createdAt),
      );
      expect(exifValidation(path)).toBe("OK");
      expect(tags).toMatchObject({
        ImageWidth: 1280,
        ExifImageWidth: 1280,
        ImageHeight: 960,
        GPSAltitude: -28.5,
        GPSSpeed: 36,
        GPSStatus: "A",
      });
      expect(manifest).toMatchObject({
        hash: sha256sum(path),
        tzOffsetMin: 345,
        altitudeDatum: "unknown",
      });
    }

    await app.press("open-gallery");
    await app.press("capture-tile");
    const [file, manifest] = [
      await app.download("share-file"),
      await app.download("share-manifest"),
    ];
    expect(manifest).toContain(`${file.split("/").pop()}.manifest.json`);
    expect(require(manifest)).toMatchObject({
      hash: sha256sum(file),
      location: { lat: 39.1132577 },
    });
  },
);

test("check 7: rotating takes no photo, and the shutter works in both orientations", async () => {
  const app = await open();
  await app.expectStamp(/\d\d:\d\d:\d\d/);
  for (const [width, height] of [
    [844, 390],
    [390, 844],
  ]) {
    await app.page.setViewportSize({ width, height });
    await pause(600);
  }
  expect(await app.storage.names()).toEqual([]);
  expect((await app.shoot()).manifest.orientation).toBe("portrait");
  await app.page.setViewportSize({ width: 844, height: 390 });
  await pause(300);
  expect((await app.shoot()).manifest.orientation).toBe("landscapeLeft");
});

test("a basement visit: no fix, fresh, stale by itself after 10 s, then fresh again", async () => {
  const app = await open();
  await app.expectStamp(/No GPS fix/);
  await app.sendFix({ speed: 1 });
  await app.expectText("fix-state", /GPS fresh/);
  await pause(11_000);
  await app.expectText("fix-state", /stale 1\d s/);
  const { path, manifest } = await app.shoot();
  expect(await readStamp(path)).toMatch(/stale 1\d s/);
  expect(manifest).toMatchObject({ locationStatus: "stale", speedMps: null });
  expect(exiftool(path).GPSStatus).toBe("V");

  await app.keepSending(() => ({ latitude: 51.5, accuracy: 250 }));
  await app.expectText("fix-state", /GPS coarse/);
  expect((await app.shoot()).manifest).toMatchObject({
    locationStatus: "fresh",
    location: { lat: 51.5 },
  });
});

test("twenty quick presses, each followed by a new fix, lose no accepted photo and swap no facts", async () => {
  const app = await open();
  const accepted = [];
  await app.sendFix({ latitude: 0 });
  for (let press = 0; press < 20; press += 1) {
    await app.expectStamp(new RegExp(`\n${press}\\.000000`));
    const took = await app
      .all("shutter")
      .evaluate((shutter) => shutter.ariaDisabled !== "true" && (shutter.click(), true));
    if (took) accepted.push(press);
    await app.sendFix({ latitude: press + 1 });
  }
  expect(accepted.length).toBeGreaterThan(10);
  await eventually(async () =>
    expect((await app.storage.names()).map(extname).sort()).toEqual(
      [".jpg", ".json", ".thumb"].flatMap((ending) => accepted.map(() => ending)),
    ),
  );
  const captures = await Promise.all((await app.storage.manifests()).map(app.storage.capture));
  captures.sort((a, b) => a.manifest.createdAt.localeCompare(b.manifest.createdAt));
  expect(captures.map(({ manifest }) => manifest.location.lat)).toEqual(accepted);
  for (const { path, manifest } of captures) {
    expect([sha256sum(path), exiftool(path).GPSLatitude]).toEqual([
      manifest.hash,
      manifest.location.lat,
    ]);
    expectSamePlace(coordinatesIn(await readStamp(path)), manifest.location);
  }
});

/** Presses the shutter, and holds its rename to a name with this ending. It gives the release. */
const pressAndHoldAt = async (app, ending) => {
  const worker = await eventually(() => {
    const found = app.page.workers().filter((each) => each.url().includes("files-worker"));
    expect(found).toHaveLength(1);
    return found[0];
  });
  await worker.evaluate((ending) => {
    const { move } = FileSystemFileHandle.prototype;
    self.held = new Promise((reached) => {
      FileSystemFileHandle.prototype.move = async function (folder, name) {
        if (name.endsWith(ending))
          await new Promise((release) => reached((self.release = release) && true));
        return move.call(this, folder, name);
      };
    });
  }, ending);
  await app.press("shutter");
  await worker.evaluate(() => self.held);
  return () => worker.evaluate(() => self.release());
};

test.each([
  [".jpg", /interrupted/, "Failed", 0],
  [".manifest.json", "Photo saved", "Photo", 1],
])(
  "a tab killed before it has written %s is put right at the next launch",
  async (ending, notice, badge, manifests) => {
    const app = await open();
    app.page.on("dialog", (dialog) => dialog.accept());
    await pressAndHoldAt(app, ending);
    await app.page.reload();
    await app.expectText("toast", notice);
    await app.press("open-gallery");
    await app.expectText("tile-badge", badge);
    const captures = await Promise.all((await app.storage.manifests()).map(app.storage.capture));
    expect(captures.map(({ path, manifest }) => sha256sum(path) === manifest.hash)).toEqual(
      Array(manifests).fill(true),
    );
  },
);

test("a second tab neither fails nor removes the first tab's work", async () => {
  const app = await open();
  const release = await pressAndHoldAt(app, ".jpg");
  const second = controlsOf(await app.context.newPage());
  await second.page.goto(`${app.url}/gallery`);
  await second.expectText("tile-badge", "Processing");
  await pause(1000);
  await release();
  await second.expectText("tile-badge", "Photo");
  expect(await second.all("toast").count()).toBe(0);
});

test("destroying the index loses nothing", async () => {
  const app = await open();
  await app.shoot();
  await app.shoot();
  await app.page.evaluate(() => localStorage.clear());
  await app.page.goto(`${app.url}/gallery`);
  await app.expectText("tile-badge", "Photo\nPhoto");
  expect(await app.storage.manifests()).toHaveLength(2);
});

test("a full disk gives a clear message and damages no earlier capture", async () => {
  const app = await open();
  const { manifest } = await app.shoot();
  const { usage } = await app.cdp.send("Storage.getUsageAndQuota", { origin: app.url });
  await app.cdp.send("Storage.overrideQuotaForOrigin", {
    origin: app.url,
    quotaSize: usage + 5000,
  });
  await app.press("shutter");
  await app.expectText("toast", /the storage is full/);
  const kept = await Promise.all((await app.storage.manifests()).map(app.storage.capture));
  expect(kept.map(({ path }) => sha256sum(path))).toEqual([manifest.hash]);
});

test("a denied camera shows the blocking card, and goes on once it is allowed", async () => {
  const app = await open({ permissions: [], onboard: false });
  await app.press("onboarding-next");
  await app.expectText("camera-trouble", /Camera access is off/);
  await app.context.grantPermissions(["camera"]);
  await app.press("camera-retry");
  for (let step = 0; step < 3; step += 1) await app.press("onboarding-next");
  expect((await app.shoot()).manifest.mocked).toBe(false);
});

test("with default settings a whole visit asks only for the app's own files", async () => {
  const app = await open();
  await app.keepSending();
  await app.shoot();
  await app.captureOf(async () => {
    await app.press("mode-toggle");
    await app.press("shutter");
    await app.expectText("recording", "00:01");
    await app.press("shutter");
  });
  for (const id of [
    "open-settings",
    "open-overlays",
    "back",
    "back",
    "open-gallery",
    "capture-tile",
    "verify-capture",
    "verify-online",
  ])
    await app.press(id);
  await app.expectText("online-verdict", "Online check unavailable");
  await app.expectText("verdict", "Match");
  expect(
    app.requests.filter((url) => !/^(blob:|data:)/.test(url) && !url.startsWith(`${app.url}/`)),
  ).toEqual([]);
  expect(app.requests.filter((url) => url.includes("noto"))).toEqual([]);
});
