import { once } from "node:events";
import { request } from "node:http";

import { VERDICT_CASES } from "../jest/verdict-cases";
import { createStandIn } from "./stand-in";

const servers = [];
const start = async (options) => {
  const server = createStandIn(options).listen(0, "127.0.0.1");
  servers.push(server);
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}/verify`;
};
afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

const formOf = ([file, manifest]) => {
  const form = new FormData();
  form.append("file", new Blob([file.buffer]), file.name);
  if (manifest) form.append("manifest", new Blob([manifest.buffer]), manifest.name);
  return form;
};
const post = (url, body, options) => fetch(url, { method: "POST", body, ...options });

let url, pair;
beforeAll(async () => {
  url = await start();
  pair = await VERDICT_CASES[0].files();
});

test.each(VERDICT_CASES)("$title gives $verdict", async ({ files, verdict, reason, cautions }) => {
  expect(await (await post(url, formOf(await files()))).json()).toEqual({
    verdict,
    reason: expect.stringMatching(reason),
    cautions: Array(cautions).fill(expect.any(String)),
  });
});

test("the test switch forces each reply, and does nothing while it is off", async () => {
  const switched = await start({ testSwitch: true });
  for (const verdict of ["match", "mismatch", "unreadable"]) {
    expect(await (await post(`${switched}?force=${verdict}`, formOf(pair))).json()).toMatchObject({
      verdict,
    });
    expect(await (await post(`${url}?force=${verdict}`, formOf(pair))).json()).toMatchObject({
      verdict: "match",
    });
  }
  await expect(
    post(`${switched}?force=timeout`, formOf(pair), { signal: AbortSignal.timeout(500) }),
  ).rejects.toMatchObject({ name: "TimeoutError" });
});

test.each([
  ["states its size", { "Content-Length": 1e9 }, 0],
  ["is chunked", {}, 2000],
])("an upload past the limit that %s is refused before it ends", async (_how, headers, bytes) => {
  const upload = request(await start({ maxBytes: 1000 }), {
    method: "POST",
    headers: { "Content-Type": "multipart/form-data; boundary=b", ...headers },
  });
  upload.on("error", () => {}).write(Buffer.alloc(bytes + 1));
  const [response] = await once(upload, "response");
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test("malformed requests are refused, and the server goes on", async () => {
  const cut = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  const replies = [
    await post(url, "text"),
    await post(url, formOf([pair[0]])),
    await post(url, cut, { headers: { "Content-Type": "multipart/form-data; boundary=b" } }),
    await fetch(url),
    await post(url, formOf(pair)),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 404, 200]);
});
