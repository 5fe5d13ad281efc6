import { ffmpeg, ffprobe, opensslVerdict, sha256sum } from "../jest/judges";
import { cameraFile, chromiumFor } from "./support/browser";

const open = chromiumFor({ camera: () => cameraFile("testsrc2=s=1280x720", 15) });

const recordFor = async (app, time) => {
  await app.press("mode-toggle");
  await app.press("shutter");
  await app.expectText("recording", time);
};

const expectPlayableCutShort = ({ path, manifest }, seconds) => {
  ffmpeg("-i", path, "-fps_mode", "passthrough", "-enc_time_base", "-1", "-f", "null", "-");
  expect(manifest).toMatchObject({ cutShort: true, hash: sha256sum(path) });
  expect(manifest.durationSec).toBeGreaterThan(seconds);
  expect(Math.abs(ffprobe(path).streams[0].duration - manifest.durationSec)).toBeLessThan(0.3);
  expect(opensslVerdict(path, manifest)).toBe("Verified OK");
};

test("a kill in mid-recording keeps what was recorded, and the clip says that it was cut short", async () => {
  const app = await open();
  await app.keepSending();
  app.page.on("dialog", (dialog) => dialog.accept());
  const clip = await app.captureOf(async () => {
    await recordFor(app, "00:05");
    await app.page.reload();
    await app.expectText("toast", /cut short/);
  });
  expectPlayableCutShort(clip, 2);
  for (const id of ["open-gallery", "capture-tile", "verify-capture"]) await app.press(id);
  await app.expectText("verdict", "Match");
  await app.expectText("verdict-reason", /cut short/);
});

test("space that runs out at once stops the recording and keeps it", async () => {
  const app = await open({
    // The app's own look ahead is made to see room, so that a write is the first to find none.
    before: ({ page }) =>
      page.addInitScript(() => (FileSystemWritableFileStream.prototype.truncate = async () => {})),
  });
  const clip = await app.captureOf(async () => {
    await recordFor(app, "00:03");
    const { usage } = await app.cdp.send("Storage.getUsageAndQuota", { origin: app.url });
    await app.cdp.send("Storage.overrideQuotaForOrigin", {
      origin: app.url,
      quotaSize: usage + 1000,
    });
    await app.expectText("toast", /space ran out/, 60_000);
  });
  expectPlayableCutShort(clip, 0.9);
});

test("a microphone that is taken away is named, and the picture goes on", async () => {
  const app = await open({
    before: ({ page }) =>
      page.addInitScript(() => {
        const real = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        navigator.mediaDevices.getUserMedia = async (wanted) =>
          (window.lastStream = await real(wanted));
      }),
  });
  const { manifest } = await app.captureOf(async () => {
    await recordFor(app, "00:01");
    await app.page.evaluate(() => {
      const [microphone] = window.lastStream.getAudioTracks();
      microphone.stop();
      microphone.dispatchEvent(new Event("ended"));
    });
    await app.expectText("toast", /microphone/);
    await app.expectText("recording", "00:04");
    await app.press("shutter");
  });
  expect(manifest.durationSec).toBeGreaterThan(3);
});

test("a camera whose permission is taken away says so", async () => {
  const app = await open();
  await app.expectStamp(/./);
  await app.context.clearPermissions();

  await app.expectText("camera-trouble", /Camera access is off/);
});

test("quick presses on Continue that run on over the shutter take no photo", async () => {
  const app = await open({ onboard: false });
  const { x, y, width, height } = await app.all("onboarding-next").boundingBox();
  for (let step = 0; step < 4; step += 1) await app.press("onboarding-next");
  for (let extra = 0; extra < 6; extra += 1)
    await app.page.mouse.click(x + width / 2, y + height / 4, { delay: 150 });
  await app.expectStamp(/./);
  expect(await app.storage.names()).toEqual([]);
  expect((await app.shoot()).manifest.sequence).toBe(1);
});

test("a press that the shutter cannot take says so", async () => {
  const app = await open({
    permissions: ["geolocation"],
    onboard: false,
    before: ({ page }) =>
      page.addInitScript(() => localStorage.setItem("settings\\onboarded", "true")),
  });
  await app.expectText("camera-trouble", /Camera access is off/);
  await app.press("shutter", { force: true });
  await app.expectText("toast", /Nothing was taken/);
});
