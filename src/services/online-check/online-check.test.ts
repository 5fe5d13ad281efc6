import axios from "axios";

import { checkOnline } from "./online-check";

const PAIR = {
  file: { name: "a.jpg", content: "file:///a.jpg" },
  manifest: { name: "a.json", content: "file:///a.json" },
};

afterEach(() => jest.useRealTimers());

test("the 30 s run from the last progress, and the files are given by their URIs", async () => {
  jest.useFakeTimers();
  const append = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {});
  let upload;
  jest.spyOn(axios, "post").mockImplementation((_url, _form, options) => {
    upload = options;
    return new Promise((_resolve, reject) => options.signal.addEventListener("abort", reject));
  });
  const verdict = checkOnline("https://verifier.example/verify", PAIR, {});
  expect(append.mock.calls).toMatchObject([
    ["manifest", { uri: "file:///a.json" }],
    ["file", { uri: "file:///a.jpg", name: "a.jpg" }],
  ]);
  for (let step = 1; step <= 4; step += 1) {
    jest.advanceTimersByTime(29_999);
    upload.onUploadProgress({ progress: step / 5 });
  }
  expect(upload.signal.aborted).toBe(false);
  jest.advanceTimersByTime(30_000);
  expect(await verdict).toBeNull();
});
