import { renameSync } from "node:fs";

import { Skia } from "@shopify/react-native-skia";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";

import { deferred, plainImage } from "../../../jest/fixtures";
import {
  coordinatesIn,
  exifPlace,
  exiftool,
  exifValidation,
  expectSamePlace,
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
  settled,
  shoot,
  stampOnScreen,
  stored,
  storedNames,
} from "../../../jest/phone/drive";
import { disk } from "../../../jest/phone/file-system";
import {
  isAndroid,
  phone,
  pressVolume,
  sendFix,
  setAppState,
  turnScreen,
} from "../../../jest/phone/phone";
import { captureIndex, captureQueue } from "../../services";
import { changeSettings, useSettings } from "../../stores";

const COLOURS = { red: [220, 30, 30], green: [30, 200, 30], blue: [30, 30, 220] };

/** Upright it is 900x600, with red at the top left, green at the top right and blue below. */
const sensorJpeg = async (orientation) => {
  const square = async (colour, left) => ({
    input: await plainImage(450, 300, `rgb(${COLOURS[colour]})`).png().toBuffer(),
    left,
    top: 0,
  });
  const upright = await plainImage(900, 600, `rgb(${COLOURS.blue})`)
    .composite([await square("red", 0), await square("green", 450)])
    .png()
    .toBuffer();
  // Storing with one orientation's transform needs its inverse: 6 and 8 swap, the rest undo themselves.
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const asStored = await sharp(
    await sharp(upright)
      .withMetadata({ orientation: inverse })
      .tiff({ compression: "none" })
      .toBuffer(),
  )
    .rotate()
    .png()
    .toBuffer();
  return sharp(asStored).withMetadata({ orientation }).jpeg().toBuffer();
};

const colourAt = async (picture, left, top) => {
  const pixel = await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return Object.keys(COLOURS).find((name) =>
    COLOURS[name].every((value, at) => Math.abs(value - pixel[at]) < 12),
  );
};

const turnTo = (x, y) =>
  phone.motion.emit({
    accelerationIncludingGravity: { x, y, z: 0 },
    acceleration: { x: 0, y: 0, z: 0 },
  });

test.each(["decimal", "dms"])("the frame, EXIF and manifest agree, in %s", async (coordFormat) => {
  await openCamera({ coordFormat });
  const place = { lat: -33.856784, lon: 151.215297 };
  sendFix({ ...place, altitude: 12.5, speed: 10 });
  const { path, manifest } = await shoot();
  await expectText("toast", "Photo saved");
  const tags = exiftool(path);
  for (const other of [exifPlace(tags), manifest.location, place])
    expectSamePlace(coordinatesIn(await readStamp(path)), other);
  expect(exifValidation(path)).toBe("OK");
  expect(tags).toMatchObject({
    Make: "Acme",
    Model: "Field 3",
    GPSAltitude: 12.5,
    GPSSpeed: 36,
    ExifImageWidth: 1200,
  });
  expect(manifest).toMatchObject({
    hash: sha256sum(path),
    locationStatus: "fresh",
    altitudeDatum: "sea-level",
    mocked: false,
  });
  expect(storedNames()).toHaveLength(3);
});

test("all eight EXIF orientations come out upright and unmirrored", async () => {
  await openCamera();
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const jpeg = await sensorJpeg(orientation);
    expect(await sharp(jpeg).metadata()).toMatchObject({
      orientation,
      width: orientation > 4 ? 600 : 900,
    });
    phone.sensor = () => jpeg;
    const { path } = await shoot();
    expect(exiftool(path)).toMatchObject({
      Orientation: 1,
      ImageWidth: 900,
      ImageHeight: 600,
      ExifImageWidth: 900,
      Validate: "0 0 0",
    });
    expect([
      await colourAt(path, 50, 50),
      await colourAt(path, 850, 50),
      await colourAt(path, 850, 400),
    ]).toEqual(["red", "green", "blue"]);
  }
});

test("a Display P3 photo keeps its colours", async () => {
  await openCamera();
  phone.sensor = () =>
    plainImage(900, 600, `rgb(${COLOURS.green})`).withIccProfile("p3").jpeg().toBuffer();
  expect(await colourAt((await shoot()).path, 50, 50)).toBe("green");
});

test("this platform's ways of saying 'no reading' write no tag, and a mocked fix says simulated", async () => {
  await openCamera({ showSpeed: true });
  sendFix({ mocked: true });
  const { path, manifest } = await shoot();
  expect(manifest).toMatchObject({ mocked: true, speedMps: null, location: { altitudeM: null } });
  expect(manifest.stampLines).toEqual([
    "simulated",
    expect.any(String),
    "51.477880, -0.001470 ±5 m",
    "—",
  ]);
  expect(Object.keys(exiftool(path)).filter((tag) => /GPSAltitude|GPSSpeed/.test(tag))).toEqual([]);
});

