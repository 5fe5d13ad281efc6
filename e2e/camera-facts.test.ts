import sharp from "sharp";

import { ffprobe, readStamp } from "../jest/judges";
import { chromiumFor, pause } from "./support/browser";

const open = chromiumFor();

/** Gives the page two cameras that report no facing, red and blue, which `window.stalled` stops. */
const twoPlainCameras = ({ page }) =>
  page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const real = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.enumerateDevices = async () =>
      ["red", "blue"].map((deviceId) => ({ kind: "videoinput", deviceId }));
    mediaDevices.getUserMedia = async (wanted) => {
      if (!wanted.video) return real(wanted);
      const deviceId = wanted.video.deviceId?.exact ?? "red";
      const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
      const context = Object.assign(canvas.getContext("2d"), { fillStyle: deviceId });
      setInterval(() => window.stalled || context.fillRect(0, 0, 640, 480), 50);
      const stream = canvas.captureStream();
      stream.getVideoTracks()[0].getSettings = () => ({ deviceId });
      return stream;
    };
  });

const stall = (app) => app.page.evaluate(() => (window.stalled = true));

test("once the frames have stopped, the old picture is not saved", async () => {
  const app = await open({ before: twoPlainCameras });
  await app.expectStamp(/./);
  await stall(app);
  await pause(800);
  await app.press("shutter");
  await app.expectText("toast", "Not saved: the camera gave no picture.");
  expect(await app.storage.manifests()).toEqual([]);
});

test("a clip ends when its frames stop, and claims only the length of its picture", async () => {
  const app = await open({ before: twoPlainCameras });
  const { path, manifest } = await app.captureOf(async () => {
    await app.press("mode-toggle");
    await app.press("shutter");
    await app.expectText("recording", "00:02");
    await stall(app);
    await app.expectText("toast", /camera gave no more pictures/);
  });
  expect(Math.abs(ffprobe(path).streams[0].duration - manifest.durationSec)).toBeLessThan(0.2);
});

test("the timer and the time wait for the microphone's prompt", async () => {
  const app = await open();
  await app.press("mode-toggle");
  await app.page.evaluate(() => {
    const real = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const answered = new Promise((resolve) => (window.answer = resolve));
    navigator.mediaDevices.getUserMedia = (wanted) =>
      wanted.audio ? answered.then(() => real(wanted)) : real(wanted);
  });
  await app.press("shutter");
  await pause(2000);
  expect(await app.all("recording").count()).toBe(0);
  const answeredAt = Date.now();
  const { manifest } = await app.captureOf(async () => {
    await app.page.evaluate(() => window.answer());
    await app.expectText("recording", "00:01");
    await app.press("shutter");
  });
  expect(Date.parse(manifest.createdAt)).toBeGreaterThanOrEqual(answeredAt);
});

test("switching between two cameras that report no facing opens the other one", async () => {
  const app = await open({ before: twoPlainCameras });
  const strongest = async () => {
    const { dominant } = await sharp((await app.shoot()).path).stats();
    return dominant.r > dominant.b ? "red" : "blue";
  };
  expect(await strongest()).toBe("red");
  await app.press("switch-lens");
  expect(await strongest()).toBe("blue");
});

test("a turn from one landscape to the other is recorded", async () => {
  const app = await open();
  const orientations = [];
  for (const [type, angle] of [
    ["landscapePrimary", 90],
    ["landscapeSecondary", 270],
  ]) {
    await app.cdp.send("Emulation.setDeviceMetricsOverride", {
      width: 844,
      height: 390,
      deviceScaleFactor: 1,
      mobile: false,
      screenOrientation: { type, angle },
    });
    await pause(400);
    orientations.push((await app.shoot()).manifest.orientation);
  }
  expect(orientations).toEqual(["landscapeLeft", "landscapeRight"]);
});

test("with location reset to 'ask' after a refusal, pressing the bar asks", async () => {
  const app = await open({ permissions: ["camera"] });
  await app.expectText("fix-state", "Location off");
  await app.page.evaluate(() => {
    let state = "prompt";
    navigator.permissions.query = async () => ({ state });
    navigator.geolocation.watchPosition = () => 0;
    navigator.geolocation.getCurrentPosition = (onPosition) => {
      state = "granted";
      onPosition({ timestamp: Date.now(), coords: { latitude: 1, longitude: 2, accuracy: 5 } });
    };
  });
  await pause(1500);
  await app.expectText("fix-state", "Location off");
  await app.press("fix-state");
  await app.expectText("fix-state", /GPS fresh/);
});

/** Sets the page's clock this far from the true time, from its next load on. */
const setClock = (app, offsetMs) =>
  app.page.addInitScript((offsetMs) => {
    const RealDate = Date;
    window.Date = class extends RealDate {
      constructor(...given) {
        super(...(given.length > 0 ? given : [RealDate.now() + offsetMs]));
      }
      static now = () => RealDate.now() + offsetMs;
    };
  }, offsetMs);

test("a clock that is two hours fast keeps its position and is marked", async () => {
  const app = await open({ before: (app) => setClock(app, 7_200_000) });
  await app.keepSending();
  await app.expectText("fix-state", /GPS fresh.*2 h ahead of GPS/);
  const { path, manifest } = await app.shoot();
  expect(manifest).toMatchObject({ locationStatus: "fresh", clockStatus: "differs" });
  expect(await readStamp(path)).toContain("clock 2 h ahead of GPS");
});

test("a clock set back between two runs is marked with no position at all", async () => {
  const app = await open({ permissions: ["camera"] });
  expect((await app.shoot()).manifest.clockStatus).toBe("unchecked");
  await setClock(app, -2_400_000);
  await app.page.reload();
  expect(await readStamp((await app.shoot()).path)).toContain("clock set back 40 min");
});
