import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { screen, waitFor } from "@testing-library/react-native";

import { deferred } from "../../../jest/fixtures";
import {
  coordinatesIn,
  ffmpeg,
  ffprobe,
  readStamp,
  scratchFolder,
  sha256sum,
} from "../../../jest/judges";
import {
  atOneInstant,
  cameraReady,
  expectText,
  openCamera,
  pause,
  press,
  setClock,
  settled,
  stored,
  storedNames,
} from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import { phone, pressVolume, sendFix, setAppState, turnScreen } from "../../../jest/phone/phone";
import { createCaptureIndex, createCaptureQueue } from "../../evidence";
import { captureDeps, captureIndex, openKeyValues } from "../../services";
import { logError } from "../../utils";

const MB = 1024 * 1024;
let clip;

beforeAll(() => {
  const path = join(scratchFolder(), "clip.mp4");
  ffmpeg(
    "-f",
    "lavfi",
    "-i",
    "color=0x9db8d2:s=1280x720:r=5:d=3",
    "-f",
    "lavfi",
    "-i",
    "sine=d=3",
    "-preset",
    "ultrafast",
    path,
  );
  clip = readFileSync(path);
});

const openVideoMode = async () => {
  phone.clip = clip;
  await openCamera();
  await press("mode-toggle");
  await waitFor(() => expect(phone.camera?.props.mode).toBe("video"));
  await screen.findByTestId("stamp-preview");
  sendFix({ lat: 10, lon: 20 });
};

const recordBriefly = async () => {
  await press("shutter");
  await screen.findByTestId("recording");
  await press("shutter");
};

const frameAt = (path, seconds) => {
  const frame = join(scratchFolder(), "frame.png");
  ffmpeg("-ss", String(seconds), "-i", path, "-frames:v", "1", frame);
  return frame;
};

test.each([1, 2])(
  "volume up twice records one video, with %d event(s) for each press",
  async (events) => {
    await openVideoMode();
    await pause(500);
    const pressKey = () =>
      atOneInstant(async () => {
        for (let event = 0; event < events; event += 1) {
          pressVolume(1);
          await pause(120);
        }
      });
    await pressKey();
    await screen.findByTestId("recording");
    expect(
      [screen.getByTestId("switch-lens"), screen.getByTestId("mode-toggle")].map(
        ({ props }) => props.accessibilityState.disabled,
      ),
    ).toEqual([true, true]);
    expect(phone.screenLock).toBe(3);
    await pause(700);
    sendFix({ lat: 11, lon: 21 });
    await pause(300);
    await pressKey();

    const { path, manifest } = stored(await settled(1));
    expect(screen.queryByTestId("recording")).toBeNull();
    expect(manifest).toMatchObject({
      kind: "video",
      hash: sha256sum(path),
      widthPx: 1280,
      location: { lat: 10 },
    });
    expect(manifest.durationSec).toBeCloseTo(3, 0);
    expect(ffprobe(path).streams.map(({ codec_type }) => codec_type)).toEqual(["video", "audio"]);
    expect(coordinatesIn(await readStamp(frameAt(path, 0)))).toEqual({ lat: 10, lon: 20 });
    expect(coordinatesIn(await readStamp(frameAt(path, 2.8)))).toEqual({ lat: 11, lon: 21 });
    expect(phone.burnIn.mock.calls[0][0]).toMatchObject({
      createdAt: manifest.createdAt,
      position: { iso6709: "+10.000000+020.000000/" },
    });
    expect(storedNames()).toHaveLength(3);

    await press("open-gallery");
    await expectText("tile-badge", "00:03");
    await press("capture-tile");
    await press("verify-capture");
    await expectText("verdict", "Match");
  },
);

test("a mock location and a clock change in the middle of a clip are in its facts", async () => {
  await openVideoMode();
  await press("shutter");
  await screen.findByTestId("recording");
  await pause(300);
  sendFix({ mocked: true });
  setClock(-3_600_000 * 5);
  await pause(400);
  await press("shutter");
  expect(stored(await settled(1)).manifest).toMatchObject({
    mocked: true,
    clockStatus: "differs",
    location: { lat: 10 },
  });
});

test("with the microphone denied it records muted and says so, and leaving ends it", async () => {
  phone.granted.microphone = false;
  await openVideoMode();
  await press("shutter");
  await expectText("toast", /without sound/);
  await press("open-settings");
  expect(await settled(1)).toMatchObject({ status: "ready" });
});

