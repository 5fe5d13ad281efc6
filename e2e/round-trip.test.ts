import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import sharp from "sharp";

import { scratchFile, sha256sum, unzip } from "../jest/judges";
import { chromiumFor } from "./support/browser";

const open = chromiumFor();

const storedCaptures = async (app) => {
  const captures = await Promise.all((await app.storage.manifests()).map(app.storage.capture));
  return captures.map(({ path, manifestPath }) => [sha256sum(path), sha256sum(manifestPath)]);
};

test("with nothing but the ZIP, a fresh profile checks it, prints it, and restores it into an empty app", async () => {
  const sender = await open();
  await sender.keepSending();
  await sender.expectText("fix-state", /fresh/);
  const { manifest } = await sender.shoot();
  await sender.shoot();
  await sender.captureOf(async () => {
    await sender.press("mode-toggle");
    await sender.press("shutter");
    await sender.expectText("recording", "00:01");
    await sender.press("shutter");
  });
  for (const id of ["open-gallery", "start-selecting", "select-all"]) await sender.press(id);
  const zip = await sender.download("share-selected");

  const recipient = await open({
    path: pathToFileURL(join(unzip(zip), "VERIFY.html")).href,
    offline: true,
  });
  await recipient.pick("verify-pick", [zip]);
  await recipient.expectText("verify-summary", /Match: 3\. Mismatch: 0\. Not checked: 0\./);
  expect(await recipient.all("verdict-caution").count()).toBe(0);
  const pdf = scratchFile("exhibit.pdf", await recipient.page.pdf());
  expect(execFileSync("pdftotext", [pdf, "-"], { encoding: "utf8" }).replace(/\s/g, "")).toContain(
    manifest.hash,
  );

  const newPhone = await open({ path: "/verify" });
  await newPhone.pick("verify-pick", [zip]);
  await newPhone.press("add-to-gallery");
  await newPhone.expectText("toast", "Added: 3. Already in the gallery: 0.");
  await newPhone.press("add-to-gallery");
  await newPhone.expectText("toast", "Added: 0. Already in the gallery: 3.");
  expect(await storedCaptures(newPhone)).toEqual(await storedCaptures(sender));
  const [taken, remade] = await Promise.all(
    [sender, newPhone].map(async ({ storage }) =>
      sharp(await storage.read(`${manifest.fileName}.thumb`)),
    ),
  );
  expect(await remade.metadata()).toMatchObject({ format: "jpeg", width: 400, height: 300 });
  const meanRed = async (image) => (await image.stats()).channels[0].mean;
  expect(await meanRed(remade)).toBeCloseTo(await meanRed(taken), -1);
  await newPhone.page.goto(`${newPhone.url}/gallery`);
  await newPhone.expectText("tile-added", "Added\nAdded\nAdded");
});
