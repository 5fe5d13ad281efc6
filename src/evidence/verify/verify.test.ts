import fc from "fast-check";

import { aCheckSet, findingOf } from "../../../jest/checking";
import {
  aCapture,
  aKey,
  clockAt,
  KEY,
  memoryFile,
  NOON,
  SEED,
  sensorsWith,
  sha256,
  tinyJpeg,
} from "../../../jest/fixtures";
import { VERDICT_CASES } from "../../../jest/verdict-cases";
import { embeddedFacts } from "../file/embedded-facts";
import { asPicked } from "./archive";
import { describeResult, reasonText, toneOf } from "./describe-result";
import { summarise } from "./describe-set";
import { isSafeVerifierUrl } from "./online-reply";
import { englishText } from "./verdict-text";

const check = async (files) => (await aCheckSet().add(files.map(asPicked))).rows;
const filesOf = ({ name, bytes, manifestText }) => [
  memoryFile(name, bytes),
  memoryFile(`${name}.manifest.json`, manifestText),
];
const outcomes = (rows) => rows.map((row) => [row.name, row.problem ?? row.finding.verdict]);

test.each(VERDICT_CASES)(
  "$title gives $verdict, picked in either order",
  async ({ files, verdict, reason, cautions }) => {
    const picks = (await files()).map(({ name, buffer }) => memoryFile(name, buffer));
    for (const order of [picks, picks.toReversed()]) {
      const rows = await check(order);
      expect(rows).toMatchObject([{ finding: { verdict } }]);
      const result = describeResult(rows[0].finding, englishText);
      expect(reasonText(result)).toMatch(reason);
      expect([result.cautions.length, result.tone === "good"]).toEqual([
        cautions,
        verdict === "match" && cautions === 0,
      ]);
    }
  },
);

describe.each(["photo", "video"])("for a %s", (kind) => {
  test("no one-byte change still matches", async () => {
    const capture = await aCapture({ kind });
    const changes = fc.sample(fc.integer({ min: 1, max: 255 }), {
      ...SEED,
      numRuns: capture.bytes.length,
    });
    for (const [at, change] of changes.entries()) {
      const bytes = Buffer.from(capture.bytes);
      bytes[at] ^= change;
      expect(await check(filesOf({ ...capture, bytes }))).toMatchObject([
        { finding: { verdict: "mismatch" } },
      ]);
    }
  });

  test("no changed fact still matches", async () => {
    const capture = await aCapture({ kind });
    const stated = capture.manifest;
    const paths = [
      ...Object.keys(stated).map((key) => [key]),
      ...Object.keys(stated.location).map((key) => ["location", key]),
      ["stampLines", 0],
      ["stampLines", 1],
      ["location", "extra"],
    ];
    const nudges = [
      (value) => value + 1e-9,
      (value) => `${value} `,
      (value) => !value,
      (value) => [value],
      () => null,
    ];
    const change = fc.oneof(
      fc.constantFrom(...nudges),
      fc.jsonValue({ maxDepth: 2 }).map((value) => () => value),
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), change, async (path, alter) => {
        const manifest = JSON.parse(capture.manifestText);
        const holder = path.length === 2 ? manifest[path[0]] : manifest;
        holder[path.at(-1)] = alter(holder[path.at(-1)]);
        const manifestText = JSON.stringify(manifest);
        fc.pre(manifestText !== JSON.stringify(capture.manifest));
        expect((await findingOf(...filesOf({ ...capture, manifestText }))).verdict).not.toBe(
          "match",
        );
      }),
      { ...SEED, numRuns: 1500 },
    );
  });
});

