import { aSnapshot, clockAt, NOON, sensorsWith } from "../../../jest/fixtures";
import { containerTags } from "./container-tags";
import { canKeepRecording, roomBeforeRecording } from "./recording-room";
import { parseTimeline, timelineLine, timelineSpans } from "./timeline";
import { addClipSecond, isInStartingMap } from "./whole-clip";

const MB = 1024 * 1024;
const entry = (ms, recordedMs, reading = {}) => ({
  clock: clockAt(NOON + ms),
  recordedMs,
  sensors: sensorsWith({ fixAtMs: NOON + ms, ...reading }),
});

test("spans start at the first frame and change on the clock's own seconds", () => {
  const spans = timelineSpans(
    [entry(100, null, { lat: 1 }), entry(950, 500, { lat: 2 }), entry(1400, 1000, { lat: 3 })],
    2.5,
  );
  expect(
    spans.map(({ startSec, timeAndPlace }) => [
      startSec,
      timeAndPlace.createdAt.slice(17),
      timeAndPlace.location.lat,
    ]),
  ).toEqual([
    [0, "00.400Z", 1],
    [0.6, "01.000Z", 2],
    [1.6, "02.000Z", 3],
  ]);
});

test("over a gap in the log the time goes on and the fix turns stale", () => {
  const spans = timelineSpans([entry(0, null)], 13);
  expect(spans.map(({ timeAndPlace }) => timeAndPlace.locationStatus)).toEqual([
    ...Array(11).fill("fresh"),
    "stale",
    "stale",
  ]);
});

test("a torn last line is passed over, and no log is an error", () => {
  const text = timelineLine(entry(0, null)) + timelineLine(entry(500, 400)).slice(0, 50);
  expect(parseTimeline(text)).toEqual([entry(0, null)]);
  expect(() => timelineSpans(parseTimeline(""), 5)).toThrow("no log");
});

test("only a fresh fix goes into the container's position tag", () => {
  expect(containerTags(aSnapshot().timeAndPlace).position.iso6709).toBe("+51.477880-000.001470/");
  expect(
    containerTags(aSnapshot({ clock: clockAt(NOON + 11_000) }).timeAndPlace).position,
  ).toBeNull();
});

test("a clip's facts are those of its start, with the worst state of any second", () => {
  const start = aSnapshot().timeAndPlace;
  const seconds = [
    { mocked: true },
    { locationStatus: "stale", fixAgeMs: 14_000 },
    { clockStatus: "differs", clockOffsetMs: -90_000 },
    {
      clockStatus: "setBack",
      clockOffsetMs: -900_000,
      location: { ...start.location, accuracyM: 250 },
    },
    {},
  ].map((change) => ({ ...start, createdAt: "later", ...change }));
  expect(seconds.reduce(addClipSecond, start)).toEqual({
    ...start,
    mocked: true,
    locationStatus: "stale",
    fixAgeMs: 14_000,
    clockStatus: "differs",
    clockOffsetMs: -90_000,
    worstAccuracyM: 250,
  });
});

test("the starting map goes once the position has left its middle", () => {
  const at = (lat) => aSnapshot({ sensors: sensorsWith({ lat }) }).timeAndPlace;
  expect([51.0005, 51.0006].map((lat) => isInStartingMap(at(51), at(lat)))).toEqual([true, false]);
});

test("space is judged before and during a recording, the second copy included", async () => {
  const free = (megabytes) => async (bytes) => bytes <= megabytes * MB;
  expect(await Promise.all([200, 199, 49].map((left) => roomBeforeRecording(free(left))))).toEqual([
    "enough",
    "low",
    "none",
  ]);
  expect(
    await Promise.all([0, 100, 170].map((clip) => canKeepRecording(free(300), clip * MB))),
  ).toEqual([true, true, false]);
});
