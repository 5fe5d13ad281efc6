import {
  coordinatesIn,
  exifPlace,
  exiftool,
  exifValidation,
  expectSamePlace,
  readStamp,
  sha256sum,
} from "../jest/judges";
import { chromiumFor } from "./support/browser";

const open = chromiumFor({ camera: () => undefined });

test("with no camera, practice mode runs the real steps and marks every capture", async () => {
  const app = await open({
    // The machine that runs the tests may have a webcam.
    before: ({ page }) =>
      page.addInitScript(
        () =>
          (navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException("None", "NotFoundError"))),
      ),
  });
  await app.expectText("camera-trouble", /No camera found/);
  await app.press("start-practice");
  await app.expectText("fix-state", /simulated/);
  const { path, manifest } = await app.shoot();
  const read = await readStamp(path);
  expect(read).toContain("simulated");
  expectSamePlace(coordinatesIn(read), exifPlace(exiftool(path)));
  expect(manifest).toMatchObject({
    mocked: true,
    hash: sha256sum(path),
    widthPx: 1200,
    heightPx: 1600,
  });
  // ExifTool knows four processing methods, and none of them says "simulated".
  expect(exifValidation(path)).toBe(
    "1 Warning\nInvalid value for GPS tag 0x001b GPSProcessingMethod",
  );

  for (const id of ["open-gallery", "capture-tile", "verify-capture"]) await app.press(id);
  await app.expectText("verdict-reason", /This capture is simulated/);
});