test.each(["photo", "video"])(
  "no edit to a %s and its manifest, without the key, is a clean Match under that key",
  async (kind) => {
    const capture = await aCapture({ kind });
    const [other, forgersKey] = [await aCapture({ kind }), aKey()];
    const replaced = (from, to) => (bytes) =>
      Buffer.from(bytes.toString("latin1").replace(from, to), "latin1");
    const fileEdit = fc.oneof(
      fc.tuple(fc.nat(capture.bytes.length - 1), fc.integer({ min: 1, max: 255 })).map(
        ([at, bits]) =>
          (bytes) =>
            Buffer.from(bytes).map((byte, i) => (i === at ? byte ^ bits : byte)),
      ),
      fc.nat(capture.bytes.length - 1).map((length) => (bytes) => bytes.subarray(0, length)),
      fc.uint8Array({ minLength: 1 }).map((extra) => (bytes) => Buffer.concat([bytes, extra])),
      fc.constantFrom(
        replaced("12:00:01.000Z", "09:00:01.000Z"),
        replaced('"lat":51', '"lat":48'),
        replaced('"sequence":1', '"sequence":7'),
        replaced('"publicKey"', '"publicKex"'),
        replaced(KEY.publicKey, forgersKey.publicKey),
      ),
    );
    const signing = fc.constantFrom(
      () => capture.manifest.signature,
      () => other.manifest.signature,
      () => undefined,
      forgersKey.sign,
    );
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(fileEdit, { minLength: 1, maxLength: 3 }),
        signing,
        async (edits, signatureOf) => {
          const bytes = edits.reduce((before, edit) => edit(before), capture.bytes);
          fc.pre(!bytes.equals(capture.bytes));
          // The best manifest that a forger can write: it says whatever the file now says.
          const stated = embeddedFacts({ head: bytes, tail: bytes }).allFacts ?? capture.manifest;
          const hash = sha256(bytes);
          const manifestText = JSON.stringify({
            ...stated,
            notice: capture.manifest.notice,
            hash,
            sizeBytes: bytes.length,
            signature: signatureOf(hash),
          });
          const finding = await findingOf(...filesOf({ ...capture, bytes, manifestText }));
          outcomes.add(toneOf(finding));
          expect(toneOf(finding) === "good" && finding.facts.publicKey === KEY.publicKey).toBe(
            false,
          );
        },
      ),
      { ...SEED, numRuns: 1500 },
    );
    // The forger does get a green Match, but only under a key of their own.
    expect([...outcomes].sort()).toEqual(["bad", "caution", "good"]);
  },
);

test("the summary of forty indoor photos counts their cautions", async () => {
  const kinds = [
    [16, { clock: clockAt(NOON + 47_000) }],
    [15, { sensors: sensorsWith({}, { held: null }) }],
    [8, { sensors: sensorsWith({ accuracyM: 250 }) }],
    [1, {}],
  ];
  const captures = await Promise.all(
    kinds.flatMap(([count, options]) => Array.from({ length: count }, () => aCapture(options))),
  );
  expect(summarise(await check(captures.flatMap(filesOf)), englishText)).toBe(
    "Match: 40. Mismatch: 0. Not checked: 0. Matches with cautions: 39.",
  );
});

test("several pairs are paired by content, whatever they are called", async () => {
  const [a, b, c, d, e] = await Promise.all(
    [1, 2, 3, 4, 5].map((lat) => aCapture({ sensors: sensorsWith({ lat }) })),
  );
  const rows = await check([
    memoryFile("1.json", c.manifestText),
    memoryFile(b.name, a.bytes),
    memoryFile(a.name, b.bytes),
    memoryFile("changed.jpg", Buffer.concat([c.bytes, Buffer.of(0)])),
    memoryFile("2.json", b.manifestText),
    memoryFile("3.txt", a.manifestText),
    memoryFile("alone.jpg", d.bytes),
    memoryFile("spare.json", e.manifestText),
    memoryFile("broken.json", "{"),
    memoryFile("HOW-TO-CHECK.txt", "note"),
  ]);
  expect(outcomes(rows)).toEqual([
    [b.name, "match"],
    [a.name, "match"],
    ["changed.jpg", "mismatch"],
    ["alone.jpg", "needsManifest"],
    ["spare.json", "needsFile"],
    ["broken.json", "unreadable"],
  ]);
});

test("an edited manifest beside the true one gets a row of its own", async () => {
  const capture = await aCapture();
  const forged = memoryFile(
    "forged.json",
    JSON.stringify({ ...capture.manifest, address: "Elsewhere" }),
  );
  expect(outcomes(await check([...filesOf(capture), forged]))).toEqual([
    [capture.name, "match"],
    [capture.name, "mismatch"],
  ]);
});

test("picks that make no pair name the cause", async () => {
  const [photo, manifest] = filesOf(await aCapture());
  const problems = async (picks) => (await check(picks)).map((row) => row.problem);
  expect(await problems([memoryFile("a.jpg", "")])).toEqual(["emptyFile"]);
  expect(await problems([manifest, filesOf(await aCapture())[1]])).toEqual([
    "needsFile",
    "needsFile",
  ]);
  expect(await problems([{ ...photo, read: () => Promise.reject(new Error("a folder")) }])).toEqual(
    ["cannotRead"],
  );

  expect(await problems([photo])).toEqual(["needsManifest"]);
  expect(await problems([memoryFile("IMG_1.jpg", await tinyJpeg())])).toEqual(["notCapture"]);
});

test.each([
  ["https://verifier.example/verify", true],
  ["http://127.0.0.1:8787/verify", true],
  ["http://localhost/verify", true],
  ["http://[::1]:8787/verify", true],
  ["http://verifier.example/verify", false],
  ["http://localhost.example/verify", false],
  ["http://127.0.0.1@verifier.example/", false],
  ["ftp://127.0.0.1/", false],
])("uploading to %s is allowed: %s", (url, allowed) =>
  expect(isSafeVerifierUrl(url)).toBe(allowed),
);
