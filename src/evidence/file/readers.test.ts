import fc from "fast-check";

import { aCapture, memoryFile, plainImage, SEED } from "../../../jest/fixtures";
import { judgeBrandFile } from "./brand-file";
import { embeddedFacts } from "./embedded-facts";

/** The file with some bytes overwritten, then cut anywhere. */
const damaged = (bytes) =>
  fc
    .tuple(
      fc.array(
        fc.tuple(fc.nat(bytes.length - 1), fc.oneof(fc.constantFrom(0, 0xff), fc.nat(255))),
        { maxLength: 12 },
      ),
      fc.option(fc.nat(bytes.length)),
    )
    .map(([changes, cut]) => {
      const copy = Uint8Array.from(bytes);
      for (const [at, value] of changes) copy[at] = value;
      return copy.slice(0, cut ?? undefined);
    });

test.each(["photo", "video"])("no damage to a %s makes its reader throw or hang", async (kind) => {
  const { bytes, manifest } = await aCapture({ kind });
  expect(embeddedFacts({ head: bytes, tail: bytes }).facts.captureId).toBe(manifest.captureId);
  const noise = fc
    .uint8Array({ maxLength: 200 })
    .map((rest) => Uint8Array.of(...bytes.subarray(0, 20), ...rest));
  fc.assert(
    fc.property(
      fc.oneof(damaged(bytes), noise),
      (input) => typeof embeddedFacts({ head: input, tail: input }).stripped === "boolean",
    ),
    { ...SEED, numRuns: 5000 },
  );
});

describe("a watermark or logo", () => {
  const judge = (bytes) => judgeBrandFile(memoryFile("picture.jpg", bytes));

  test.each(["jpeg", "png", "gif"])(
    "may be a %s under any name, and damage never throws",
    async (format) => {
      const bytes = await plainImage(30, 20).toFormat(format).toBuffer();
      expect(await judge(bytes)).toMatchObject({ mime: `image/${format}`, width: 30, height: 20 });
      await fc.assert(
        fc.asyncProperty(damaged(bytes), async (input) => Boolean(await judge(input))),
        { ...SEED, numRuns: 500 },
      );
    },
  );

  test.each(["webp", "avif", "tiff"])("may not be a %s", async (format) => {
    expect(await judge(await plainImage(30, 20).toFormat(format).toBuffer())).toBe("wrong-type");
  });

  test("is refused over 10 MB, or over 25 megapixels by its header alone", async () => {
    const png = await plainImage(30, 20).png().toBuffer();
    expect(await judge(Buffer.concat([png], 10 * 1024 * 1024))).toMatchObject({ width: 30 });
    expect(await judge(Buffer.concat([png], 10 * 1024 * 1024 + 1))).toBe("too-large");
    png.writeUInt32BE(1_250_001, 16);
    expect(await judge(png)).toBe("too-many-pixels");
  });
});
