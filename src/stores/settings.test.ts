import { memoryKeyValues } from "../../jest/fixtures";
import { phone } from "../../jest/phone/phone";
import { formatTime } from "../evidence";
import { languageOf, stampStyleOf } from "../services";
import { defaultSettings, LANGUAGES } from "../validation";
import { readSettings } from "./settings";

const read = (stored, region = null) =>
  readSettings(memoryKeyValues(new Map(Object.entries(stored))), region);

test("a fresh install has the documented defaults", () => {
  expect(read({})).toMatchObject({
    showTime: true,
    showCoords: true,
    showAddress: false,
    showMap: false,
    showSpeed: false,
    coordFormat: "decimal",
    clock24h: true,
    dateFormat: "iso",
    textColor: "white",
    textSize: "medium",
    photoQuality: 0.9,
    videoRes: "1080p",
    volumeShutter: true,
    audibleShutter: false,
    gridOn: false,
    levelOn: false,
    autoSaveToPhotos: false,
    locale: "device",
  });
  expect(["US", "GB", "DE", null].map((region) => read({}, region).speedUnit)).toEqual([
    "mph",
    "mph",
    "kmh",
    "kmh",
  ]);
});

test("a damaged setting or text falls back alone, and the strobe is not restored", () => {
  const text = { id: "a", text: "Flat 4B", anchor: "TL", enabled: true };
  const stored = {
    coordFormat: '"dms"',
    photoQuality: "7",
    showTime: "{",
    flashMode: '"strobe"',
    texts: JSON.stringify([{ id: 1 }, text]),
  };
  expect(read(stored)).toEqual({ ...defaultSettings(null), coordFormat: "dms", texts: [text] });
});

test("the language follows the first of the device's that the app has", () => {
  phone.locales = [{ languageCode: "cy" }, { languageCode: "pl" }];
  expect([languageOf("device"), languageOf("ja")]).toEqual(["pl", "ja"]);
  phone.locales = [{ languageCode: "cy" }];
  expect(languageOf("device")).toBe("en");
});

const localTime = (locale) =>
  formatTime(
    { createdAt: "2027-01-06T14:05:09Z", tzOffsetMin: 0 },
    stampStyleOf({ ...defaultSettings(null), locale, dateFormat: "local" }),
  );

test.each([
  ["en", "US", "01/06/2027"],
  ["en", "PH", "01/06/2027"],
  ["en", "CA", "2027-01-06"],
  ["en", "GB", "06/01/2027"],
  ["ko", "KR", "2027.01.06"],
  ["de", "DE", "06.01.2027"],
  ["ja", "JP", "2027/01/06"],
  ["ar", "SA", "06/01/2027"],
  ["fa", "IR", "2027/01/06"],
  ["th", "TH", "06/01/2027"],
  ["bg", "BG", "06.01.2027"],
  ["en", "KR", "2027-01-06"],
  ["en", null, "2027-01-06"],
])(
  "the local date on a device in %s-%s is %s, in any language",
  (languageCode, regionCode, date) => {
    phone.locales = [{ languageCode, regionCode }];
    for (const locale of ["device", ...LANGUAGES])
      expect(localTime(locale)).toBe(`${date} 14:05:09 UTC+00:00`);
  },
);
