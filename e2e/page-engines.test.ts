import { pathToFileURL } from "node:url";

import { tinyJpeg } from "../jest/fixtures";
import { scratchFile } from "../jest/judges";
import { VERDICT_CASES } from "../jest/verdict-cases";
import { ONE_SHOT_HASH_BYTES } from "../src/evidence/ports";
import { PAGE_PATH } from "../verifier/page-path";
import { eventually } from "./support/browser";
import { numbered, onDisk, repackedZip, storedZip } from "./support/capture-sets";
import { ENGINES } from "./support/engines";

const readPage = () => {
  const texts = (id) =>
    Array.from(document.querySelectorAll(`[data-testid="${id}"]`), (found) => found.textContent);
  return {
    summary: texts("verify-summary").join(),
    verdicts: texts("verdict"),
    reasons: texts("verdict-reason"),
    cautions: texts("verdict-caution").length,
    pictures: Array.from(document.images).filter((image) => image.width && image.offsetParent)
      .length,
  };
};

describe.each(ENGINES)("the verifier page in $name", ({ start }) => {
  let browser;
  beforeAll(async () => (browser = await start()));
  beforeEach(() => browser.goto(pathToFileURL(PAGE_PATH).href));
  afterAll(() => browser?.close());

  const check = async (paths) => {
    await browser.pick(paths);
    return eventually(async () => {
      const shown = await browser.evaluate(readPage);
      expect(shown.summary).toMatch(/Match: \d/);
      return shown;
    }, 60_000);
  };

  test("gives every verdict and its reason", async () => {
    for (const { title, files, label, reason, cautions } of VERDICT_CASES) {
      const paths = (await files()).map(({ name, buffer }) => scratchFile(name, buffer));
      expect({ title, ...(await check(paths)) }).toMatchObject({
        title,
        verdicts: [label],
        reasons: [expect.stringMatching(reason)],
        cautions,
      });
      await browser.click('[data-testid="verify-clear"]');
    }
  });

  test.each([
    ["a stored ZIP", storedZip],
    ["a ZIP repacked with compression, folders and a Mac's own files", repackedZip],
  ])("checks %s, and shows its pictures", async (_kind, zip) => {
    const { summary } = await check([zip(await numbered([1, 2, 3]))]);
    expect(summary).toBe("Match: 3. Mismatch: 0. Not checked: 0.");
    await eventually(async () => expect((await browser.evaluate(readPage)).pictures).toBe(3));
  });

  test.each([
    ["of a photo's size, in a worker", 3e6],
    ["too large to hash at one go", ONE_SHOT_HASH_BYTES + 1],
  ])("checks a file %s", async (_size, bytes) => {
    const picture = Buffer.concat([await tinyJpeg(), Buffer.alloc(bytes, "ab")]);
    const captures = await numbered([1], () => ({ picture }));
    expect(await check(onDisk(captures))).toMatchObject({
      verdicts: ["Match"],
      reasons: [expect.stringContaining(captures[0].manifest.hash)],
    });
  });
});
