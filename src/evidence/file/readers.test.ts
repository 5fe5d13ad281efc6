import fc from "fast-check";
import sharp from "sharp";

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

  test.each([
    ["jpeg", {}],
    ["jpeg", { progressive: true }],
    ["png", {}],
    ["gif", {}],
  ])(
    "as a %s %j is damaged when cut anywhere, and may have bytes after its end",
    async (format, options) => {
      const noise = Uint8Array.from(fc.sample(fc.nat(255), { ...SEED, numRuns: 24 * 16 * 3 }));
      const bytes = await sharp(noise, { raw: { width: 24, height: 16, channels: 3 } })
        .toFormat(format, options)
        .toBuffer();
      const verdicts = new Set();
      for (let cut = 8; cut < bytes.length; cut += 1)
        verdicts.add(await judge(bytes.subarray(0, cut)));
      expect([...verdicts]).toEqual(["damaged"]);
      expect(await judge(Buffer.concat([bytes, noise]))).toMatchObject({ width: 24 });
    },
  );

  test("is damaged when only the thumbnail inside it has an end", async () => {
    const jpeg = await plainImage(30, 20).jpeg().toBuffer();
    const segment = Buffer.from([0xff, 0xe1, 0, 0]);
    segment.writeUInt16BE(jpeg.length + 2, 2);
    const whole = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg, jpeg.subarray(2)]);
    expect(await judge(whole)).toMatchObject({ width: 30 });
    expect(await judge(whole.subarray(0, -4))).toBe("damaged");
  });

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
