import fc from "fast-check";

import { cases } from "../../../jest/clock-cases.json";
import { aReading, aSnapshot, clockAt, NOON, SEED } from "../../../jest/fixtures";
import { stampBlocks } from "../stamp/stamp-text";
import { checkClock, clockMarkOf, nextLatestSeen, RELEASED_AT_MS } from "./clock-check";
import { addReading, NO_FIXES } from "./fix-choice";
import { timeAndPlaceAt } from "./time-and-place";

/** One run of the app, which started at `startMs` true time. Times are seconds since then. */
const startRun = (latestSeenMs, startMs = NOON) => {
  const run = { history: NO_FIXES, latestSeenMs, clockSec: 0, sleptSec: 0 };
  run.now = (at) => clockAt(startMs + (at + run.clockSec) * 1000, (at - run.sleptSec) * 1000);
  run.sensors = () => ({
    locationOn: true,
    held: run.history.held,
    address: null,
    practice: false,
    clockChecks: {
      lastFix: run.history.recent.at(-1),
      lastLiveFix: run.history.lastLiveFix,
      satellite: run.satellite,
      latestSeenMs: run.latestSeenMs,
    },
  });
  run.fix = (at, dated, reading) => {
    const fixAtMs = startMs + (at + dated) * 1000;
    run.history = addReading(run.history, aReading({ fixAtMs, ...reading }), run.now(at));
  };
  run.tick = (at) => (run.latestSeenMs = nextLatestSeen(run.sensors(), run.now(at)));
  run.press = (at) => timeAndPlaceAt(run.sensors(), run.now(at));
  return run;
};

test.each(cases)("$why", (row) => {
  const run = startRun(row.seen === undefined ? undefined : NOON + row.seen * 1000);
  run.clockSec = row.clock;
  row.fixes.forEach(({ at, dated, accuracyM = 5 }, lat) => run.fix(at, dated, { lat, accuracyM }));
  run.clockSec = row.clockFrom?.clock ?? row.clock;
  const facts = run.press(row.pressAt);
  expect([
    facts.clockStatus,
    facts.clockOffsetMs,
    facts.locationStatus,
    facts.location?.lat ?? null,
  ]).toEqual([
    row.clockStatus,
    row.clockOffsetSec && row.clockOffsetSec * 1000,
    row.locationStatus,
    row.fix,
  ]);
  expect(facts).toMatchObject(row.fixAgeSec ? { fixAgeMs: row.fixAgeSec * 1000 } : {});
});

test("a backlog of fixes a second apart is no live stream", () => {
  const run = startRun();
  for (const dated of [-72, -71, -70]) run.fix(1, dated);
  expect(run.press(1)).toMatchObject({ clockStatus: "unchecked", locationStatus: "stale" });
});

test("with a slow clock, a cached fix does not replace the live one", () => {
  const run = Object.assign(startRun(), { clockSec: -300 });
  for (const at of [1, 2, 3]) run.fix(at, 0);
  run.fix(4, -60, { lat: 1 });
  expect(run.press(4)).toMatchObject({ locationStatus: "fresh", location: { lat: 51.47788 } });
});

test("a clock before this release is set back, and another zone is no change of the clock", () => {
  const run = startRun(undefined, RELEASED_AT_MS - 61_000);
  expect(run.press(0)).toMatchObject({ clockStatus: "setBack", clockOffsetMs: -61_000 });
  expect(checkClock(startRun(NOON).sensors(), clockAt(NOON, 0, -600)).clockStatus).toBe(
    "unchecked",
  );
});

test("the latest time stands still while the clock differs, and a confirmed clock resets it", () => {
  const run = Object.assign(startRun(NOON + 9e6), { clockSec: 86_400 });
  run.satellite = { timeMs: NOON, arrival: run.now(0) };
  expect([run.press(1).clockStatus, run.tick(1)]).toEqual(["differs", NOON + 9e6]);
  run.clockSec = 3;

  run.satellite = { timeMs: NOON + 3000, arrival: run.now(3) };
  expect([run.press(3), run.tick(3)]).toMatchObject([
    { clockStatus: "confirmed", clockOffsetMs: 3000 },
    NOON + 6000,
  ]);
});

