import sharp from "sharp";

import { aCapture, sensorsWith, clockAt, NOON, sha256, tinyJpeg } from "./fixtures";

// Every way that a pair of files can stand, with the answer that the app, the verifier page and
// the stand-in must all give. Each case makes { name, bytes, manifestText }.

const REQUIRED = [
  "version",
  "captureId",
  "fileName",
  "algorithm",
  "hash",
  "sizeBytes",
  "createdAt",
  "location",
  "address",
  "device",
  "appVersion",
];

const edited = (change, options) => async () => {
  const capture = await aCapture(options);
  return {
    ...capture,
    manifestText: JSON.stringify({ ...capture.manifest, ...change(capture.manifest) }),
  };
};
const resaved = (change) => async () => {
  const capture = await aCapture({
    sensors: sensorsWith(
      {},
      {
        address: { text: "Königstraße 5, 東京", lat: 51.47788, lon: -0.00147, unconfirmed: false },
      },
    ),
  });
  return { ...capture, manifestText: change(capture.manifestText) };
};
const altered = (change, options) => async () => {
  const capture = await aCapture(options);
  return { ...capture, bytes: await change(Buffer.from(capture.bytes)) };
};

const flip = (bytes, at) => bytes.fill(bytes[at] ^ 1, at, at + 1);
const reversed = (value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value)
          .reverse()
          .map(([key, inner]) => [key, reversed(inner)]),
      )
    : value;
const utf16 = (text) => Buffer.from(`\ufeff${text}`, "utf16le");

/** Android hands other apps a library copy with the GPS directory's bytes zeroed. */
const blankGps = (bytes) => {
  const tiff = bytes.indexOf("MM\0*");
  const start =
    tiff + bytes.readUInt32BE(bytes.indexOf(Buffer.from("8825000400000001", "hex")) + 8);
  return bytes.fill(0, start, tiff - 8 + bytes.readUInt16BE(4));
};

const withoutFacts = async () => {
  const { manifest, name } = await aCapture();
  const bytes = await tinyJpeg();
  return {
    name,
    bytes,
    manifestText: JSON.stringify({ ...manifest, hash: sha256(bytes), sizeBytes: bytes.length }),
  };
};

const VIDEO = { kind: "video" };
const PROVEN =
  /2027-01-06 12:00:01 UTC\+00:00[^]*51\.477880, -0\.001470 ±5 m[^]*fresh[^]*does not prove who took/;
const BOTH_HASHES = /bytes differ[^]*[0-9a-f]{64}[^]*[0-9a-f]{64}/;
const HTML = "<img src=x onerror=document.title='run'> {{name}} $t(common.back)";

