import { fileURLToPath } from "node:url";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { checkSums, unzip } from "../../../jest/judges";
import { expectText, openCamera, press, shoot, storedNames } from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import { phone } from "../../../jest/phone/phone";

const selectTwo = async () => {
  await openCamera();
  const captures = [await shoot(), await shoot()];
  await press("open-gallery");
  fireEvent((await screen.findAllByTestId("capture-tile"))[0], "longPress");
  await press("select-all");
  return captures;
};

test("the stored file and its manifest are what is shared", async () => {
  await openCamera();
  const { path, manifest } = await shoot();
  await press("open-gallery");
  await press("capture-tile");
  await expectText("capture-facts", new RegExp(manifest.hash));
  await press("share-file");
  await press("share-manifest");
  await waitFor(() =>
    expect(phone.shared).toEqual([`file://${path}`, `file://${path}.manifest.json`]),
  );
  await expectText("toast", "Handed to the share sheet");
});

test("a selection is shared as one ZIP, unless there is no room for it", async () => {
  await selectTwo();
  disk.freeBytes = 1000;
  await press("share-selected");
  await expectText("toast", /not enough free space/);
  disk.freeBytes = 1e10;
  await press("share-selected");
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(checkSums(unzip(fileURLToPath(phone.shared[0]))).match(/: OK/g)).toHaveLength(2);
});

test("saving to Photos offers the settings when denied, and works with limited access", async () => {
  const captures = await selectTwo();
  phone.granted.photos = false;
  await press("save-selected");
  await expectText("toast", /access is denied/);
  expect(screen.getByText("Open system settings")).toBeOnTheScreen();
  phone.granted.photos = true;
  await press("save-selected");
  await expectText("toast", /Saved to Photos: 2/);
  expect(phone.photos.sort()).toEqual(captures.map(({ path }) => `file://${path}`).sort());
});

test("deleting states the count, and declining deletes nothing", async () => {
  await selectTwo();
  await press("delete-selected");
  await expectText("dialog", /Delete 2 captures/);
  await press("decline");
  expect(storedNames()).toHaveLength(6);
  await press("delete-selected");
  await press("confirm");
  await screen.findByText("No captures yet");
  expect(storedNames()).toEqual([]);
});
