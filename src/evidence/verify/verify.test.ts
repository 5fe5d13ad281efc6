import fc from "fast-check";

import { aCapture, memoryFile, SEED, sensorsWith } from "../../../jest/fixtures";
import { VERDICT_CASES } from "../../../jest/verdict-cases";
import { checkFiles, checkPair, withWaiting } from "./check-files";
import { describeResult, reasonText } from "./describe-result";
import { englishText } from "./explain";
import { isSafeVerifierUrl } from "./online-reply";

const filesOf = ({ name, bytes, manifestText }) => [
  memoryFile(name, bytes),
  memoryFile(`${name}.manifest.json`, manifestText),
];
const outcomes = (rows) => rows.map((row) => [row.name, row.problem ?? row.finding.verdict]);

test.each(VERDICT_CASES)(
  "$title gives $verdict, picked in either order",
  async ({ files, verdict, reason }) => {
    const picks = (await files()).map(({ name, buffer }) => memoryFile(name, buffer));
    for (const order of [picks, picks.toReversed()]) {
      const rows = await checkFiles(order);
      expect(rows).toMatchObject([{ finding: { verdict } }]);
      expect(reasonText(describeResult(rows[0].finding, englishText))).toMatch(reason);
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
      expect(await checkFiles(filesOf({ ...capture, bytes }))).toMatchObject([
        { finding: { verdict: "mismatch" } },
      ]);
    }
  });

  test("no changed fact still matches", async () => {
    const capture = await aCapture({ kind });
    const { notice, ...stated } = capture.manifest;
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
        expect(
          (await checkPair(...filesOf({ ...capture, manifestText }))).finding.verdict,
        ).not.toBe("match");
      }),
      { ...SEED, numRuns: 1500 },
    );
  });
});

test("several pairs are paired by content, whatever they are called", async () => {
  const [a, b, c, d, e] = await Promise.all(
    [1, 2, 3, 4, 5].map((lat) => aCapture({ sensors: sensorsWith({ lat }) })),
  );
  const rows = await checkFiles([
    memoryFile("1.json", c.manifestText),
    memoryFile(b.name, a.bytes),
    memoryFile(a.name, b.bytes),
    memoryFile("changed.jpg", Buffer.concat([c.bytes, Buffer.of(0)])),
    memoryFile("2.json", b.manifestText),
    memoryFile("3.txt", a.manifestText),
    memoryFile("alone.jpg", d.bytes),
    memoryFile("spare.json", e.manifestText),
    memoryFile("broken.json", "{"),
    memoryFile("SHA256SUMS", "sums"),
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
  expect(outcomes(await checkFiles([...filesOf(capture), forged]))).toEqual([
    [capture.name, "match"],
    [capture.name, "mismatch"],
  ]);
});

test("picks that make no pair name the cause, and wait for their other half", async () => {
  const [photo, manifest] = filesOf(await aCapture());
  const problems = async (picks) => (await checkFiles(picks)).map((row) => row.problem);
  expect(await problems([memoryFile("a.jpg", "")])).toEqual(["emptyFile"]);
  expect(await problems([manifest, filesOf(await aCapture())[1]])).toEqual([
    "needsFile",
    "needsFile",
  ]);
  expect(await problems([memoryFile("a.zip", "PK\x03\x04")])).toEqual(["archive"]);
  expect(await problems([{ ...photo, read: () => Promise.reject(new Error("a folder")) }])).toEqual(
    ["cannotRead"],
  );

  const alone = await checkFiles([photo]);
  expect(outcomes(alone)).toEqual([[photo.name, "needsManifest"]]);
  const paired = await checkFiles(withWaiting(alone, [manifest]));
  expect(outcomes(paired)).toEqual([[photo.name, "match"]]);
  expect(withWaiting(paired, [manifest])).toEqual([manifest]);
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