test("altitude is above sea level, whichever height the platform gives", async () => {
  await openCamera();
  // At Greenwich the ellipsoid lies about 46 m below sea level.
  sendFix(isAndroid ? { ellipsoid: 92 } : { altitude: 46 });
  expect((await shoot()).manifest.location.altitudeM).toBeCloseTo(46, 0);
});

test("a fix, a setting or a rotation that comes during the exposure changes nothing", async () => {
  await openCamera();
  const exposure = deferred();
  const jpeg = await phone.sensor();
  phone.sensor = () => exposure.promise;
  sendFix({ lat: 10, lon: 20 });
  await press("shutter");
  sendFix({ lat: 30, lon: 40, at: Date.now() + 1 });
  changeSettings({ coordFormat: "dms" });
  turnTo(-9.8, 0);
  await waitFor(() => expect(stampOnScreen()).toContain("30°00'00.00\"N"));
  expect(screen.getByTestId("shutter")).toBeDisabled();
  exposure.resolve(jpeg);
  const { path, manifest } = stored(await settled(1));
  expect(manifest).toMatchObject({
    orientation: "portrait",
    stampLines: [expect.any(String), "10.000000, 20.000000 ±5 m"],
  });
  expectSamePlace(exifPlace(exiftool(path)), { lat: 10, lon: 20 });
});

test("the fix is forgotten when location services are turned off", async () => {
  await openCamera();
  sendFix();
  await expectText("fix-state", /GPS fresh/);
  phone.locationServices = false;
  await expectText("fix-state", /Location off/);
  expect((await shoot()).manifest).toMatchObject({ location: null, locationStatus: "off" });
  Object.assign(phone, { locationServices: true, approximate: true });
  await expectText("fix-state", /No GPS fix.*Allow precise location/);
});

test("a full disk is said plainly, and the photo is finished on the next launch, from a moved folder", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openCamera();
  sendFix({ lat: 10, lon: 20 });
  disk.freeBytes = 0;
  disk.beforeWrite = (name) => {
    if (name.endsWith(".jpg.part")) throw new Error("No space left on device");
  };
  await press("shutter");
  await expectText("toast", /the storage is full/);
  await settled(1);

  sendFix({ lat: 30, lon: 40 });
  const moved = `${scratchFolder()}/moved`;
  renameSync(disk.root, moved);
  Object.assign(disk, { root: moved, freeBytes: 1e10, beforeWrite: () => {} });
  phone.stores.index.clear();
  captureIndex.refresh();
  await captureQueue.recover();
  const { path, manifest } = stored(await settled(1));
  expect(manifest).toMatchObject({ hash: sha256sum(path), location: { lat: 10, lon: 20 } });
});

test("a file from the camera that is no picture fails with a notice", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openCamera();
  phone.sensor = () => Buffer.from("not a JPEG");
  await press("shutter");
  expect(await settled(1)).toMatchObject({ status: "failed", failure: "processing" });
  await expectText("toast", /Not saved/);
});

test("the address is looked up only while its overlay is on, and is marked when offline", async () => {
  await openCamera();
  sendFix();
  await pause(1200);
  expect(phone.geocode).not.toHaveBeenCalled();
  changeSettings({ showAddress: true });
  await waitFor(() => expect(stampOnScreen()).toMatch(/Blackheath Avenue, London$/));
  phone.network.emit({ isConnected: false, isInternetReachable: false });
  expect((await shoot()).manifest).toMatchObject({
    address: "Blackheath Avenue, London",
    addressCached: true,
    stampLines: expect.arrayContaining(["Blackheath Avenue, London (cached)"]),
  });
  changeSettings({ showAddress: false });
  expect((await shoot()).manifest.address).toBeNull();
});

test("zoom is the real magnification, capped by the lens", async () => {
  phone.lens.maxZoom = 4;
  await openCamera();
  fireEvent(screen.getByTestId("zoom"), "valueChange", 3);
  // expo-camera raises the range to this power on iOS, and takes this share of it on Android.
  await waitFor(() => expect(phone.camera.props.zoom).toBeCloseTo(isAndroid ? 0.75 : 0.7925, 3));
  fireEvent(screen.getByTestId("zoom"), "valueChange", 5);
  await expectText("zoom-value", "4.0x");
  expect([phone.camera.props.zoom, (await shoot()).manifest.zoom]).toEqual([1, 4]);
});

test("a pinch multiplies the zoom that it started from, and stops at 1.0x and 5.0x", async () => {
  await openCamera();
  for (const [scale, shown] of [
    [2, "2.0x"],
    [1.5, "3.0x"],
    [9, "5.0x"],
    [0.01, "1.0x"],
  ]) {
    fireGestureHandler(getByGestureTestId("zoom-pinch"), [
      { scale: 1 },
      { scale: 1 },
      { scale },
      { scale },
    ]);
    await expectText("zoom-value", shown);
  }
});

