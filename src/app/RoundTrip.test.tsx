import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";

import { cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { infoZip, scratchFolder, unzip } from "../../jest/judges";
import {
  expectText,
  openApp,
  openCamera,
  press,
  settled,
  shoot,
  stored,
} from "../../jest/phone/drive";
import { disk } from "../../jest/phone/file-system";
import { cacheFile, phone } from "../../jest/phone/phone";
import { captureIndex } from "../services";

const filesOf = ({ path }) =>
  [path, `${path}.manifest.json`].map((each) => readFileSync(each, "base64"));

test.each([
  ["as it was sent", (path) => path],
  ["repacked with compression", (path) => infoZip(unzip(path), "-9")],
])("a ZIP %s restores its captures on a new phone, byte for byte", async (_how, passOn) => {
  await openCamera();
  const taken = [await shoot(), await shoot()];
  await press("open-gallery");
  fireEvent((await screen.findAllByTestId("capture-tile"))[0], "longPress");
  await press("select-all");
  await press("share-selected");
  await expectText("toast", "Handed to the share sheet");
  const sent = fileURLToPath(phone.shared[0]);

  await cleanupAsync();
  disk.root = scratchFolder();
  Object.values(phone.stores).forEach((store) => store.clear());
  captureIndex.refresh();
  await openApp();
  await press("open-gallery");
  await screen.findByText("No captures yet");

  await press("open-verify");
  phone.picked = [{ name: basename(sent), uri: cacheFile(readFileSync(passOn(sent))) }];
  await press("verify-pick");
  await expectText("verify-summary", /Match: 2/);
  await press("add-to-gallery");
  await settled(2);
  expect(taken.map(({ manifest }) => filesOf(stored(manifest)))).toEqual(taken.map(filesOf));

  await press("back");
  await waitFor(() => expect(readdirSync(join(disk.root, "cache/unzipped"))).toEqual([]));
  expect(await screen.findAllByTestId("capture-tile")).toHaveLength(2);
});
