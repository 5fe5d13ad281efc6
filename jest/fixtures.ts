import { createHash, generateKeyPairSync, randomUUID, sign } from "node:crypto";

import sharp from "sharp";

import {
  factsBox,
  factsOf,
  createSnapshot,
  holdFix,
  manifestBytes,
  manifestOf,
  photoFile,
} from "../src/evidence";
import { en } from "../src/locales/en";
import { defaultSettings, overlaySettingsSchema } from "../src/validation";

export const SEED = { seed: 20270106 };
export const NOON = Date.parse("2027-01-06T12:00:00.000Z");
export const DEVICE = { make: "Acme", model: "Field 3", appVersion: "1.0.0" };

export const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

export const clockAt = (wallMs, monotonicMs = wallMs - NOON, tzOffsetMin = 0) => ({
  wallMs,
  monotonicMs,
  tzOffsetMin,
});

export const aReading = (changes = {}) => ({
  lat: 51.47788,
  lon: -0.00147,
  accuracyM: 5,
  altitudeM: 46,
  altitudeDatum: "sea-level",
  speedMps: 10,
  fixAtMs: NOON,
  mocked: false,
  ...changes,
});

/** The sensors just after this reading has arrived. */
export const sensorsWith = (changes = {}, others = {}) => {
  const reading = aReading(changes);
  return {
    locationOn: true,
    held: holdFix(null, reading, clockAt(reading.fixAtMs)),
    address: null,
    practice: false,
    ...others,
  };
};

export const aStyle = (changes = {}) => ({
  ...overlaySettingsSchema.parse(defaultSettings(null)),
  datePattern: null,
  words: en.stamp,
  ...changes,
});

export const aSnapshot = ({
  sensors = sensorsWith(),
  clock = clockAt(NOON + 1000),
  style = {},
  kind = "photo",
  device = DEVICE,
} = {}) =>
  createSnapshot({
    shot: { captureId: randomUUID(), kind, lens: "back", zoom: 1, orientation: "portrait" },
    clock,
    sensors,
    style: aStyle(style),
    device,
    photoQuality: 0.9,
  });

export const plainImage = (width, height, background = "#808080") =>
  sharp({ create: { width, height, channels: 3, background } });

export const OUTCOME = { widthPx: 32, heightPx: 24, durationSec: null, stampLines: ["a line"] };

export const tinyJpeg = () => plainImage(OUTCOME.widthPx, OUTCOME.heightPx).jpeg().toBuffer();

const TINY_MOVIE = Buffer.from("\0\0\0\x10ftypisom\0\0\0\0\0\0\0\x10mdat12345678", "latin1");

/** A key made by Node, whose signatures have a high S half of the time, as a browser's do. */
export const aKey = () => {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return {
    publicKey: publicKey.export({ type: "spki", format: "der" }).toString("base64"),
    sign: (hash) => sign("sha256", Buffer.from(hash), privateKey).toString("base64"),
  };
};

export const KEY = aKey();

/** A finished file and its manifest, made by the app's own writers. `key: null` leaves it unsigned. */
export const aCapture = async ({
  key = KEY,
  sequence = 1,
  facts: changes,
  picture,
  ...options
} = {}) => {
  const snapshot = {
    ...aSnapshot(options),
    numbering: key && { sequence, publicKey: key.publicKey },
  };
  const facts = JSON.parse(JSON.stringify(factsOf(snapshot, OUTCOME)));
  const stated = { ...facts, ...changes };
  const jpeg = picture ?? (await tinyJpeg());
  // Only the embedded JSON gets the changes, since the EXIF tags could not hold every one of them.
  const bytes = Buffer.concat(
    facts.kind === "photo"
      ? photoFile({ jpeg }, { ...facts, toJSON: () => stated }, snapshot.device)
      : [TINY_MOVIE, factsBox(stated)],
  );
  const manifest = JSON.parse(
    JSON.stringify(manifestOf(stated, sha256(bytes), bytes.length, key?.sign(sha256(bytes)))),
  );
  return {
    name: facts.fileName,
    bytes,
    manifest,
    manifestText: Buffer.from(manifestBytes(manifest)).toString(),
  };
};

export const memoryFile = (name, content) => {
  const bytes = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    sha256: async () => sha256(bytes),
  };
};

export const memoryKeyValues = (map = new Map()) => ({
  keys: () => [...map.keys()],
  get: (key) => map.get(key),
  set: (key, value) => void map.set(key, value),
  remove: (key) => void map.delete(key),
});

/** A promise that the test settles. */
export const deferred = () => {
  const held = {};
  held.promise = new Promise((resolve, reject) => Object.assign(held, { resolve, reject }));
  return held;
};