test("flash steps through its modes, and the strobe ends on the front lens and on leaving", async () => {
  await openCamera();
  for (const props of [{ flash: "auto" }, { flash: "on" }, { flash: "off", enableTorch: true }]) {
    await press("flash");
    await waitFor(() => expect(phone.camera.props).toMatchObject(props));
  }
  await press("flash");
  for (const lit of [false, true, false])
    await waitFor(() => expect(phone.camera.props.enableTorch).toBe(lit), { interval: 10 });

  await press("switch-lens");
  await waitFor(() =>
    expect(phone.camera?.props).toMatchObject({
      facing: "front",
      enableTorch: false,
      mirror: false,
    }),
  );
  await cameraReady();
  expect(screen.getByTestId("flash")).toBeDisabled();
  expect([(await shoot()).manifest.lens, useSettings.getState().flashMode]).toEqual([
    "front",
    "off",
  ]);

  await press("switch-lens");
  changeSettings({ flashMode: "strobe" });
  await press("open-settings");
  await waitFor(() =>
    expect([Boolean(phone.camera), useSettings.getState().flashMode]).toEqual([false, "off"]),
  );
});

test("with rotation lock on, gravity turns the interface, and turning takes no photo", async () => {
  await openCamera({ levelOn: true });
  turnTo(-9.8, 0.1);
  await waitFor(() => expect(phone.screenLock).toBe(7));
  await expectText("level", "0.6°");
  turnTo(0, -9.8);
  await waitFor(() => expect(phone.screenLock).toBe(3));
  turnTo(9.8, 0);
  expect(captureIndex.all()).toEqual([]);
  expect((await shoot()).manifest.orientation).toBe("landscapeRight");
  expect(useKeepAwake).toHaveBeenCalled();
});

test.each([0, 1])(
  "a volume key takes one photo from a level of %d, which is restored on leaving",
  async (level) => {
    phone.level = level;
    await openCamera({ audibleShutter: true });
    await pause(500);
    expect(captureIndex.all()).toEqual([]);
    pressVolume(level === 1 ? 1 : -1);
    await settled(1);
    await pause(700);

    await atOneInstant(async () => {
      turnScreen(4);
      pressVolume(1);
      await pause(200);
    });
    await press("open-settings");
    await waitFor(() => expect(phone.level).toBe(level));
    pressVolume(level === 1 ? -1 : 1);
    await pause(200);
    expect([captureIndex.all().length, phone.sounds]).toEqual([1, 1]);
  },
);

test("Control Centre's slider takes no photo, keeps its level and leaves the camera open", async () => {
  await openCamera();
  await pause(500);
  const view = phone.camera;
  setAppState("inactive");
  await waitFor(() => expect(phone.level).toBe(1));
  pressVolume(-1);
  await pause(300);
  expect([captureIndex.all(), phone.camera === view]).toEqual([[], true]);
  expect(phone.level).toBeCloseTo(0.935);
  setAppState("active");
  await waitFor(() => expect(phone.level).toBeLessThan(0.6));
  await pause(500);
  pressVolume(1);
  await settled(1);
});

test("the live view is drawn again when the stamp changes shape, and not for a press or a new second", async () => {
  await openCamera();
  await shoot();
  // Only the live view calls this hook, once each time that it is drawn.
  useKeepAwake.mockClear();
  const before = stampOnScreen();
  await shoot();
  await waitFor(() => expect(stampOnScreen()).not.toBe(before));
  await shoot();
  expect(useKeepAwake).not.toHaveBeenCalled();

  sendFix({ mocked: true });
  await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
});

test("a burst in both shapes stops making surfaces", async () => {
  await openCamera();
  const shootSized = async (width, height) => {
    phone.sensor = () => plainImage(width, height, "#9db8d2").jpeg().toBuffer();
    expect(await sharp((await shoot()).path).metadata()).toMatchObject({ width, height });
  };
  await shootSized(900, 600);
  await shootSized(600, 900);
  const make = jest.spyOn(Skia.Surface, "Make");
  await shootSized(900, 600);
  await shootSized(600, 900);
  expect(make).not.toHaveBeenCalled();
  make.mockRestore();
});

test("auto-save copies a ready capture to Photos, and its failure leaves the capture ready", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openCamera({ autoSaveToPhotos: true });
  const { path } = await shoot();
  await waitFor(() => expect(phone.photos).toEqual([`file://${path}`]));
  await cameraReady();
  phone.addToPhotos.mockRejectedValue(new Error("Could not create asset"));
  await shoot();
  await expectText("toast", /Saved 0 of 1 to Photos/);
  expect(phone.asked).toEqual(["photos"]);
  expect(captureIndex.all()).toMatchObject([{ status: "ready" }, { status: "ready" }]);
});