test("low space warns first, and stops the recording while the second copy still fits", async () => {
  await openVideoMode();
  disk.freeBytes = 199 * MB;
  await press("shutter");
  await expectText("dialog", /Less than 200 MB/);
  expect(captureIndex.all()).toEqual([]);
  await press("confirm");
  await screen.findByTestId("recording");
  disk.freeBytes = 50 * MB + clip.length;
  await expectText("toast", /stopped because space ran out/);
  expect(await settled(1)).toMatchObject({ status: "ready" });

  disk.freeBytes = 10 * MB;
  await press("shutter");
  await expectText("toast", /no room to record/);
});

test("a failed burn-in keeps the raw clip, offers it only as unstamped, and can be retried", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openVideoMode();
  phone.burnIn.mockRejectedValueOnce(new Error("Codec exception"));
  await recordBriefly();
  const { fileName, status } = await settled(1);
  expect([status, storedNames().includes(fileName)]).toEqual(["failed", false]);

  await press("open-gallery");
  await expectText("tile-badge", "Failed");
  await press("capture-tile");
  await press("export-raw");
  await waitFor(() => expect(phone.shared).toEqual([expect.stringMatching(/\.unstamped\.mp4$/)]));
  expect(screen.queryByTestId("share-file")).toBeNull();
  expect(screen.getByTestId("delete-capture")).toBeEnabled();
  await press("retry-capture");
  await screen.findByTestId("verify-capture");
  await waitFor(() => expect(storedNames()).toHaveLength(3));
});

test("a clip whose burn-in was killed is finished at the next launch, from its own log", async () => {
  await openVideoMode();
  const burning = deferred();
  phone.burnIn.mockReturnValueOnce(burning.promise);
  await recordBriefly();
  await waitFor(() => expect(phone.burnIn).toHaveBeenCalled());
  await press("open-gallery");
  await expectText("tile-badge", "Processing");

  // What a kill at this moment would leave. The run itself is then let finish, out of the way.
  const [left, entries] = [scratchFolder(), new Map(phone.stores.index)];
  cpSync(disk.root, left, { recursive: true });
  burning.resolve();
  await settled(1);
  disk.root = left;
  entries.forEach((value, key) => phone.stores.index.set(key, value));

  const index = createCaptureIndex(openKeyValues("index"), logError);
  expect(index.all()).toMatchObject([{ status: "processing" }]);
  await createCaptureQueue({ ...captureDeps, index }).recover();
  const { path, manifest } = stored(index.all()[0]);
  expect(manifest.hash).toBe(sha256sum(path));
  expect(coordinatesIn(await readStamp(frameAt(path, 1)))).toEqual({ lat: 10, lon: 20 });
});

test("leaving the app ends the recording, whose burn-in waits for the app and outlasts leaving again", async () => {
  await openVideoMode();
  await press("shutter");
  await screen.findByTestId("recording");
  setAppState("background");
  await waitFor(() => expect(Boolean(phone.camera)).toBe(false));
  await pause(500);
  expect(phone.burnIn).not.toHaveBeenCalled();

  phone.burnIn.mockImplementationOnce(async () => {
    setAppState("background");
    setTimeout(() => setAppState("active"), 100);
    throw new Error("Operation Interrupted");
  });
  setAppState("active");
  expect(await settled(1)).toMatchObject({ status: "ready" });
  expect(phone.burnIn).toHaveBeenCalledTimes(2);
});

test("a half turn reopens the camera, unstabilised, and Control Centre does not end its clip", async () => {
  await openVideoMode();
  for (const orientation of [4, 3]) {
    const before = phone.camera;
    turnScreen(orientation);
    await waitFor(() => expect([null, before].includes(phone.camera)).toBe(false));
    await cameraReady();
  }
  expect(phone.camera.props.videoStabilizationMode).toBe("off");
  await press("shutter");
  await screen.findByTestId("recording");
  setAppState("inactive");
  await pause(400);
  expect(screen.getByTestId("recording")).toBeOnTheScreen();
  setAppState("active");
  await press("shutter");
  expect(stored(await settled(1)).manifest.orientation).toBe("landscapeRight");
});

test("a disk that fills under the log and the clip's last box fails the clip, not the app", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openVideoMode();
  await press("shutter");
  await screen.findByTestId("recording");
  const refused = new Set();
  disk.beforeWrite = (name) => {
    if (!/timeline|^stamped/.test(name)) return;
    refused.add(name);
    throw new Error("No space left on device");
  };
  await waitFor(() => expect(refused.size).toBe(1));
  await press("shutter");
  expect([(await settled(1)).status, refused.size, disk.crashes]).toEqual(["failed", 2, []]);
});
