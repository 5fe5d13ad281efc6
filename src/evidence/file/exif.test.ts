import exifr from "exifr";
import fc from "fast-check";
import sharp from "sharp";

import cases from "../../../jest/capture-cases.json";
import {
  aCapture,
  sensorsWith,
  aSnapshot,
  clockAt,
  NOON,
  OUTCOME,
  plainImage,
  SEED,
} from "../../../jest/fixtures";
import {
  exifPlace,
  exiftool,
  exiftoolAll,
  exifValidation,
  expectSamePlace,
  scratchFile,
  scratchFolder,
} from "../../../jest/judges";
import { factsOf } from "./manifest";
import { photoFile } from "./photo-file";

const tagsOf = async (options) =>
  exiftool(scratchFile("photo.jpg", (await aCapture(options)).bytes));

test.each(cases.times)(
  "time: $why",
  async ({ why, createdAt, tzOffsetMin, fixAt, stamp, SubSecTimeOriginal, ...tags }) => {
    const wallMs = Date.parse(createdAt);
    const { bytes } = await aCapture({
      sensors: sensorsWith({ fixAtMs: Date.parse(fixAt) }),
      clock: clockAt(wallMs, wallMs - NOON, tzOffsetMin),
    });
    expect(exiftool(scratchFile("photo.jpg", bytes))).toMatchObject(tags);
    expect((await exifr.parse(bytes)).SubSecTimeOriginal).toBe(SubSecTimeOriginal);
  },
);

test.each(cases.speeds)("a speed of $speedMps m/s", async ({ speedMps, GPSSpeed }) => {
  const tags = await tagsOf({ sensors: sensorsWith({ speedMps }) });
  expect([tags.GPSSpeed ?? null, tags.GPSSpeedRef]).toEqual([
    GPSSpeed,
    GPSSpeed === null ? undefined : "K",
  ]);
});

test.each(cases.altitudes)(
  "an altitude of $altitudeM m",
  async ({ altitudeM, GPSAltitude, GPSAltitudeRef }) => {
    const { bytes } = await aCapture({ sensors: sensorsWith({ altitudeM }) });
    const tags = await exifr.parse(bytes, { translateValues: false });
    expect([tags.GPSAltitude ?? null, tags.GPSAltitudeRef?.[0] ?? null]).toEqual([
      GPSAltitude,
      GPSAltitudeRef,
    ]);
    expect(exiftool(scratchFile("photo.jpg", bytes)).GPSAltitude ?? null).toBe(altitudeM);
  },
);

test("every tag is there, and ExifTool validates the file", async () => {
  const { bytes, manifest } = await aCapture();
  const path = scratchFile("photo.jpg", bytes);
  expect(exifValidation(path)).toBe("OK");
  const tags = exiftool(path);
  expect(tags).toMatchObject({
    Make: "Acme",
    Model: "Field 3",
    Software: "Timestamped Evidence Camera 1.0.0",
    Orientation: 1,
    ColorSpace: 1,
    ModifyDate: "2027:01:06 12:00:01",
    CreateDate: "2027:01:06 12:00:01",
    OffsetTime: "+00:00",
    OffsetTimeDigitized: "+00:00",
    ExifVersion: "0232",
    ExifImageWidth: tags.ImageWidth,
    ExifImageHeight: tags.ImageHeight,
    ImageUniqueID: manifest.captureId.replaceAll("-", ""),
    GPSVersionID: "2 3 0 0",
    GPSMapDatum: "WGS-84",
    GPSStatus: "A",
    GPSHPositioningError: 5,
  });
  const { hash, sizeBytes, signature, notice, ...facts } = manifest;
  expect(JSON.parse(tags.UserComment)).toEqual(facts);
});

test("a simulated position is marked void, and says why", async () => {
  expect(await tagsOf({ sensors: sensorsWith({ mocked: true }) })).toMatchObject({
    GPSStatus: "V",
    GPSProcessingMethod: "simulated",
  });
});

test("a stale fix is marked void and has no speed", async () => {
  const tags = await tagsOf({ clock: clockAt(NOON + 11_000) });
  expect([tags.GPSStatus, tags.GPSSpeed, tags.GPSTimeStamp]).toEqual(["V", undefined, "12:00:00"]);
});

