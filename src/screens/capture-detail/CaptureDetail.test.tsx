import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { screen, waitFor, within } from "@testing-library/react-native";

import { checkSums, ffmpeg, scratchFolder, unzip } from "../../../jest/judges";
import {
  expectText,
  holdFolder,
  openCamera,
  pause,
  press,
  settled,
  shoot,
  storedNames,
} from "../../../jest/phone/drive";
import { phone } from "../../../jest/phone/phone";

const mockPause = jest.fn();
jest.mock("react-native-video", () => ({ ref }) => {
  require("react").useImperativeHandle(ref, () => ({ pause: mockPause }));
  return null;
});

const openNewest = async () => {
  await press("open-gallery");
  await press("capture-tile");
};

test("the main button shares a ZIP of this one capture, with progress", async () => {
  await openCamera();
  await shoot();
  const { manifest } = await shoot();
  await openNewest();
  const release = holdFolder("open");
  await press("share-bundle");
  await expectText("progress", "Making the ZIP");
  expect(screen.getByTestId("next-capture")).toBeDisabled();
  release();
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(checkSums(unzip(fileURLToPath(phone.shared[0]))).match(/\S+: OK/g)).toEqual([
    `${manifest.fileName}: OK`,
  ]);
});

test("previous and next follow the gallery, stop at its ends, and find a damaged manifest", async () => {
  await openCamera();
  const [older, newer] = [await shoot(), await shoot()];
  await openNewest();
  await expectText("capture-facts", new RegExp(newer.manifest.hash));
  expect(screen.getByTestId("previous-capture")).toBeDisabled();
  await press("next-capture");
  await expectText("capture-facts", new RegExp(older.manifest.hash));
  expect(screen.getByTestId("next-capture")).toBeDisabled();
  writeFileSync(`${newer.path}.manifest.json`, "");
  await press("previous-capture");
  await screen.findByText(/manifest is lost or damaged/);
  expect(screen.queryByTestId("share-bundle")).toBeNull();
});

test("a photo opens full size from its stored file, and deleting it leads back to the gallery", async () => {
  await openCamera();
  const { path } = await shoot();
  await openNewest();
  await press("open-full-size");
  const image = within(await screen.findByTestId("full-size")).UNSAFE_getByType("Image");
  expect(image.props).toMatchObject({ source: { uri: `file://${path}` }, allowDownscaling: false });
  await press("close-full-size");
  await waitFor(() => expect(screen.queryByTestId("full-size")).toBeNull());
  await press("delete-capture");
  await press("confirm");
  await screen.findByText("No captures yet");
  expect(storedNames()).toEqual([]);
});

test("the stamp opens the overlay editor, and its target suits a thumb", async () => {
  await openCamera();
  const { width, height } = screen.getByTestId("edit-stamp").props.style;
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  expect(height).toBeLessThan(150);
  await press("edit-stamp");
  await screen.findByTestId("add-text");
});

test("the stamp takes no press while recording, and the clip pauses when Verify opens", async () => {
  const clip = join(scratchFolder(), "clip.mp4");
  ffmpeg("-f", "lavfi", "-i", "color=s=1280x720:r=5:d=1", "-preset", "ultrafast", clip);
  phone.clip = readFileSync(clip);
  await openCamera();
  await press("mode-toggle");
  await waitFor(() => expect(phone.camera.props.mode).toBe("video"));
  await screen.findByTestId("edit-stamp");
  await press("shutter");
  await screen.findByTestId("recording");
  expect(screen.queryByTestId("edit-stamp")).toBeNull();
  expect(screen.getByTestId("stamp-preview")).toBeOnTheScreen();
  await pause(1200);
  await press("shutter");
  await settled(1);
  await openNewest();
  await screen.findByTestId("capture-media");
  await pause(100);
  expect(mockPause).not.toHaveBeenCalled();
  await press("verify-capture");
  await waitFor(() => expect(mockPause).toHaveBeenCalled());
});
