import { readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { checkSums, unzip } from "../../../jest/judges";
import {
  expectText,
  holdFolder,
  openCamera,
  pause,
  press,
  setClock,
  shoot,
  storedNames,
} from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import { phone } from "../../../jest/phone/phone";
import { LISTING_DELAY_MS } from "../../actions";
import { captureFolder, captureIndex, captureQueue } from "../../services";
import { changeSettings } from "../../stores";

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

test("saving to Photos shows progress, and cancelling says how many were saved", async () => {
  const [, newest] = await selectTwo();
  await pause(2 * LISTING_DELAY_MS);
  const isNewest = jest.fn((name) => name === newest.manifest.fileName);
  const release = holdFolder("open", isNewest);
  await press("save-selected");
  await expectText("progress", "Save to Photos");
  await waitFor(() => expect(isNewest).toHaveReturnedWith(true));
  await press("cancel-task");
  release();
  await expectText("toast", /^Saved 1 of 2/);
  expect(phone.photos).toHaveLength(1);
});

test("a receipt that is cancelled while its manifests are read is not shared", async () => {
  const share = jest.spyOn(Share, "share").mockClear();
  const [first] = await selectTwo();
  const release = holdFolder("has", (name) => name === first.manifest.fileName);
  await press("share-receipt");
  await expectText("progress", "Receipt 50%");
  await press("cancel-task");
  release();
  await pause(300);
  expect(share).not.toHaveBeenCalled();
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

test("a day's heading selects that day, and a second press lets it go", async () => {
  await openCamera();
  setClock(-3 * 86_400_000);
  const earlier = [await shoot(), await shoot()];
  setClock(0);
  await shoot();
  await press("open-gallery");
  await press("day-heading", 1);
  await screen.findByText("Selected: 2");
  expect(
    screen.getAllByTestId("capture-tile").map((tile) => tile.props.accessibilityState.checked),
  ).toEqual([false, true, true]);
  const bytes = earlier.reduce((sum, { path }) => sum + statSync(path).size, 0);
  await expectText("selection-size", `Size: ${Math.ceil(bytes / 1000)} kB`);
  await press("day-heading", 1);
  await screen.findByText("Selected: 0");
  expect(screen.getByTestId("share-receipt")).toBeDisabled();
});

test("a tile shows its time, its first text and its caution, and says when it was added", async () => {
  const texts = ["Case 41", "Kitchen"].map((text) => ({
    id: text,
    text,
    anchor: "TL",
    enabled: true,
  }));
  await openCamera({ texts });
  const { path, manifest } = await shoot();
  writeFileSync(`${path}.added`, "");
  await press("open-gallery");
  const local = new Date(
    Date.parse(manifest.createdAt) + manifest.tzOffsetMin * 60_000,
  ).toISOString();
  await expectText("day-heading", local.slice(0, 10));
  await expectText("tile-time", local.slice(11, 19));
  await expectText("tile-text", "Case 41");
  await expectText("tile-caution", "No GPS fix");
  await expectText("tile-added", "Added");
  expect(
    screen.getByLabelText(/Case 41, Added, No GPS fix: the place is not shown/),
  ).toBeOnTheScreen();
  changeSettings({ clock24h: false });
  await expectText("tile-time", /^\d\d:\d\d:\d\d [AP]M$/);

  await press("capture-tile");
  await expectText("capture-facts", /Texts:Case 41 KitchenOrigin:added from a checked set/);
});

test("a damaged and a lost manifest show on their tiles and are named, and the rest is sent", async () => {
  await openCamera();
  const [damaged, lost, whole] = [await shoot(), await shoot(), await shoot()];
  writeFileSync(`${damaged.path}.manifest.json`, '{"hash":');
  rmSync(`${lost.path}.manifest.json`);
  await press("open-gallery");
  await waitFor(() => expect(screen.getAllByText("No manifest")).toHaveLength(2));
  await press("day-heading");
  await press("share-selected");
  await expectText("dialog", new RegExp(`${lost.manifest.fileName}.*${damaged.manifest.fileName}`));
  await press("confirm");
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const folder = unzip(fileURLToPath(phone.shared[0]));
  expect(readdirSync(folder).filter((name) => name.endsWith(".jpg"))).toEqual([
    whole.manifest.fileName,
  ]);
  expect(checkSums(folder).match(/: OK/g)).toHaveLength(1);
});

test("the receipt lists each hash, and nothing can be deleted until it has gone", async () => {
  let closeSheet;
  const share = jest
    .spyOn(Share, "share")
    .mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  const captures = await selectTwo();
  await press("share-receipt");
  await waitFor(() => expect(share).toHaveBeenCalled());
  for (const { manifest } of captures)
    expect(share.mock.calls[0][0].message).toContain(manifest.hash);
  await expectText("progress", /^Receipt/);
  expect(screen.queryByTestId("delete-selected")).toBeNull();
  closeSheet({ action: Share.sharedAction });
  await waitFor(() => expect(screen.getByTestId("delete-selected")).toBeEnabled());
});

test("the delete dialog counts what was never exported, and its button is red", async () => {
  await selectTwo();
  await press("capture-tile");
  await screen.findByText("Selected: 1");
  await press("share-selected");
  await expectText("toast", "Handed to the share sheet");
  await press("delete-selected");
  await expectText("dialog", /Delete 1 capture/);
  expect(screen.queryByText(/Never exported/)).toBeNull();
  await press("decline");
  await press("select-all");
  await screen.findByText("Selected: 2");
  await press("delete-selected");
  await expectText("dialog", /Delete 2 captures.*Never exported: 1\./);
  expect(screen.getByTestId("confirm").props.className).toContain("border-alarm");
  expect(screen.queryByTestId("progress")).toBeNull();
});

test("deleting shows progress, and cancelling keeps what it had not reached", async () => {
  await selectTwo();
  await press("delete-selected");
  const release = holdFolder("list");
  await press("confirm");
  await expectText("progress", "Deleting");
  expect(screen.getByTestId("end-selecting")).toBeDisabled();
  expect(screen.queryByTestId("share-selected")).toBeNull();
  await press("cancel-task");
  release();
  await expectText("toast", "Deleted: 0");
  expect(storedNames()).toHaveLength(6);
});

test("the tiles stay as they are while captures are deleted, and follow once it stops", async () => {
  const [first, second] = await selectTwo();
  await press("delete-selected");
  const release = holdFolder("remove", (name) => name === second.manifest.fileName);
  await press("confirm");
  await waitFor(() => expect(captureIndex.get(first.manifest.fileName)).toBeUndefined());
  await pause(500);
  expect(screen.getAllByTestId("capture-tile")).toHaveLength(2);
  await press("cancel-task");
  expect(screen.getAllByTestId("capture-tile")).toHaveLength(1);
  release();
  await expectText("toast", "Deleted: 2");
});

test("an error while deleting is shown", async () => {
  await selectTwo();
  await press("delete-selected");
  // The gallery's own listing goes first, so that only the deletion meets the error.
  await pause(LISTING_DELAY_MS);
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const list = jest.spyOn(captureFolder, "list").mockRejectedValue(new Error("Unreadable"));
  await press("confirm");
  await expectText("toast", "That did not work. Try again.");
  [list, warn].forEach((spy) => spy.mockRestore());
  expect(storedNames()).toHaveLength(6);
});

test("while the index is rebuilt the gallery says so, and selecting all or a day waits", async () => {
  await openCamera();
  const [first, second] = [await shoot(), await shoot()];
  phone.stores.index.clear();
  captureIndex.refresh();
  const releaseSecond = holdFolder("has", (name) => name === second.manifest.fileName);
  const releaseFirst = holdFolder("has", (name) => name === first.manifest.fileName);
  const recovered = captureQueue.recover();
  await press("open-gallery");
  await expectText("rebuilding", "Rebuilding the gallery from its files");
  expect(screen.queryByText("No captures yet")).toBeNull();

  releaseFirst();
  await waitFor(() => expect(captureIndex.all()).toHaveLength(1));
  captureIndex.refresh();
  await press("start-selecting");
  expect(await screen.findByTestId("select-all")).toBeDisabled();
  expect(screen.getByTestId("day-heading")).toBeDisabled();
  await expectText("rebuilding", "Rebuilding the gallery from its files 50%");

  releaseSecond();
  await recovered;
  await press("select-all");
  await screen.findByText("Selected: 2");
  expect(screen.queryByTestId("rebuilding")).toBeNull();
});
