import { sha256 } from "../../jest/fixtures";
import { ONE_SHOT_HASH_BYTES } from "../evidence/ports";
import { blobFile, SMALL_FILE_BYTES } from "./blob-file";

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

// From large to small, so that a worker's buffer still holds the file before.
test.each([ONE_SHOT_HASH_BYTES + 1, 1e6, SMALL_FILE_BYTES, SMALL_FILE_BYTES - 1, 0])(
  "a file of %i bytes gives its own hash and start together",
  async (size) => {
    const bytes = Buffer.alloc(size, `${size} bytes`);
    const onProgress = jest.fn();
    const hashed = await blobFile(new File([bytes], "a.jpg")).hashAndStart(300_000, { onProgress });
    expect([hashed.sha256, sha256(hashed.start)]).toEqual([
      sha256(bytes),
      sha256(bytes.subarray(0, 300_000)),
    ]);
    expect(onProgress).toHaveBeenCalled();
  },
);
