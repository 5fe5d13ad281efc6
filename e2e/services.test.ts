import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";

import sharp from "sharp";

import { plainImage } from "../jest/fixtures";
import { unzip } from "../jest/judges";
import { createStandIn } from "../verifier/stand-in";
import { chromiumFor, pause } from "./support/browser";

// A second build, with a map key and a verifier address. Google is replaced by a stub in the
// browser, and the verifier is the real stand-in behind a front that each test can change.

const standIn = createStandIn({ testSwitch: true });
let handle;
let uploads;
const front = createServer((request, response) => {
  if (request.method === "POST") uploads += 1;
  if (request.method === "POST" && handle) return handle(request, response);
  standIn.emit("request", request, response);
});

const open = chromiumFor({
  site: async () => {
    await once(front.listen(0, "127.0.0.1"), "listening");
    const env = {
      ...process.env,
      NODE_ENV: "production",
      EXPO_PUBLIC_GOOGLE_MAPS_KEY: "test-key",
      EXPO_PUBLIC_VERIFIER_URL: `http://127.0.0.1:${front.address().port}/verify`,
    };
    execFileSync("sh", ["scripts/build-web.sh", "dist/web-with-services"], { env, stdio: "pipe" });
    return "dist/web-with-services";
  },
});

beforeEach(() => ([handle, uploads] = [undefined, 0]));
afterAll(() => front.close().closeAllConnections());

const force = (reply) => (request, response) =>
  standIn.emit("request", Object.assign(request, { url: `/verify?force=${reply}` }), response);

const openVerdict = async (options) => {
  const app = await open(options);
  await app.shoot();
  for (const id of ["open-gallery", "capture-tile", "verify-capture"]) await app.press(id);
  await app.expectText("verdict", "Match");
  return app;
};

const upload = async (app) => {
  await app.press("verify-online");
  await app.press("confirm");
};

test("nothing is uploaded without consent, and then the stand-in really verifies", async () => {
  const app = await openVerdict();
  await app.press("verify-online");
  await app.expectText("dialog", /Upload this file and its manifest to 127\.0\.0\.1/);
  await app.press("decline");
  await pause(300);
  expect(uploads).toBe(0);
  await upload(app);
  await app.expectText("online-verdict", "The server says: Match");
  expect(uploads).toBe(1);
});

test("whatever the server says or fails to t, the local verdict stays", async () => {
  const app = await openVerdict();
  const reply = (status, body) => (_request, response) =>
    response.writeHead(status, { "Access-Control-Allow-Origin": "*" }).end(body);
  const unavailable = "Online check unavailable";
  for (const [handler, shown] of [
    [force("mismatch"), "The server says: Mismatch"],
    [reply(413, '{"verdict":"match"}'), unavailable],
    [force("unreadable"), "The server says: Manifest unreadable"],
    [reply(200, "<html>Sign in to this network</html>"), unavailable],
    [force("match"), "The server says: Match"],
    [(request) => request.destroy(), unavailable],
  ]) {
    handle = handler;
    await upload(app);
    await app.expectText("online-verdict", shown);
    expect(await app.all("verdict").textContent()).toBe("Match");
  }
});

test("a server that never answers is given up after 30 s", async () => {
  const app = await openVerdict();
  handle = force("timeout");
  await upload(app);
  await pause(25_000);
  expect(await app.all("progress").count()).toBe(1);
  await app.expectText("online-verdict", "Online check unavailable");
});

test("the ZIP's note names the hosted page", async () => {
  const app = await open();
  await app.shoot();
  await app.press("open-gallery");
  await app.press("capture-tile", { delay: 900 });
  const folder = unzip(await app.download("share-selected"));
  expect(readFileSync(join(folder, "HOW-TO-CHECK.txt"), "utf8")).toContain(
    `http://127.0.0.1:${front.address().port}/\r\n`,
  );
});

const MAP_SPOT = { left: 1150, top: 800, width: 1, height: 1 };
const hasMap = async (path) => {
  const [red, green, blue] = await sharp(path).extract(MAP_SPOT).raw().toBuffer();
  return red > 240 && green < 20 && blue > 240;
};

const withMap = async (answer) => {
  const asked = [];
  const app = await open({
    before: ({ context }) =>
      context.route("https://maps.googleapis.com/**", (route) => {
        if (route.request().resourceType() === "xhr")
          asked.push(new URL(route.request().url()).searchParams);
        return answer(route);
      }),
  });
  await app.keepSending();
  await app.expectStamp(/51\.477880/);
  await app.shoot();
  expect(app.requests.filter((url) => url.includes("googleapis"))).toEqual([]);
  await app.change("showMap");
  await app.expectStamp(/51\.477880/);
  return { app, asked };
};

const fulfil = (route, status, body) =>
  route.fulfill({ status, body, headers: { "Access-Control-Allow-Origin": "*" } });

test("one map is fetched for each capture, from its frozen fix, and only once it is turned on", async () => {
  const png = await plainImage(640, 640, "#ff00ff").png().toBuffer();
  const { app, asked } = await withMap((route) => pause(500).then(() => fulfil(route, 200, png)));
  const { path } = await app.captureOf(async () => {
    await app.press("shutter");
    await app.keepSending(() => ({ latitude: 10 }));
  });
  expect(asked.map((query) => [query.get("center"), query.get("key")])).toEqual([
    ["51.477880,-0.001470", "test-key"],
  ]);
  expect([
    await hasMap(path),
    await app.page.locator('[data-testid="minimap"] img').count(),
  ]).toEqual([true, 1]);
});

test.each([
  ["refused", (route) => fulfil(route, 403, "The key is invalid")],
  ["not a picture", (route) => fulfil(route, 200, "<html>")],
  ["hung", () => {}],
])("when the map is %s the photo has coordinates only", async (_trouble, answer) => {
  const { app } = await withMap(answer);
  const { path, manifest } = await app.shoot();
  expect([await hasMap(path), manifest.stampLines[1]]).toEqual([
    false,
    "51.477880, -0.001470 ±5 m",
  ]);
  await app.expectText("minimap", "map unavailable");
});
