import { readdirSync } from "node:fs";
import { join } from "node:path";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import sharp from "sharp";

import { plainImage } from "../../../jest/fixtures";
import { cameraReady, expectText, openApp, press, shoot } from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import { cacheFile, phone, sendFix } from "../../../jest/phone/phone";
import { pickBrand, removeUnusedBrandFiles } from "../../actions";
import { pickFiles } from "../../services";
import { useSettings } from "../../stores";

const openEditor = async (settings) => {
  await openApp(settings);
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
  await waitFor(() => expect(useSettings.getState().logo).not.toBeNull());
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
    await waitFor(() => expect(useSettings.getState()[role]).not.toBeNull());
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
  fireEvent(field, "blur");
  await waitFor(() => expect(useSettings.getState().texts[0].text).toBe("🏠".repeat(120)));
  fireEvent.changeText(field, "x".repeat(121));
  await expectText("text-error", /limit is 120/);
  await press("back");
  await expectText("dialog", /not saved/);
  expect(useSettings.getState().texts[0].text).toBe("🏠".repeat(120));
});

const SAVED = { texts: [{ id: "rent", text: "USD 900", anchor: "TL", enabled: true }] };
const savedText = () => useSettings.getState().texts[0].text;
const expectPreview = (text) =>
  waitFor(() => {
    fireEvent(screen.getByTestId("preview-room"), "layout", {
      nativeEvent: { layout: { width: 340, height: 220 } },
    });
    expect(screen.getByTestId("overlay-preview").props["aria-label"]).toMatch(text);
  });

test("typing past the limit keeps the old text, and none typed on the way", async () => {
  await openEditor(SAVED);
  const field = screen.getByTestId("overlay-text");
  const tooLong = "USD 12500".padStart(121, "x");
  fireEvent.changeText(field, tooLong.slice(0, 120));
  await expectPreview(/USD 1250$/);
  fireEvent.changeText(field, tooLong);
  await expectPreview(/USD 900$/);
  fireEvent(field, "blur");
  await press("back");
  await press("confirm");
  await waitFor(() => expect(screen.queryByTestId("overlay-text")).toBeNull());
  expect(savedText()).toBe("USD 900");
});

test("a valid text is saved when the screen is left with the field in focus", async () => {
  await openEditor(SAVED);
  fireEvent.changeText(screen.getByTestId("overlay-text"), "USD 950");
  await press("back");
  await waitFor(() => expect(savedText()).toBe("USD 950"));
});

test("the preview shows sample facts, never the device's position", async () => {
  await openApp({ showSpeed: true, speedUnit: "kmh" });
  await cameraReady();
  sendFix({ lat: 10, lon: 20 });
  await expectText("fix-state", /GPS fresh/);
  await press("open-settings");
  await press("open-overlays");
  await expectPreview(/\n51\.477880, -0\.001470 ±5 m\n5 km\/h$/);
});

describe("while a logo is being read", () => {
  /** Starts an import that stays unfinished, and gives the function that finishes it. */
  const startSlowImport = async () => {
    await openEditor();
    phone.picked = [{ name: "slow", uri: cacheFile(await plainImage(300, 150).jpeg().toBuffer()) }];
    const [file] = await pickFiles(false);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const slow = { ...file, read: (...range) => held.then(() => file.read(...range)) };
    const done = pickBrand("logo", async () => [slow]);
    await expectText("importing-logo", "Reading the image");
    return async () => {
      release();
      await act(() => done);
      expect(screen.queryByTestId("importing-logo")).toBeNull();
      return useSettings.getState().logo;
    };
  };

  test("a deletion wins", async () => {
    const finish = await startSlowImport();
    await press("remove-logo");
    expect(await finish()).toBeNull();
  });

  test("a later pick wins", async () => {
    const finish = await startSlowImport();
    phone.picked = [{ name: "quick", uri: cacheFile(await plainImage(30, 15).png().toBuffer()) }];
    await press("pick-logo-file");
    await screen.findByTestId("logo-opacity");
    expect(await finish()).toMatchObject({ mime: "image/png" });
  });

  test("a cancelled pick changes nothing", async () => {
    const finish = await startSlowImport();
    await pickBrand("logo", async () => []);
    expect(await finish()).toMatchObject({ mime: "image/jpeg" });
  });
});
