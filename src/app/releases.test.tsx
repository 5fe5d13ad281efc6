import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { screen } from "@testing-library/react-native";

import { sha256sum } from "../../jest/judges";
import { expectText, openApp, press, settled, stored } from "../../jest/phone/drive";
import { disk } from "../../jest/phone/file-system";
import { phone } from "../../jest/phone/phone";
import { captureIndex } from "../services";
import { reloadSettings, useSettings } from "../stores";

// Each jest/release-* folder is what that release stored: a photo, a clip, an interrupted photo, a
// logo, and its key-value stores. Never regenerate one. Add one for each release that changes a format.

test.each([
  ["1.0.0", "with its index", ["settings", "index"], 1],
  ["1.0.0", "from its folder alone", ["settings"], 1],
  ["1.1.0", "with its index", ["settings", "index", "clock", "series", "keychain"], 0],
  ["1.1.0", "from its folder alone", ["settings", "keychain"], 0],
])("what %s stored opens whole, %s", async (version, _how, stores, unsigned) => {
  const RELEASE = `jest/release-${version}`;
  const entriesOf = (store) =>
    Object.entries(JSON.parse(readFileSync(`${RELEASE}/${store}.json`, "utf8")));
  cpSync(`${RELEASE}/documents`, join(disk.root, "documents"), { recursive: true });
  for (const store of stores)
    entriesOf(store).forEach(([key, value]) => phone.stores[store].set(key, value));
  reloadSettings();
  captureIndex.refresh();
  await openApp();
  await settled(3);

  expect(useSettings.getState()).toMatchObject(
    Object.fromEntries(entriesOf("settings").map(([key, value]) => [key, JSON.parse(value)])),
  );
  expect(readdirSync(join(disk.root, "documents/brands"))).toEqual([
    useSettings.getState().logo.fileName,
  ]);
  const [interrupted, ...finished] = captureIndex.all();
  const released = entriesOf("index").map(([, value]) => JSON.parse(value));
  expect(finished.toReversed()).toEqual(released.filter(({ status }) => status === "ready"));
  for (const capture of finished) {
    expect(sha256sum(stored(capture).path)).toBe(
      sha256sum(`${RELEASE}/documents/captures/${capture.fileName}`),
    );
  }
  expect(stored(interrupted).manifest).toMatchObject({
    createdAt: released[2].createdAt,
    location: released[2].location,
    stampLines: expect.arrayContaining(["simulated", "3 mph", "Flat 4B, Küche"]),
  });

  await press("open-gallery");
  for (let tile = 0; tile < 3; tile += 1) {
    await press("capture-tile", tile);
    await press("verify-capture");
    await expectText("verdict", "Match");
    expect(screen.queryAllByText(/It is not signed/)).toHaveLength(unsigned);
    expect(screen.getByText(captureIndex.all()[tile].fileName)).toBeOnTheScreen();
    await press("back");
    await press("back");
  }
});
