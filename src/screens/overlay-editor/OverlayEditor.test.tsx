import { readdirSync } from "node:fs";
import { join } from "node:path";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import sharp from "sharp";

import { plainImage } from "../../../jest/fixtures";
import { cameraReady, expectText, openApp, press, shoot } from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import { cacheFile, phone } from "../../../jest/phone/phone";
import { removeUnusedBrandFiles } from "../../actions";
import { useSettings } from "../../stores";

const openEditor = async () => {
  await openApp();
  await press("open-settings");
  await press("open-overlays");
};

test("a HEIC that Photos passes off as a JPEG is refused", async () => {
  await openEditor();
  phone.picked = [
    {
      name: "IMG_0001.jpg",
      uri: cacheFile(Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1")),
    },
  ];
  await press("pick-watermark-photo");
  await expectText("toast", "Use JPG, PNG or GIF");
  expect(useSettings.getState().watermark).toBeNull();
});

test("a large logo is copied in, shrunk, and drawn on the next photo", async () => {
  await openEditor();
  phone.picked = [
    { name: "logo", uri: cacheFile(await plainImage(3000, 1500, "#ff00ff").jpeg().toBuffer()) },
  ];
  await press("pick-logo-file");
  await screen.findByTestId("remove-logo");
  const folder = join(disk.root, "documents/brands");
  expect(await sharp(join(folder, readdirSync(folder)[0])).metadata()).toMatchObject({
    width: 2048,
    height: 1024,
  });

  await press("back");
  await press("back");
  await cameraReady();
  const [red, green, blue] = await sharp((await shoot()).path)
    .extract({ left: 60, top: 50, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect([red > 240, green < 15, blue > 240]).toEqual([true, true, true]);
});

test("a deleted logo leaves the stamp at once, and the storage at the next launch", async () => {
  await openEditor();
  const picture = await plainImage(300, 150, "#ff00ff").png().toBuffer();
  for (const role of ["watermark", "logo"]) {
    phone.picked = [{ name: role, uri: cacheFile(picture) }];
    await press(`pick-${role}-file`);
    await screen.findByTestId(`remove-${role}`);
  }
  await press("remove-logo");
  const { logo, watermark } = useSettings.getState();
  expect(logo).toBeNull();
  await removeUnusedBrandFiles();
  expect(readdirSync(join(disk.root, "documents/brands"))).toEqual([watermark.fileName]);
});

test("there are at most five texts of 120 characters, and a longer one is not lost unasked", async () => {
  await openEditor();
  for (let added = 1; added <= 5; added += 1) {
    await press("add-text");
    await waitFor(() => expect(screen.getAllByTestId("overlay-text")).toHaveLength(added));
  }
  expect(screen.getByTestId("add-text")).toBeDisabled();

  const [field] = screen.getAllByTestId("overlay-text");
  fireEvent.changeText(field, "🏠".repeat(120));
  await waitFor(() => expect(useSettings.getState().texts[0].text).toBe("🏠".repeat(120)));
  fireEvent.changeText(field, "x".repeat(121));
  await expectText("text-error", /limit is 120/);
  await press("back");
  await expectText("dialog", /not saved/);
  expect(useSettings.getState().texts[0].text).toBe("🏠".repeat(120));
});
