import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { basename } from "node:path";

import sharp from "sharp";

import { aCapture, aKey, clockAt, KEY, NOON, sensorsWith, sha256, tinyJpeg } from "./fixtures";
import { scratchFile } from "./judges";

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

/** A forger's work: the file is changed, and the manifest's hash and size are made to agree. */
const rehashed =
  (change, manifestChange = {}) =>
  async () => {
    const { manifest, name, bytes: original } = await aCapture();
    const bytes = await change(Buffer.from(original));
    const agreeing = {
      ...manifest,
      hash: sha256(bytes),
      sizeBytes: bytes.length,
      ...manifestChange,
    };
    return { name, bytes, manifestText: JSON.stringify(agreeing) };
  };
const withExiftool =
  (...args) =>
  (bytes) => {
    const path = scratchFile("photo.jpg", bytes);
    execFileSync("exiftool", ["-q", "-overwrite_original", ...args, path]);
    return readFileSync(path);
  };
const UNSIGNED = { signature: undefined };
const WRONG_SIGNATURE = /changed after it was signed/;

const fromRelease = (path) => async () => ({
  name: basename(path),
  bytes: readFileSync(path),
  manifestText: readFileSync(`${path}.manifest.json`),
});
const withFacts = (facts, options) => () => aCapture({ facts, ...options });

const VIDEO = { kind: "video" };
const PROVEN =
  /2027-01-06 12:00:01 UTC\+00:00[^]*51\.477880, -0\.001470 ±5 m[^]*fresh[^]*Signed as number 1 by the key [0-9A-F-]{24}/;
const BOTH_HASHES =
  /changed or damaged after it was saved\. Ask for the original[^]*[0-9a-f]{64}[^]*[0-9a-f]{64}/;
const HTML = "<img src=x onerror=document.title='run'> {{name}} $t(common.back)";

