import cases from "../../../jest/capture-cases.json";
import { aReading, aSnapshot, clockAt, NOON, sensorsWith } from "../../../jest/fixtures";
import { stampBlocks } from "../stamp/stamp-text";
import { holdFix } from "./fix-choice";
import { timeAndPlaceAt } from "./time-and-place";

const PLACE = "51.477880, -0.001470 ±5 m";
const ALL_ON = { showTime: false, showSpeed: true, showAddress: true, showMap: true };
const HERE = { text: "Blackheath Avenue", lat: 51.47788, lon: -0.00147, unconfirmed: false };

const linesOf = (options) => stampBlocks(aSnapshot(options), false).map(({ text }) => text);

test.each(cases.ages)("age: $why", (row) => {
  const held = holdFix(
    null,
    aReading({ fixAtMs: row.fixAtMs }),
    clockAt(row.clockAtArrivalMs, 500),
  );
  const options = {
    sensors: sensorsWith({}, { held }),
    clock: clockAt(row.clockAtPressMs, 500 + row.monotonicElapsedMs),
  };
  expect(aSnapshot(options).timeAndPlace).toMatchObject({
    locationStatus: row.locationStatus,
    fixAgeMs: row.fixAgeMs,
  });
  expect(linesOf(options).at(-1)).toBe(
    row.locationStatus === "none" ? row.says : `${PLACE} ${row.says}`.trim(),
  );
});

test.each([
  { lat: 90.1 },
  { lon: -180.1 },
  { lat: NaN },
  { lon: Infinity },
  { accuracyM: -1 },
  { accuracyM: null },
  { accuracyM: NaN },
  { fixAtMs: NaN },
])("a reading with %o is not a fix, and does not displace one", (change) => {
  const { held } = sensorsWith();
  const reading = aReading({ fixAtMs: NOON + 1, ...change });
  expect(holdFix(null, reading, clockAt(NOON))).toBeNull();
  expect(holdFix(held, reading, clockAt(NOON + 1))).toBe(held);
});

test("real zeros are kept", () => {
  const { location, speedMps } = timeAndPlaceAt(
    sensorsWith({ lat: 0, lon: 0, altitudeM: 0, speedMps: 0 }),
    clockAt(NOON),
  );
  expect({ ...location, speedMps }).toMatchObject({ lat: 0, lon: 0, altitudeM: 0, speedMps: 0 });
});

test("an older fix never replaces a younger one, fresh or stale", () => {
  const { held } = sensorsWith();
  const older = aReading({ lat: 1, fixAtMs: NOON - 3_000 });
  for (const ms of [10_000, 10_001, 600_000])
    expect(holdFix(held, older, clockAt(NOON + ms))).toBe(held);
});

test("a cached fix handed out again after the clock was set back stays old", () => {
  const setBack = clockAt(NOON, 60_000);
  const held = holdFix(sensorsWith().held, aReading(), setBack);
  expect(timeAndPlaceAt(sensorsWith({}, { held }), setBack)).toMatchObject({
    locationStatus: "stale",
    fixAgeMs: 60_000,
  });
});

test("a stale fix gives no speed and no address", () => {
  const sensors = sensorsWith({}, { address: HERE });
  expect(linesOf({ sensors, style: ALL_ON })).toEqual([PLACE, "36 km/h", HERE.text]);
  expect(linesOf({ sensors, style: ALL_ON, clock: clockAt(NOON + 11_000) })).toEqual([
    `${PLACE} stale 11 s`,
    "—",
  ]);
});

test("with location off, each anchor says so once, whatever fix was held", () => {
  const sensors = sensorsWith({}, { locationOn: false, address: HERE });
  const linesAt = (coordsAnchor, mapAnchor, speedAnchor, addressAnchor) =>
    linesOf({ sensors, style: { ...ALL_ON, coordsAnchor, mapAnchor, speedAnchor, addressAnchor } });
  expect(linesAt("BL", "BL", "BL", "BL")).toEqual(["Location off"]);
  expect(linesAt("BL", "TR", "TR", "BL")).toEqual(Array(2).fill("Location off"));
  expect(linesAt("BL", "TR", "TL", "BR")).toEqual(Array(4).fill("Location off"));
  expect(aSnapshot({ sensors }).timeAndPlace).toMatchObject({
    location: null,
    address: null,
    speedMps: null,
  });
});

test("a map that could not be fetched falls back to coordinates", () => {
  expect(linesOf({ style: { showTime: false, showCoords: false, showMap: true } })).toEqual([
    PLACE,
  ]);
});

test.each([sensorsWith({ mocked: true }), sensorsWith({}, { practice: true, held: null })])(
  "no setting hides the word simulated",
  (sensors) => {
    expect(linesOf({ sensors, style: { showTime: false, showCoords: false } })).toEqual([
      "simulated",
    ]);
  },
);

test.each([
  ["at the spot", {}, HERE, "Blackheath Avenue"],
  ["24 m away", { lat: 51.478095 }, HERE, "Blackheath Avenue"],
  ["26 m away", { lat: 51.478114 }, HERE, "Blackheath Avenue (cached)"],
  ["offline", {}, { ...HERE, unconfirmed: true }, "Blackheath Avenue (cached)"],
  ["101 m away", { lat: 51.47879 }, HERE, undefined],
  ["with a coarse fix", { accuracyM: 101 }, HERE, undefined],
])("the address %s", (_where, reading, address, text) => {
  expect(
    linesOf({ sensors: sensorsWith(reading, { address }), style: { showAddress: true } })[2],
  ).toBe(text);
});

test("a snapshot shares nothing with the live inputs", () => {
  const [sensors, texts] = [
    sensorsWith(),
    [{ id: "a", text: "before", anchor: "TL", enabled: true }],
  ];
  const snapshot = aSnapshot({ sensors, style: { texts } });
  sensors.held.location.lat = 0;
  texts[0].text = "after";
  expect([snapshot.timeAndPlace.location.lat, snapshot.style.texts[0].text]).toEqual([
    51.47788,
    "before",
  ]);
  expect(Object.isFrozen(snapshot.timeAndPlace.location)).toBe(true);
});