test.each([{ locationOn: false }, { held: null }])(
  "with %o there is no GPS tag",
  async (change) => {
    const tags = await tagsOf({ sensors: sensorsWith({}, change) });
    expect(Object.keys(tags).filter((tag) => tag.startsWith("GPS"))).toEqual([]);
    expect(tags.Validate).toBe("0 0 0");
  },
);

test("ExifTool and exifr read back every place and every UTC offset", async () => {
  const offsets = Array.from({ length: 105 }, (_, step) => -720 + step * 15);
  const degrees = (max) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((units) => units / 1e7);
  const places = fc.sample(
    fc.record({
      lat: degrees(90),
      lon: degrees(180),
      fixAtMs: fc.integer({ min: 1e12, max: 4e12 }),
    }),
    { ...SEED, unbiased: true, numRuns: 3 * offsets.length },
  );
  const readings = [
    ...places,
    ...cases.coordinates.map(({ lat, lon }) => ({ lat, lon, fixAtMs: NOON })),
  ];
  const folder = scratchFolder();
  const paths = [];
  for (const [at, reading] of readings.entries()) {
    const wallMs = reading.fixAtMs + 1234;
    const { bytes } = await aCapture({
      sensors: sensorsWith(reading),
      clock: clockAt(wallMs, wallMs - NOON, offsets[at % offsets.length]),
    });
    const { latitude, longitude } = await exifr.gps(bytes);
    expectSamePlace({ lat: latitude, lon: longitude }, reading);
    paths.push(scratchFile(`${at}.jpg`, bytes, folder));
  }
  const instant = (text) => Date.parse(text.replace(/^(\d+):(\d+):(\d+) /, "$1-$2-$3T"));
  const read = exiftoolAll(paths);
  expect(read).toHaveLength(readings.length);
  read.forEach((tags, at) => {
    const { fixAtMs } = readings[at];
    expect(tags.Validate).toBe("0 0 0");
    expectSamePlace(exifPlace(tags), readings[at]);
    expect(instant(tags.SubSecDateTimeOriginal)).toBe(fixAtMs + 1234);
    expect(instant(tags.GPSDateTime)).toBe(fixAtMs - (fixAtMs % 1000));
  });
});

test("nothing of the source's metadata survives, and its pixels do", async () => {
  const jpeg = await plainImage(32, 24, "#3366cc")
    .withExif({
      IFD0: { Artist: "secret" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "9/1 0/1 0/1" },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">secret</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  const snapshot = aSnapshot({ sensors: sensorsWith({}, { locationOn: false }) });
  const bytes = Buffer.concat(photoFile({ jpeg }, factsOf(snapshot, OUTCOME), snapshot.device));
  expect([jpeg.includes("secret"), bytes.includes("secret")]).toEqual([true, false]);
  expect(await exifr.gps(bytes)).toBeUndefined();
  expect(await sharp(bytes).raw().toBuffer()).toEqual(await sharp(jpeg).raw().toBuffer());
});

test("pixels left in Display P3 get the camera's profile back", async () => {
  const sourceHead = await plainImage(32, 24).withIccProfile("p3").jpeg().toBuffer();
  const snapshot = aSnapshot();
  const jpeg = await plainImage(32, 24).jpeg().toBuffer();
  const bytes = Buffer.concat(
    photoFile({ jpeg, sourceHead }, factsOf(snapshot, OUTCOME), snapshot.device),
  );
  expect((await sharp(bytes).metadata()).icc).toEqual((await sharp(sourceHead).metadata()).icc);
  expect(exiftool(scratchFile("photo.jpg", bytes))).toMatchObject({
    ColorSpace: 0xffff,
    Validate: "0 0 0",
  });
});

test("any text leaves the manifest pure ASCII and the EXIF valid", async () => {
  const address = { text: 'شارع "5"\n東京 🏠', lat: 51.47788, lon: -0.00147, unconfirmed: false };
  const { bytes, manifestText } = await aCapture({
    sensors: sensorsWith({}, { address }),
    device: { make: "华为", model: "Mate", appVersion: "1.0.0" },
  });
  expect(manifestText).toMatch(/^[ -~\n]+$/);
  expect(JSON.parse(manifestText)).toMatchObject({ address: address.text, device: "华为 Mate" });
  expect(exifValidation(scratchFile("photo.jpg", bytes))).toBe("OK");
});