const table = [
  ["an untouched photo", "match", PROVEN, () => aCapture()],
  ["an untouched video", "match", PROVEN, () => aCapture(VIDEO)],
  [
    "a confirmed clock",
    "match",
    /Satellite time confirmed/,
    withFacts({ clockStatus: "confirmed", clockOffsetMs: 20 }),
  ],
  [
    "a capture from a browser",
    "match",
    /web browser, which cannot tell/,
    withFacts({ platform: "web" }),
  ],
  ["facts from a later release", "match", PROVEN, withFacts({ heading: { degrees: 12 } })],
  ["a stale fix", "match", /stale: 47 s old/, () => aCapture({ clock: clockAt(NOON + 47_000) }), 1],
  [
    "a simulated fix",
    "match",
    /simulated/,
    () => aCapture({ sensors: sensorsWith({ mocked: true }) }),
    1,
  ],
  [
    "a coarse fix",
    "match",
    /good only to ±3100 m/,
    () => aCapture({ sensors: sensorsWith({ accuracyM: 3100 }) }),
    1,
  ],
  [
    "no fix",
    "match",
    /No GPS fix/,
    () => aCapture({ sensors: sensorsWith({}, { held: null }) }),
    1,
  ],
  [
    "location off",
    "match",
    /Location off/,
    () => aCapture({ sensors: sensorsWith({}, { locationOn: false }) }),
    1,
  ],
  [
    "a clock that differs",
    "match",
    /5 min ahead of GPS/,
    withFacts({ clockStatus: "differs", clockOffsetMs: 300_000 }),
    1,
  ],
  [
    "a clock set back, with no signature",
    "match",
    /40 min earlier than[^]*not signed/,
    withFacts({ clockStatus: "setBack", clockOffsetMs: -2_400_000 }, { key: null }),
    2,
  ],
  [
    "a photo from 1.0.0",
    "match",
    /not signed/,
    fromRelease("jest/release-1.0.0/documents/captures/20270106T082916Z-c3f74754.jpg"),
    1,
  ],
  [
    "a video from 1.0.0",
    "match",
    /not signed/,
    fromRelease("jest/release-1.0.0/documents/captures/20270106T082917Z-e2ccbff8.mp4"),
    1,
  ],
  [
    "a renamed file",
    "match",
    /original name is 20270106T120001Z-/,
    async () => ({ ...(await aCapture()), name: "kitchen é.jpg" }),
  ],
  [
    "a stranger's JPEG with a made-up manifest",
    "match",
    /not a file as the app saved it/,
    rehashed(tinyJpeg, UNSIGNED),
    1,
  ],
  [
    "an instant as pandas writes it",
    "match",
    PROVEN,
    edited(() => ({ createdAt: "2027-01-06 12:00:01.000+0000" })),
  ],

  [
    "a photo painted over",
    "mismatch",
    WRONG_SIGNATURE,
    rehashed((bytes) => flip(bytes, bytes.length - 5)),
  ],
  [
    "a cropped photo that kept its metadata",
    "mismatch",
    WRONG_SIGNATURE,
    rehashed((bytes) =>
      sharp(bytes).extract({ left: 0, top: 0, width: 16, height: 16 }).keepExif().toBuffer(),
    ),
  ],
  [
    "a photo re-dated with ExifTool",
    "mismatch",
    WRONG_SIGNATURE,
    rehashed(withExiftool("-AllDates=2026:12:01 09:00:00")),
  ],
  ["a photo stripped of its metadata", "mismatch", /were removed/, rehashed(withExiftool("-all="))],
  ["a signature left out", "mismatch", /manifest has no signature/, edited(() => UNSIGNED)],
  [
    "another key's signature",
    "mismatch",
    WRONG_SIGNATURE,
    edited(({ hash }) => ({ signature: aKey().sign(hash) })),
  ],
  [
    "a signature that is no signature",
    "mismatch",
    WRONG_SIGNATURE,
    edited(() => ({ signature: "trust me" })),
  ],
  [
    "a signature for a file that names no key",
    "mismatch",
    /Signature: added/,
    edited(({ hash }) => ({ signature: KEY.sign(hash) }), { key: null }),
  ],
  [
    "an impossible time zone in the file",
    "mismatch",
    /damaged or were tampered with/,
    withFacts({ tzOffsetMin: 999_999_999_999 }),
  ],
  [
    "lines removed",
    "mismatch",
    /Simulated position: removed from the manifest\. It should say no[^]*Text stamped on the picture: removed.*"a line"/,
    edited(() => ({ mocked: undefined, stampLines: undefined })),
  ],
  [
    "only the eleven fields of the specification",
    "mismatch",
    /manifest has no signature/,
    resaved((text) =>
      JSON.stringify(Object.fromEntries(REQUIRED.map((key) => [key, JSON.parse(text)[key]]))),
    ),
  ],
  [
    "a line added",
    "mismatch",
    /"takenBy": added to the manifest, saying "the landlord"/,
    edited(() => ({ takenBy: "the landlord" })),
  ],
  [
    "a line named __proto__",
    "mismatch",
    /"__proto__": added/,
    resaved((text) => text.replace("{", '{"__proto__": "x",')),
  ],
  [
    "the notice rewritten",
    "mismatch",
    /Notice about photo apps: the manifest says "Certified"/,
    edited(() => ({ notice: "Certified" })),
  ],
  [
    "false lines, with the true ones repeated below",
    "unreadable",
    /this line twice.*: Time, Position\./,
    resaved((text) =>
      text.replace("{", '{"createdAt": "2026-12-01T09:00:00.000Z", "location": null,'),
    ),
  ],
  [
    "Windows-1252 with a bare ±",
    "unreadable",
    /not valid UTF-8.*Windows-1252/,
    async () => {
      const capture = await aCapture({ facts: { stampLines: ["±5 m"] } });
      return { ...capture, manifestText: Buffer.from(JSON.stringify(capture.manifest), "latin1") };
    },
  ],
  ["a lost comma", "unreadable", /broken at line 3/, resaved((text) => text.replace(",", ""))],
  [
    "endless nesting",
    "unreadable",
    /broken at line 1/,
    resaved(() => `{"a":${"[".repeat(50_000)}${"]".repeat(50_000)}}`),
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
    /edited[^]*File size in bytes: the manifest says \d+, but it should say \d+\./,
    edited(({ sizeBytes }) => ({ sizeBytes: sizeBytes + 1 })),
  ],
  [
    "another place",
    "mismatch",
    /Position: the manifest says 48, [^]*51\.477880/,
    edited(({ location }) => ({ location: { ...location, lat: 48 } })),
  ],
  [
    "another place for a video",
    "mismatch",
    /Position: the manifest says 51\.47788, 2,/,
    edited(({ location }) => ({ location: { ...location, lon: 2 } }), VIDEO),
  ],
  [
    "the same clock time in another zone",
    "mismatch",
    /Time: the manifest says "2027-01-06T12:00:01\.000\+01:00"/,
    edited(() => ({ createdAt: "2027-01-06T12:00:01.000+01:00" })),
  ],
  [
    "another time and device",
    "mismatch",
    /Time: the manifest[^]*Device: the manifest says "X", but it should say "Acme Field 3"/,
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
    /were removed/,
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

  ["text that is not JSON", "unreadable", /not a manifest/, resaved(() => "Dear landlord,")],
  [
    "a manifest cut short",
    "unreadable",
    /edited or cut short/,
    resaved((text) => text.slice(0, 200)),
  ],
  ["an empty manifest", "unreadable", /manifest is empty/, resaved(() => "")],
  ["JSON that is not an object", "unreadable", /not a manifest/, resaved(() => "[1]")],
  [
    "no hash",
    "unreadable",
    /lacks what a check needs: SHA-256\./,
    edited(() => ({ hash: undefined })),
  ],
  [
    "a hash that is too short",
    "unreadable",
    /unusable value for: SHA-256\./,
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

export const VERDICT_CASES = table.map(([title, verdict, reason, make, cautions = 0]) => ({
  title,
  cautions,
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
