import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { aCheckSet, pickOf, picksOf } from "../../../jest/checking";
import { aCapture, aKey, clockAt, KEY, NOON, sensorsWith } from "../../../jest/fixtures";
import { scratchFile, scratchFolder } from "../../../jest/judges";
import { entryFromManifest } from "../capture/entries";
import { receiptText } from "../export/receipt";
import { keyFingerprint } from "../series/signature";
import { isPastArchiveLimits } from "./archive";
import { reasonText } from "./describe-result";
import { describeRow, describeSet } from "./describe-set";
import { englishText } from "./verdict-text";

const viewOf = (report) => {
  const view = describeSet(report, englishText);
  return { ...view, rows: view.rows.map((row) => describeRow(row, englishText)) };
};
const check = async (picks) => viewOf(await aCheckSet().add(picks));
const outcomes = ({ rows }) => rows.map((view) => view.row.problem ?? view.result.verdict);

/** Captures with these numbers, a minute apart. */
const numbered = (numbers, options) =>
  Promise.all(
    numbers.map((sequence) => {
      const wallMs = NOON + sequence * 60_000;
      return aCapture({
        sequence,
        clock: clockAt(wallMs),
        sensors: sensorsWith({ fixAtMs: wallMs }),
        ...options,
      });
    }),
  );

const filesOf = ({ name, bytes, manifestText }) => ({
  [name]: bytes,
  [`${name}.manifest.json`]: manifestText,
});

/** A ZIP made by Info-ZIP, with everything in a folder. */
const zipOf = (files, ...flags) => {
  const folder = scratchFolder();
  mkdirSync(join(folder, "job/__MACOSX"), { recursive: true });
  for (const [name, content] of Object.entries(files))
    scratchFile(name, content, join(folder, "job"));
  execFileSync("zip", ["-qr", ...flags, "set.zip", "job"], { cwd: folder });
  return readFileSync(join(folder, "set.zip"));
};

test("a ZIP or a manifest that is named as a photo is still told by its bytes", async () => {
  const [a, b] = await numbered([1, 2]);
  const picks = [
    pickOf("set.jpg", zipOf(filesOf(a), "-0")),
    pickOf("photo.bin", b.bytes),
    pickOf("manifest.JPEG", b.manifestText),
  ];
  expect(outcomes(await check(picks))).toEqual(["match", "match"]);
});

test("a set grows with each pick, and adding the one missing manifest keeps the rest", async () => {
  const [a, b] = (await numbered([1, 2])).map(picksOf);
  const set = aCheckSet();
  expect(outcomes(viewOf(await set.add([...a, b[0]])))).toEqual(["needsManifest", "match"]);
  expect(viewOf(await set.add([b[1]]))).toMatchObject({
    summary: "Match: 2. Mismatch: 0. Not checked: 0.",
    tone: "good",
  });
});

test("a pick that is cancelled adds nothing", async () => {
  const [a, b] = (await numbered([1, 2])).map(picksOf);
  const [set, cancel] = [aCheckSet(), new AbortController()];
  await expect(
    set.add(a, { signal: cancel.signal, onProgress: () => cancel.abort() }),
  ).rejects.toThrow("Cancelled");
  expect(outcomes(viewOf(await set.add(b)))).toEqual(["match"]);
});

test("nor does one that is cancelled at any of the turns that the interface gets", async () => {
  const picks = (await numbered([1, 2])).flatMap(picksOf);
  let turns = 0;
  await aCheckSet({ yieldIfBusy: async () => (turns += 1) }).add(picks);
  for (let cancelAt = 1; cancelAt <= turns; cancelAt += 1) {
    const cancelling = new AbortController();
    let turn = 0;
    const set = aCheckSet({
      yieldIfBusy: async () => (turn += 1) === cancelAt && cancelling.abort(),
    });
    await expect(set.add(picks, { signal: cancelling.signal })).rejects.toThrow("Cancelled");
    expect((await set.add([])).rows).toEqual([]);
  }
});

test("the interface is offered a turn before each file is read and before each signature is checked", async () => {
  const steps = [];
  const set = aCheckSet({
    yieldIfBusy: async () => steps.push("turn"),
    verify: async () => steps.push("verify") > 0,
  });
  const picks = (await numbered([1, 2, 3])).flatMap(picksOf);
  await set.add(picks.map((pick) => ({ ...pick, open: () => (steps.push("open"), pick.open()) })));
  expect(steps.join(" ")).toMatch(/^(turn ){6,}(open ){6}(turn ){3,}(verify ){3}(turn ?)+$/);
});

