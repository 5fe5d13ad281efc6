import { sha256 } from "../../../jest/fixtures";
import { opensslVerdict } from "../../../jest/judges";
import { cameraReady, expectText, openCamera, press, shoot } from "../../../jest/phone/drive";
import { phone } from "../../../jest/phone/phone";

test("photos are signed and numbered, and a new series starts again under another key", async () => {
  await openCamera();
  const [first, second] = [await shoot(), await shoot()];
  expect([first.manifest.sequence, second.manifest.sequence]).toEqual([1, 2]);
  expect(opensslVerdict(second.path, second.manifest)).toBe("Verified OK");

  await press("open-settings");
  const digest = sha256(Buffer.from(first.manifest.publicKey, "base64"));
  await expectText("series-key", new RegExp(digest.slice(0, 20).match(/.{4}/g).join("-"), "i"));
  phone.stores.clock.set("latestSeenMs", String(Date.now() + 1e9));
  await press("new-series");
  await press("confirm");
  await expectText("toast", "New series started");
  await press("back");
  await cameraReady();
  const { manifest } = await shoot();
  expect(manifest).toMatchObject({ sequence: 1, clockStatus: "unchecked" });
  expect(manifest.publicKey).not.toBe(first.manifest.publicKey);
});

test("without its key a photo is saved unsigned, and the user is told", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openCamera();
  phone.keychainLocked = true;
  const { manifest } = await shoot();
  expect([manifest.publicKey, manifest.signature]).toEqual([undefined, undefined]);
  await expectText("toast", /Saved, but not signed/);
});
