import fc from "fast-check";
import sharp from "sharp";

import {
  aSnapshot,
  clockAt,
  NOON,
  OUTCOME,
  plainImage,
  SEED,
  sensorsWith,
} from "../../../jest/fixtures";
import { coordinatesIn, expectSamePlace, readStamp } from "../../../jest/judges";
import { factsOf, layoutStamp, overlaps } from "../../evidence";
import { anchorSchema } from "../../validation";
import { captureFolder } from "../files/folders";
import { stamper } from "../stamper/stamper";
import { loadTypesetter } from "./typesetter";

const FRAMES = [
  [720, 1280],
  [1280, 720],
  [640, 480],
  [3024, 4032],
  [3840, 2160],
].map(([width, height]) => ({ width, height }));
const ADDRESS = {
  text: "Long Street Name ".repeat(11),
  lat: -89.999999,
  lon: -179.999999,
  unconfirmed: true,
};

const anchor = fc.constantFrom(...anchorSchema.options);
const text = fc.record({
  id: fc.uuid(),
  enabled: fc.constant(true),
  anchor,
  text: fc.constantFrom(
    "W".repeat(120),
    "word ".repeat(24),
    "Flat 4B",
    "1\n".repeat(60),
    "Flat 4B\n12\n500",
  ),
});
const brand = (role) =>
  fc.record({
    role: fc.constant(role),
    fileName: fc.constant(role),
    mime: fc.constant("image/png"),
    opacity: fc.constant(1),
    scale: fc.constantFrom(0.05, 0.3, 0.5),
    anchor,
  });
const shape = fc.constantFrom(
  { width: 500, height: 500 },
  { width: 2000, height: 10 },
  { width: 10, height: 2000 },
);
const style = fc.record({
  ...Object.fromEntries(
    ["time", "coords", "address", "map", "speed"].map((name) => [`${name}Anchor`, anchor]),
  ),
  textSize: fc.constantFrom("large", "large", "medium", "small"),
  coordFormat: fc.constantFrom("dms", "decimal"),
  texts: fc.array(text, { minLength: 5, maxLength: 5 }),
  watermark: brand("watermark"),
  logo: brand("logo"),
});

test("with everything on, nothing overlaps or leaves the frame, and no fact is wrapped or cut", async () => {
  const { measure } = await loadTypesetter("");
  fc.assert(
    fc.property(
      style,
      fc.constantFrom(...FRAMES),
      shape,
      shape,
      fc.constantFrom(0, -300_000),
      (chosen, frame, watermark, logo, clockShift) => {
        const reading = { lat: -89.999999, lon: -179.999999, accuracyM: 99.5, mocked: true };
        const snapshot = aSnapshot({
          sensors: sensorsWith(reading, { address: ADDRESS }),
          clock: clockAt(NOON - clockShift, 0),
          style: { ...chosen, showAddress: true, showMap: true, showSpeed: true, clock24h: false },
        });
        const { items, lines } = layoutStamp(
          snapshot,
          frame,
          { watermark, logo, map: { width: 640, height: 640 } },
          measure,
        );
        const texts = items.filter(({ kind }) => kind === "text");
        expect(texts.flatMap((item) => item.text.split("\n")).sort()).toEqual([...lines].sort());
        expect(items.slice(-texts.length)).toEqual(texts);
        items.forEach(({ rect }, at) => {
          expect(
            Math.min(
              rect.x,
              rect.y,
              frame.width - rect.x - rect.width,
              frame.height - rect.y - rect.height,
            ),
          ).toBeGreaterThan(0);
          expect(items.slice(at + 1).some((other) => overlaps(rect, other.rect))).toBe(false);
        });
        for (const item of texts)
          expect(measure(item, item.box.width).height).toBe(item.box.height);
        for (const item of texts.filter(({ role }) => role === "fact")) {
          expect(item.box.height).toBeLessThan(item.fontSize * 1.6);
          expect(item.fontSize).toBeGreaterThanOrEqual(Math.min(frame.width, frame.height) * 0.025);
        }
      },
    ),
    { ...SEED, numRuns: 150 },
  );
});

const withTexts = (...texts) =>
  aSnapshot({
    style: { texts: texts.map((text, at) => ({ id: `${at}`, text, anchor: "BL", enabled: true })) },
  });

test("a text on three lines is drawn and recorded on three lines", async () => {
  const snapshot = withTexts("Meter 12\r\n500 kWh \n\n Flat 4\n");
  await captureFolder.write(`${snapshot.shot.fileName}.raw`, [
    await plainImage(1600, 1200).jpeg().toBuffer(),
  ]);
  const { jpeg, stampLines } = await stamper.stampPhoto(snapshot, null);
  expect(stampLines.slice(-3)).toEqual(["Meter 12", "500 kWh", "Flat 4"]);
  expect(factsOf(snapshot, OUTCOME).texts).toEqual(["Meter 12\n500 kWh\nFlat 4"]);
  expect(await readStamp(Buffer.from(jpeg))).toMatch(/Meter 12\s*\n\s*500 kWh\s*\n\s*Flat 4/);
});

test("a text with more lines than fit runs on with marks, and a short one keeps its lines", async () => {
  const { measure } = await loadTypesetter("");
  const { lines } = layoutStamp(withTexts("1\n".repeat(60), "a\nb\nc"), FRAMES[1], {}, measure);
  expect(lines.slice(-4)).toEqual([Array(60).fill("1").join("¶"), "a", "b", "c"]);
});

test.each([
  ["white", "decimal"],
  ["black", "dms"],
])(
  "on %s the stamp is still read after shrinking to 1,280 px at quality 60",
  async (ground, coordFormat) => {
    const snapshot = aSnapshot({ style: { coordFormat } });
    await captureFolder.write(`${snapshot.shot.fileName}.raw`, [
      await plainImage(3024, 4032, ground).jpeg().toBuffer(),
    ]);
    const { jpeg } = await stamper.stampPhoto(snapshot, null);
    const read = await readStamp(
      await sharp(jpeg).resize({ height: 1280 }).jpeg({ quality: 60 }).toBuffer(),
    );
    expect(read).toContain("2027-01-06 12:00:01 UTC+00:00");
    expectSamePlace(coordinatesIn(read), snapshot.timeAndPlace.location);
  },
);
