import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { screen, waitFor } from "@testing-library/react-native";

import { aCapture, sha256 } from "../../../jest/fixtures";
import { expectText, openApp, press } from "../../../jest/phone/drive";
import { cacheFile, phone } from "../../../jest/phone/phone";
import { VERDICT_CASES } from "../../../jest/verdict-cases";

const openVerify = async () => {
  await openApp();
  await press("open-gallery");
  await press("open-verify");
};

const pick = async (files) => {
  phone.picked = files.map(({ name, buffer }) => ({ name, uri: cacheFile(buffer) }));
  await press("verify-pick");
  await screen.findByText(files[0].name);
};

test("picked files get every verdict, and the picker's copies go on leaving", async () => {
  await openVerify();
  for (const { files, label, reason, cautions } of VERDICT_CASES) {
    await pick(await files());
    await expectText("verdict", label);
    await expectText("verdict-reason", reason);
    expect(screen.queryAllByTestId("verdict-caution")).toHaveLength(cautions);
    await press("verify-clear");
    await waitFor(() => expect(screen.queryByTestId("verdict")).toBeNull());
  }
  await press("back");
  await waitFor(() =>
    expect(phone.picked.filter(({ uri }) => existsSync(fileURLToPath(uri)))).toEqual([]),
  );
});

test("a file over 32 MB is hashed by the streaming digest", async () => {
  const { name, bytes, manifest } = await aCapture({ key: null });
  const buffer = Buffer.concat([bytes], 33 * 1024 * 1024);
  await openVerify();
  await pick([
    { name, buffer },
    {
      name: "m.json",
      buffer: JSON.stringify({ ...manifest, hash: sha256(buffer), sizeBytes: buffer.length }),
    },
  ]);
  await expectText("verdict", "Match");
});
