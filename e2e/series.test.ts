import { opensslVerdict } from "../jest/judges";
import { chromiumFor, controlsOf, eventually } from "./support/browser";

const open = chromiumFor();

test("two tabs pressing at once get different numbers, and OpenSSL accepts each signature", async () => {
  const app = await open();
  const second = controlsOf(await app.context.newPage());
  await second.page.goto(app.url);
  for (let round = 0; round < 3; round += 1)
    await Promise.all([app.press("shutter"), second.press("shutter")]);
  await eventually(async () => expect(await app.storage.manifests()).toHaveLength(6));

  const captures = await Promise.all((await app.storage.manifests()).map(app.storage.capture));
  expect(captures.map(({ manifest }) => manifest.sequence).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  expect(new Set(captures.map(({ manifest }) => manifest.publicKey)).size).toBe(1);
  for (const { path, manifest } of captures)
    expect(opensslVerdict(path, manifest)).toBe("Verified OK");
});

test("no script can read the key", async () => {
  const app = await open();
  await app.shoot();
  const extractable = await app.page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await result(indexedDB.open("series")))
      .transaction("series")
      .objectStore("series");
    return (await result(store.get("signingKeys"))).map(({ secret }) => secret.extractable);
  });
  expect(extractable).toEqual([false]);
});
