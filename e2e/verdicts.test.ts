import { pathToFileURL } from "node:url";

import { VERDICT_CASES } from "../jest/verdict-cases";
import { PAGE_PATH } from "../verifier/page-path";
import { chromiumFor, eventually } from "./support/browser";

const open = chromiumFor({ camera: () => undefined });
const PAGE = { path: pathToFileURL(PAGE_PATH).href, offline: true };

describe.each([
  ["the app", { path: "/verify" }],
  ["the verifier page, from disk and offline", PAGE],
])("%s", (_place, options) => {
  test("gives every verdict and its reason, and shows a manifest's text as text", async () => {
    const app = await open(options);
    for (const { title, files, label, reason, cautions } of VERDICT_CASES) {
      const picks = await files();
      await app.pick("verify-pick", picks);
      await app.page.getByText(picks[0].name, { exact: true }).waitFor();
      const shown = {
        title,
        verdict: await app.all("verdict").textContent(),
        reason: await app.all("verdict-reason").textContent(),
        cautions: await app.all("verdict-caution").count(),
      };
      expect(shown).toEqual({
        title,
        verdict: label,
        reason: expect.stringMatching(reason),
        cautions,
      });
      expect(await app.page.locator('img:not([src^="blob:"])').count()).toBe(0);
      await app.press("verify-clear");
    }
  });

  test("names the cause when the picks make no pair", async () => {
    const app = await open(options);
    const [[photo, manifest], [, other]] = [
      await VERDICT_CASES[0].files(),
      await VERDICT_CASES[0].files(),
    ];
    for (const [picks, cause] of [
      [[{ name: "a.jpg", buffer: Buffer.alloc(0) }], /file is empty/],
      [[manifest, other], /This is a manifest.*\nThis is a manifest/],
      [[photo], /No manifest was picked/],
    ]) {
      await app.pick("verify-pick", picks);
      await app.expectText("verify-problem", cause);
      expect(await app.all("verdict").count()).toBe(0);
      await app.press("verify-clear");
    }
  });
});

test("the app's toast covers neither the summary nor the buttons", async () => {
  const app = await open({ path: "/verify" });
  await app.pick("verify-pick", await VERDICT_CASES[0].files());
  const [toast, summary, button] = await Promise.all(
    ["toast", "verify-summary", "verify-clear"].map((id) => app.all(id).boundingBox()),
  );
  expect(toast.y).toBeGreaterThan(summary.y + summary.height);
  expect(toast.y + toast.height).toBeLessThan(button.y);
});

test("the page takes dropped files, and asks for nothing but itself", async () => {
  const app = await open(PAGE);
  const files = (await VERDICT_CASES[0].files()).map(({ name, buffer }) => [name, [...buffer]]);
  await app.page.evaluate((files) => {
    const dataTransfer = new DataTransfer();
    for (const [name, bytes] of files)
      dataTransfer.items.add(new File([Uint8Array.from(bytes)], name));
    document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true }));
  }, files);
  await eventually(async () =>
    expect(await app.all("verdict").allTextContents()).toEqual(["Match"]),
  );
  expect(app.requests.filter((url) => !/^(data|blob):/.test(url))).toEqual([PAGE.path]);
});
