import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { KEY, plainImage, sensorsWith, sha256 } from "../jest/fixtures";
import { ffmpeg, scratchFile, scratchFolder } from "../jest/judges";
import { keyFingerprint } from "../src/evidence/series/signature";
import { PAGE_PATH } from "../verifier/page-path";
import { chromiumFor, eventually } from "./support/browser";
import { numbered, onDisk, repackedZip, storedZip, upTo } from "./support/capture-sets";

const open = chromiumFor({ site: () => "dist/verifier", camera: () => undefined });
const openPage = (options) =>
  open({ path: pathToFileURL(PAGE_PATH).href, offline: true, ...options });

const allMatch = (count) => `Match: ${count}. Mismatch: 0. Not checked: 0.`;
const withPicture = async (number) => ({
  picture: await plainImage(1600, 1200, { r: number * 9, g: 120, b: 90 })
    .jpeg()
    .toBuffer(),
});
const pictureWidths = (page) =>
  page.locator("img:visible").evaluateAll((images) => images.map((image) => image.naturalWidth));

/** Keeps every hash waiting, until the function that it gives is called. */
const holdHashing = async (page) => {
  await page.evaluate(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const held = new Promise((resolve) => (window.release = resolve));
    crypto.subtle.digest = (...args) => held.then(() => digest(...args));
  });
  return () => page.evaluate(() => window.release());
};