const table = [
  ["an untouched photo", "match", PROVEN, () => aCapture()],
  ["an untouched video", "match", PROVEN, () => aCapture(VIDEO)],
  ["a stale fix", "match", /stale: 47 s old/, () => aCapture({ clock: clockAt(NOON + 47_000) })],
  [
    "a simulated fix",
    "match",
    /simulated/,
    () => aCapture({ sensors: sensorsWith({ mocked: true }) }),
  ],
  [
    "location off",
    "match",
    /Location off/,
    () => aCapture({ sensors: sensorsWith({}, { locationOn: false }) }),
  ],
  [
    "a renamed file",
    "match",
    /original name is 20270106T120001Z-/,
    async () => ({ ...(await aCapture()), name: "kitchen é.jpg" }),
  ],
  ["a file with no facts", "match", /time and place could not be checked/, withoutFacts],
  [
    "only the eleven required fields",
    "match",
    PROVEN,
    resaved((text) =>
      JSON.stringify(Object.fromEntries(REQUIRED.map((key) => [key, JSON.parse(text)[key]]))),
    ),
  ],

  ["a byte-order mark", "match", PROVEN, resaved((text) => `\ufeff${text}`)],
  ["UTF-16, little-endian", "match", PROVEN, resaved(utf16)],
  ["UTF-16, big-endian", "match", PROVEN, resaved((text) => utf16(text).swap16())],
  ["CRLF", "match", PROVEN, resaved((text) => text.replace(/\n/g, "\r\n"))],
  [
    "tabs and unescaped letters",
    "match",
    PROVEN,
    resaved((text) => JSON.stringify(JSON.parse(text), null, "\t")),
  ],
  [
    "another key order",
    "match",
    PROVEN,
    resaved((text) => JSON.stringify(reversed(JSON.parse(text)))),
  ],
  [
    "the same instant in another spelling",
    "match",
    PROVEN,
    edited(() => ({ createdAt: "2027-01-06T17:45:01+05:45" })),
  ],
  [
    "decomposed accents",
    "match",
    PROVEN,
    resaved((text) => JSON.stringify(JSON.parse(text)).normalize("NFD")),
  ],
  ["upper-case hex", "match", PROVEN, edited(({ hash }) => ({ hash: hash.toUpperCase() }))],
  [
    "the ending .json.txt",
    "match",
    PROVEN,
    async () => ({ ...(await aCapture()), manifestName: "saved.json.txt" }),
  ],

  [
    "another size",
    "mismatch",
    /intact.*: sizeBytes\./,
    edited(({ sizeBytes }) => ({ sizeBytes: sizeBytes + 1 })),
  ],
  [
    "another place",
    "mismatch",
    /intact.*: location\.[^]*51\.477880/,
    edited(({ location }) => ({ location: { ...location, lat: 48 } })),
  ],
  [
    "another place for a video",
    "mismatch",
    /intact.*: location\./,
    edited(({ location }) => ({ location: { ...location, lon: 2 } }), VIDEO),
  ],
  [
    "the same clock time in another zone",
    "mismatch",
    /intact.*: createdAt\./,
    edited(() => ({ createdAt: "2027-01-06T12:00:01.000+01:00" })),
  ],
  [
    "another time and device",
    "mismatch",
    /intact.*: createdAt, device\./,
    edited(() => ({ createdAt: "2026-01-06T12:00:01.000Z", device: "X" })),
  ],
  [
    "another capture's manifest",
    "mismatch",
    /belongs to another capture/,
    async () => ({ ...(await aCapture()), manifestText: (await aCapture()).manifestText }),
  ],
  [
    "markup in another capture's manifest",
    "mismatch",
    /<img src=x onerror=document\.title='run'> \{\{name\}\} \$t\(common\.back\)/,
    edited(() => ({ fileName: HTML, captureId: "x", hash: "0".repeat(64) })),
  ],
  [
    "a re-encoded photo",
    "mismatch",
    /Messaging and photo apps do this\. Ask for the original/,
    altered((bytes) => sharp(bytes).jpeg().toBuffer()),
  ],
  ["blanked GPS", "mismatch", /Messaging and photo apps do this/, altered(blankGps)],
  [
    "a video without its last box",
    "mismatch",
    /metadata is gone/,
    altered((bytes) => bytes.subarray(0, 32), VIDEO),
  ],
  ["one changed byte", "mismatch", BOTH_HASHES, altered((bytes) => flip(bytes, bytes.length - 5))],
  [
    "one changed byte in a video",
    "mismatch",
    BOTH_HASHES,
    altered((bytes) => flip(bytes, 28), VIDEO),
  ],
  [
    "one added byte",
    "mismatch",
    BOTH_HASHES,
    altered((bytes) => Buffer.concat([bytes, Buffer.of(0)])),
  ],
  ["an empty file", "mismatch", /file is empty/, altered(() => Buffer.alloc(0))],

  ["text that is not JSON", "unreadable", /not JSON/, resaved(() => "Dear landlord,")],
  ["a manifest cut short", "unreadable", /not JSON/, resaved((text) => text.slice(0, 200))],
  ["an empty manifest", "unreadable", /manifest is empty/, resaved(() => "")],
  ["JSON that is not an object", "unreadable", /required field is missing/, resaved(() => "[1]")],
  ["no hash", "unreadable", /missing.*: hash\./, edited(() => ({ hash: undefined }))],
  [
    "a hash that is too short",
    "unreadable",
    /unusable value: hash\./,
    edited(() => ({ hash: "abc" })),
  ],
  ["version 2", "unreadable", /unknown version: 2/, edited(() => ({ version: 2 }))],
  [
    "another algorithm",
    "unreadable",
    /unknown algorithm: "MD5"/,
    edited(() => ({ algorithm: "MD5" })),
  ],
  [
    "a manifest over 1 MB",
    "unreadable",
    /over 1 MB/,
    resaved((text) => text + " ".repeat(1024 * 1024)),
  ],
];

export const VERDICT_CASES = table.map(([title, verdict, reason, make]) => ({
  title,
  verdict,
  reason,
  label: { match: "Match", mismatch: "Mismatch", unreadable: "Manifest unreadable" }[verdict],
  files: async () => {
    const { name, bytes, manifestText, manifestName = `${name}.manifest.json` } = await make();
    return [
      { name, buffer: bytes },
      { name: manifestName, buffer: Buffer.from(manifestText) },
    ];
  },
}));