test.each([
  ["differs", 300_000, "clock 5 min ahead of GPS"],
  ["differs", -259_200_000, "clock 3 d behind GPS"],
  ["setBack", -2_400_000, "clock set back 40 min"],
])("no setting hides a clock that %s by %d ms", (clockStatus, clockOffsetMs, text) => {
  const { timeAndPlace, style } = aSnapshot({ style: { showTime: false, showCoords: false } });
  const stamp = { style, timeAndPlace: { ...timeAndPlace, clockStatus, clockOffsetMs } };
  expect(stampBlocks(stamp, false).map((block) => block.text)).toEqual([text]);
});

describe("over random runs", () => {
  const seconds = (max) => fc.integer({ min: 1, max });
  const honestEvent = fc.oneof(
    fc.record({
      stream: seconds(8),
      lag: fc.constantFrom(0, 0.3, 3),
      source: fc.constantFrom("gps", "device"),
    }),
    fc.record({ cached: seconds(5000) }),
    fc.record({ backlog: seconds(9), step: fc.constantFrom(1, 10), age: seconds(600) }),
    fc.record({ sleep: seconds(90_000) }),
    fc.record({ restart: seconds(90_000) }),
    fc.record({ wait: seconds(30) }),
  );
  const clockChange = fc.record({
    clock: fc.oneof(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -4e5, max: 4e5 })),
  });

  /** Presses after each event. `earlierMs` is the latest unmarked time of any run before. */
  const presses = (events) => {
    const run = startRun(undefined, NOON + 1e9);
    let [at, earlierMs, latestMs] = [0, -Infinity, -Infinity];
    const wait = (length, eachSecond = () => {}) => {
      for (let second = 0; second < length; second += 1) {
        eachSecond((at += 1));
        run.tick(at);
      }
    };
    return events.map((event) => {
      const dating = event.source === "device" ? run.clockSec : 0;
      if ("clock" in event) run.clockSec = event.clock;
      if (event.stream) wait(event.stream, () => run.fix(at, dating - event.lag));
      if (event.cached) run.fix(at, -event.cached);
      for (let left = event.backlog; left > 0; left -= 1)
        run.fix(at, -event.age - left * event.step);
      if (event.sleep) [at, run.sleptSec] = [at + event.sleep, run.sleptSec + event.sleep];
      if (event.restart) [at, run.history, earlierMs] = [at + event.restart, NO_FIXES, latestMs];
      wait(event.wait ?? 1);
      const facts = run.press(at);
      const [timeMs, marked] = [Date.parse(facts.createdAt), clockMarkOf(facts) !== undefined];
      if (!marked) latestMs = Math.max(latestMs, timeMs);
      return { marked, backdated: timeMs < earlierMs - 60_000 };
    });
  };

  test("a capture dated over 60 s before an earlier run is always marked", () => {
    let backdated = 0;
    fc.assert(
      fc.property(
        fc.array(fc.oneof(honestEvent, honestEvent, clockChange), {
          size: "medium",
          maxLength: 40,
        }),
        (events) => {
          const suspects = presses(events).filter((press) => press.backdated);
          backdated += suspects.length;
          return suspects.every(({ marked }) => marked);
        },
      ),
      { ...SEED, numRuns: 1000 },
    );
    expect(backdated).toBeGreaterThan(500);
  });

  test("a clock that was right throughout is never marked", () => {
    fc.assert(
      fc.property(fc.array(honestEvent, { size: "medium", maxLength: 40 }), (events) => {
        expect(presses(events).filter(({ marked }) => marked)).toEqual([]);
      }),
      { ...SEED, numRuns: 1000 },
    );
  });
});