test("copies count once, under any name and however their manifest was saved", async () => {
  const capture = await aCapture();
  const copy = {
    ...capture,
    name: "copy.jpg",
    manifestText: JSON.stringify(capture.manifest, null, 4),
  };
  expect(outcomes(await check([capture, capture, copy].flatMap(picksOf)))).toEqual(["match"]);
});

test("photos that a messenger has altered and renamed each get a Mismatch, and no advice that loops", async () => {
  const captures = await numbered([1, 2]);
  const altered = await Promise.all(
    captures.map(async (capture, at) =>
      pickOf(
        `IMG-WA000${at}.jpg`,
        await sharp(capture.bytes)
          .resize(10 + at)
          .toBuffer(),
      ),
    ),
  );
  const view = await check([...altered, ...captures.map((capture) => picksOf(capture)[1])]);
  expect(view.rows.map(({ result }) => reasonText(result))).toEqual(
    Array(2).fill(expect.stringMatching(/Messaging and photo apps/)),
  );
});

test("one bad file spoils only its own row", async () => {
  const [good, bad] = [
    await aCapture(),
    await aCapture({ facts: { tzOffsetMin: 999_999_999_999 } }),
  ];
  const vanished = {
    name: "gone.jpg",
    size: 9,
    open: () => Promise.reject(new Error("NotFoundError")),
  };
  expect(outcomes(await check([...picksOf(good), ...picksOf(bad), vanished]))).toEqual([
    "mismatch",
    "cannotRead",
    "match",
  ]);
});

test("a binary file with no NUL at its start is not searched for a list", async () => {
  const binary = Buffer.from(`${"\x01\x9f".repeat(200)} ${"a".repeat(64)}`, "latin1");
  expect(outcomes(await check([pickOf("a.bin", binary)]))).toEqual(["otherFile"]);
});

describe("a ZIP", () => {
  test.each([
    ["stored", "-0"],
    ["compressed", "-9"],
    ["in the ZIP64 format", "-fz"],
  ])("%s, with folders and what systems add", async (_how, flag) => {
    const [a, b] = await numbered([1, 2]);
    const junk = [
      `._${a.name}`,
      `._${a.name}.manifest.json`,
      "__MACOSX/x.json",
      ".DS_Store",
      "Thumbs.db",
      "desktop.ini",
      "HOW-TO-CHECK.txt",
      "VERIFY.html",
    ];
    const zip = zipOf(
      { ...filesOf(a), ...filesOf(b), ...Object.fromEntries(junk.map((name) => [name, "junk"])) },
      flag,
    );
    const view = await check([pickOf("evidence.zip", zip), picksOf(a)[1]]);
    expect(view.rows.map(({ name, result }) => [name, result.verdict])).toEqual([
      [a.name, "match"],
      [b.name, "match"],
    ]);
  });

  test.each([
    [
      "with only a manifest",
      "needsFile",
      ({ manifestText }) => zipOf({ "a.manifest.json": manifestText }),
    ],
    ["that is cut short", "zipDamaged", (capture) => zipOf(filesOf(capture)).subarray(0, 900)],
    ["with a password", "zipEncrypted", (capture) => zipOf(filesOf(capture), "-P", "secret")],
    ["with nothing in it", "zipEmpty", () => zipOf({})],
    ["inside another", "zipNested", (capture) => zipOf({ "inner.zip": zipOf(filesOf(capture)) })],
    [
      "that says it expands to 4 GB",
      "zipTooLarge",
      () => {
        const zip = zipOf({ "a.jpg": Buffer.alloc(9000) });
        zip.writeUInt32LE(4e9, zip.lastIndexOf("job/a.jpg") - 22);
        return zip;
      },
    ],
  ])("%s gives %s", async (_what, problem, make) => {
    expect(outcomes(await check([pickOf("set.zip", make(await aCapture()))]))).toEqual([problem]);
  });

  test("may hold 100,000 entries and expand a hundred times", () => {
    const limits = [
      [100_000, 1e11, 1e9],
      [100_001, 1, 1e9],
      [2, 1e11 + 1, 1e9],
    ];
    expect(limits.map((sizes) => isPastArchiveLimits(...sizes))).toEqual([false, true, true]);
  });
});