describe("a set", () => {
  test("grows with each pick, states its gaps while it has any, and empties on Clear", async () => {
    const app = await openPage();
    const [first, second, third] = await numbered([1, 2, 3]);
    await app.pick("verify-pick", onDisk([first, third]));
    await app.expectText("verify-gaps", /not present under the key .*: 2\./);
    await app.pick("verify-pick", [storedZip([first, second])]);
    await app.expectText("verify-summary", allMatch(3));
    expect(await app.page.getByTestId("verify-gaps").count()).toBe(0);

    await app.press("verify-clear");
    expect(await app.page.getByTestId("verdict").count()).toBe(0);
    await app.pick("verify-pick", onDisk([second]));
    await app.expectText("verify-summary", allMatch(1));
  });

  test("keeps a pick that another arrives during, and gives no counts until both are in", async () => {
    const app = await openPage();
    const captures = await numbered([1, 2, 3]);
    await app.pick("verify-pick", onDisk([captures[0]]));
    await app.expectText("verify-summary", allMatch(1));
    const release = await holdHashing(app.page);
    for (const capture of captures.slice(1)) await app.pick("verify-pick", onDisk([capture]));
    expect(await app.all("verify-summary").count()).toBe(0);
    await release();
    expect(await app.all("verify-summary").textContent()).toBe(allMatch(3));
  });

  test("is as it was after a cancelled pick", async () => {
    const app = await openPage();
    const [first, second, third] = await numbered([1, 2, 3]);
    await app.pick("verify-pick", onDisk([first]));
    await app.expectText("verify-summary", allMatch(1));
    const release = await holdHashing(app.page);
    await app.pick("verify-pick", onDisk([second]));
    await app.press("cancel-task");
    await release();
    expect(await app.all("verify-summary").textContent()).toBe(allMatch(1));
    await app.pick("verify-pick", onDisk([third]));
    await app.expectText("verify-summary", allMatch(2));
  });

  test("puts the worst first, folds a Match's reasons, and keeps texts as text", async () => {
    const app = await openPage();
    const text = "<b>Case 7</b>";
    const captures = await numbered([1, 2, 3], (number) => ({
      facts: { texts: [text] },
      ...(number === 2 && { sensors: sensorsWith({}, { held: null }) }),
    }));
    captures[2].bytes = Buffer.concat([captures[2].bytes, Buffer.of(0)]);
    await app.pick("verify-pick", onDisk(captures));
    await app.expectText("verdict", "Mismatch\nMatch\nMatch");
    await app.expectText("verdict-caution", /No GPS fix/);
    expect(await app.page.getByText("with cautions", { exact: true }).count()).toBe(1);
    expect(await app.page.getByText(text, { exact: true }).count()).toBe(2);
    expect(await app.page.getByText(/a key is not a person/).count()).toBe(1);

    const hash = app.page.getByText(captures[0].manifest.hash);
    expect(await hash.isVisible()).toBe(false);
    await app.all("verdict-details").last().click();
    expect(await hash.isVisible()).toBe(true);
    expect(await app.page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  });

  test("comes from a dropped folder, with the folders in it", async () => {
    const app = await openPage();
    const folder = scratchFolder();
    mkdirSync(join(folder, "kitchen"));
    onDisk(await numbered([1]), folder);
    onDisk(await numbered([2, 3]), join(folder, "kitchen"));
    const data = { items: [], files: [folder], dragOperationsMask: 1 };
    for (const type of ["dragEnter", "dragOver", "drop"])
      await app.cdp.send("Input.dispatchDragEvent", { type, x: 100, y: 40, data });
    await app.expectText("verify-summary", allMatch(3));
  });

  test("names a ZIP that was cut short, and checks the rest", async () => {
    const app = await openPage();
    const cut = storedZip(await numbered([1, 2]));
    truncateSync(cut, statSync(cut).size >> 1);
    await app.pick("verify-pick", [cut, repackedZip(await numbered([3]))]);
    await app.expectText("verify-summary", "Match: 1. Mismatch: 0. Not checked: 1.");
    await app.expectText("verify-problem", /damaged or was cut short/);
  });

  test("is compared with a receipt that a mail program has quoted", async () => {
    const app = await openPage();
    const captures = await numbered([1, 2, 3]);
    const lines = captures.flatMap(({ name, manifest }) => [name, manifest.hash]);
    await app.pick("verify-pick", onDisk(captures.slice(0, 2)));
    await app.all("receipt-text").fill(["On Wednesday you wrote:", ...lines].join("\n> "));
    await app.press("check-receipt");
    await app.expectText(
      "set-caution",
      `Receipt: listed, but not in this set: ${captures[2].name}.`,
    );
    await app.pick("verify-pick", onDisk(captures.slice(2)));
    await app.expectText("set-statement", /Receipt: it lists the same files/);
  });

  test("of hundreds gets every row, and pictures only near the screen until Print", async () => {
    const app = await openPage();
    await app.pick("verify-pick", [storedZip(await numbered(upTo(260)))]);
    await eventually(async () => expect(await app.page.getByTestId("verdict").count()).toBe(260));
    await app.page.locator("tbody").first().scrollIntoViewIfNeeded();
    await app.page.locator("img:visible").first().waitFor();
    expect(await app.page.locator("img").count()).toBeLessThan(130);

    await app.page.evaluate(() => {
      window.print = () => (window.printed = document.querySelectorAll("img:not([class])").length);
    });
    await app.press("verify-print");
    await eventually(async () => expect(await app.page.evaluate(() => window.printed)).toBe(260));
  });
});

describe("pictures", () => {
  test("are large for one capture, and shrunk among several", async () => {
    const app = await openPage();
    const [first, second] = await numbered([1, 2], withPicture);
    await app.pick("verify-pick", onDisk([first]));
    await eventually(async () => expect(await pictureWidths(app.page)).toEqual([1600]));
    await app.pick("verify-pick", onDisk([second]));
    await eventually(async () => expect(await pictureWidths(app.page)).toEqual([800, 800]));
  });

  test("show a video's first frame, or say that there is none", async () => {
    const app = await openPage();
    const [playable, broken] = await numbered([1, 2], () => ({ kind: "video" }));
    const path = join(scratchFolder(), "clip.mp4");
    ffmpeg("-f", "lavfi", "-i", "testsrc=s=320x240:d=0.2", "-pix_fmt", "yuv420p", path);
    const bytes = Buffer.concat([readFileSync(path), playable.bytes.subarray(32)]);
    const hash = sha256(bytes);
    const manifest = {
      ...playable.manifest,
      hash,
      sizeBytes: bytes.length,
      signature: KEY.sign(hash),
    };
    await app.pick(
      "verify-pick",
      onDisk([{ ...playable, bytes, manifestText: JSON.stringify(manifest) }, broken]),
    );
    await app.expectText("verify-summary", allMatch(2));
    await eventually(async () => expect(await pictureWidths(app.page)).toEqual([320]));
    await app.page.getByText("No preview").waitFor();
  });
});

describe("the print", () => {
  const printed = async (page) => {
    const path = scratchFile("exhibit.pdf", await page.pdf({ format: "A4" }));
    const run = (...args) => execFileSync(args[0], args.slice(1), { encoding: "utf8" });
    return {
      pages: run("pdftotext", "-layout", path, "-").split("\f"),
      pictures: run("pdfimages", "-list", path).match(/ image /g)?.length,
    };
  };

  test("has each picture on a page with its facts, and lines to sign", async () => {
    const app = await openPage({ colorScheme: "dark" });
    const captures = await numbered(upTo(12), withPicture);
    await app.pick("verify-pick", [repackedZip(captures)]);
    await eventually(async () => expect(await pictureWidths(app.page)).toHaveLength(12));
    const { pages, pictures } = await printed(app.page);

    expect(pictures).toBe(12);
    for (const { name, manifest } of captures) {
      const page = pages.find((text) => text.includes(name));
      expect(page).toMatch(new RegExp(`NUMBER: +${manifest.sequence}\\b[^]*${manifest.hash}`));
      expect(page).toContain(
        `number ${manifest.sequence} by the key ${keyFingerprint(KEY.publicKey)}`,
      );
    }
    expect(pages[0]).toContain(allMatch(12));
    expect(pages[0]).toMatch(/CHECKED: +\d{4}-\d\d-\d\d [\d:]+ UTC\+05:45/);
    expect(pages.join("")).toMatch(/does not prove\s+who[^]*NAME: +SIGNATURE: +DATE:/);
    expect(pages.join("")).not.toMatch(/PICK FILES|CLEAR|DETAILS|PASTE/);

    await app.page.emulateMedia({ media: "print" });
    const colours = await app.page.evaluate(() => {
      const { color, backgroundColor } = getComputedStyle(document.body);
      return [color, backgroundColor];
    });
    expect(colours).toEqual(["rgb(0, 0, 0)", "rgb(255, 255, 255)"]);
  });

  test("has the photos that have not been shrunk yet", async () => {
    const app = await openPage({
      before: ({ page }) => page.addInitScript(() => (Worker.prototype.postMessage = () => {})),
    });
    await app.pick("verify-pick", onDisk(await numbered(upTo(6), withPicture)));
    await app.page.waitForFunction(
      () => Array.from(document.images).filter((image) => image.naturalWidth).length === 6,
    );
    expect((await printed(app.page)).pictures).toBe(6);
  });
});

test("the page's policy allows no connection, and it is small enough to go in every ZIP", () => {
  const page = readFileSync(PAGE_PATH, "utf8");
  const [, policy] = /Content-Security-Policy" content="([^"]*)"/.exec(page);
  const sources = policy.split("; ").flatMap((rule) => rule.split(" ").slice(1));
  expect(policy).toMatch(/^default-src 'none'/);
  expect(
    sources.filter((source) => !/^('none'|'sha256-.*|'wasm.*|blob:|data:)$/.test(source)),
  ).toEqual([]);
  expect(page.length).toBeLessThan(800 * 1024);
});
