import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { waitFor } from "@testing-library/react-native";

import { ffmpeg, opensslVerdict, scratchFolder } from "../../../jest/judges";
import {
  cameraReady,
  expectText,
  openCamera,
  press,
  settled,
  stored,
  storedNames,
} from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import { isAndroid, phone, sendFix } from "../../../jest/phone/phone";
import { captureIndex, captureQueue } from "../../services";

const movie = (...flags) => {
  const path = join(scratchFolder(), "clip.mov");
  ffmpeg(
    "-f",
    "lavfi",
    "-i",
    "color=0x9db8d2:s=640x360:r=5:d=3",
    "-preset",
    "ultrafast",
    "-g",
    "5",
    ...flags,
    path,
  );
  return readFileSync(path);
};

/** Starts a recording, and gives the index after a launch on what a kill would then have left. */
const afterKill = async (cameraFile) => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  phone.clip = movie();
  await openCamera();
  await press("mode-toggle");
  await waitFor(() => expect(phone.camera.props.mode).toBe("video"));
  await cameraReady();
  sendFix({ lat: 10, lon: 20 });
  await press("shutter");
  await waitFor(() => expect(storedNames()).toHaveLength(2));
  const left = scratchFolder();
  cpSync(join(disk.root, "documents"), join(left, "documents"), { recursive: true });
  mkdirSync(join(left, "cache/Camera"), { recursive: true });
  writeFileSync(join(left, `cache/Camera/1.${isAndroid ? "mp4" : "mov"}`), cameraFile);
  await press("shutter");
  await settled(1);

  disk.root = left;
  phone.stores.index.clear();
  captureIndex.refresh();
  return captureQueue.recover();
};

test("a movie that still plays after a kill is stamped, signed, and says that it was cut short", async () => {
  expect(await afterKill(movie("-movflags", "frag_keyframe"))).toEqual({ lost: 0 });
  const { path, manifest } = stored(captureIndex.all()[0]);
  expect(manifest).toMatchObject({ cutShort: true, location: { lat: 10 } });
  expect([opensslVerdict(path, manifest), storedNames().length]).toEqual(["Verified OK", 3]);
  await expectText("toast", /cut short/);
});

test("one with no index, which nothing can play, is counted as lost and removed from the cache", async () => {
  const whole = movie();
  expect(await afterKill(whole.subarray(0, whole.indexOf("moov") - 4))).toEqual({ lost: 1 });
  expect(captureIndex.all()).toMatchObject([{ status: "failed", failure: "interrupted" }]);
  expect(readdirSync(join(disk.root, "cache/Camera"))).toEqual([]);
});