describe("numbers", () => {
  test("a gap is stated, and is no caution", async () => {
    const view = await check((await numbered([3, 4, 8, 9, 40])).flatMap(picksOf));
    expect(view).toMatchObject({
      tone: "good",
      statements: [`Key ${keyFingerprint(KEY.publicKey)}: numbers 3 to 40.`],
    });
    expect(view.gaps).toMatch(/: 5, 6, 7, 10–39\. A gap may be another job/);
    expect((await check((await numbered([3, 4])).flatMap(picksOf))).gaps).toBeUndefined();
  });

  test("a changed photo has its own row, and is not also a gap", async () => {
    const [a, b, c] = await numbered([1, 2, 3]);
    const view = await check(
      [a, { ...b, bytes: Buffer.concat([b.bytes, Buffer.of(0)]) }, c]
        .flatMap(picksOf)
        .concat(pickOf("letter.pdf", "%PDF")),
    );
    expect([outcomes(view), view.gaps]).toEqual([
      ["mismatch", "otherFile", "match", "match"],
      undefined,
    ]);
  });

  test.each([
    [/2 different keys/, () => numbered([1], { key: aKey() })],
    [/Number 6 .* earlier time than number 5/, async () => [await aCapture({ sequence: 6 })]],
    [/Two different captures have the number 5/, () => numbered([5])],
  ])("%s is a caution", async (text, others) => {
    const view = await check([...(await numbered([5])), ...(await others())].flatMap(picksOf));
    expect(view).toMatchObject({ tone: "caution", cautions: [expect.stringMatching(text)] });
  });
});

describe("lists", () => {
  const receiptOf = (captures) =>
    receiptText(
      captures.map(({ manifest }) => entryFromManifest(manifest)),
      (key, values) => `${key} ${Object.values(values ?? {})}`,
    );

  test("SHA256SUMS names what it has and the set lacks, and the reverse", async () => {
    const [a, b, c] = await numbered([1, 2, 3]);
    const sums = [a, b].map(({ name, manifest }) => `${manifest.hash}  ${name}\n`).join("");
    expect(
      (await check([pickOf("SHA256SUMS", sums), ...picksOf(a), ...picksOf(c)])).cautions,
    ).toEqual([
      `SHA256SUMS: listed, but not in this set: ${b.name}.`,
      `SHA256SUMS: in this set, but not listed: ${c.name}.`,
    ]);
  });

  test("a receipt has the count, the times, the key, the names and the hashes, and no place", async () => {
    const captures = await numbered([2, 1]);
    const text = receiptOf(captures);
    expect(text).toContain(
      `count 2\nfirst 2027-01-06 12:01:00 UTC+00:00\nlast 2027-01-06 12:02:00 UTC+00:00\nkey ${keyFingerprint(KEY.publicKey)}\n`,
    );
    expect(text).toContain(
      `${captures[1].name}\n${captures[1].manifest.hash}\n${captures[0].name}`,
    );
    expect(text).not.toMatch(/51\.4|0\.0014/);
  });

  test.each([
    ["as it was sent", (text) => text],
    ["quoted twice", (text) => text.replace(/^/gm, "> > ").replace(/\n/g, "\r\n")],
    [
      "wrapped at 40 columns and quoted",
      (text) => text.replace(/.{40}/g, "$&\n").replace(/^/gm, "> "),
    ],
    ["flowed into one line", (text) => text.replace(/\n/g, " ")],
    ["as quoted-printable", (text) => text.replace(/.{30}/g, "$&=\r\n")],
    ["as HTML, in capitals", (text) => text.toUpperCase().replace(/\n/g, "<br>")],
  ])("a receipt is read %s, pasted or picked", async (_how, mangle) => {
    const captures = await numbered([1, 2, 3]);
    const text = mangle(receiptOf(captures));
    const set = aCheckSet();
    await set.add(captures.flatMap(picksOf));
    expect(viewOf(await set.addText(text)).statements).toContain(
      "Receipt: it lists the same files as this set.",
    );
    const picked = await check([
      pickOf("mail.txt", Buffer.from(`\ufeff${text}`, "utf16le")),
      ...captures.slice(1).flatMap(picksOf),
    ]);
    expect(picked.cautions).toEqual([
      expect.stringMatching(new RegExp(`not in this set: ${captures[0].name}\\.$`, "i")),
    ]);
  });

  test("pasted text with no hashes says so", async () => {
    expect(outcomes(viewOf(await aCheckSet().addText("See you on Monday")))).toEqual(["notList"]);
  });
});
