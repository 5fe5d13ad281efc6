import { sha256 } from "../../jest/fixtures";
import { blobFile } from "./blob-file";

test("a large file is hashed in chunks, with progress, and can be left", async () => {
  const bytes = Buffer.alloc(80 * 1024 * 1024 + 7, "evidence");
  const file = blobFile(new File([bytes], "large.mp4"));
  const onProgress = jest.fn();
  expect(await file.sha256({ onProgress })).toBe(sha256(bytes));
  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
  const leaving = new AbortController();
  await expect(
    file.sha256({ signal: leaving.signal, onProgress: () => leaving.abort() }),
  ).rejects.toMatchObject({ name: "AbortError" });
});
