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

test.each(LANGUAGES)("the local date in %s has ASCII digits and the whole year", (locale) => {
  expect(localTime(locale)).toMatch(/^(0?6\D0?1\D2027|2027\D01\D06) 14:05:09 UTC\+00:00$/);
});

test("English puts the month first only in the United States", () => {
  phone.locales = [{ languageCode: "en", regionCode: "US" }];
  expect(localTime("en")).toMatch(/^01\/06\/2027/);
});
