import { aReading, clockAt, NOON } from "../../../jest/fixtures";
import { judgeFix, NO_FIXES } from "../../evidence";
import { trackPosition } from "./tracker";

let source, position, watches, stop;
const now = () => clockAt(Date.now());
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  watches = [];
  source = {
    access: jest.fn(async () => "precise"),
    readOnce: jest.fn(async () => aReading({ fixAtMs: Date.now() })),
    watch: (onReading, onError) => {
      watches.push({ onReading, onError, stop: jest.fn() });
      return watches.at(-1).stop;
    },
  };
  stop = trackPosition(
    source,
    now,
    { ...NO_FIXES, access: "precise" },
    (next) => (position = next),
  );
  await pass(0);
  watches[0].onReading(aReading());
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test("standing still with a silent stream never goes stale", async () => {
  for (let second = 0; second < 60; second += 1) {
    await pass(1000);
    expect(judgeFix(position.held, now()).status).toBe("fresh");
  }
  expect(source.readOnce).toHaveBeenCalledTimes(12);
});

test("in a basement the fix ages, and requests that hang do not stop it coming back", async () => {
  source.readOnce.mockReturnValue(new Promise(() => {}));
  await pass(30_000);
  expect(judgeFix(position.held, now())).toMatchObject({ status: "stale", ageMs: 30_000 });
  source.readOnce.mockImplementation(async () => aReading({ fixAtMs: Date.now() }));
  await pass(7_000);
  expect(judgeFix(position.held, now()).status).toBe("fresh");
});

test.each([0, 10_500])(
  "a single fix that takes 11 s and is then %d ms old is taken, and is no witness",
  async (ageMs) => {
    source.readOnce.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 11_000));
      return aReading({ lat: 1, fixAtMs: Date.now() - ageMs });
    });
    await pass(16_000);
    expect([position.held.location.lat, judgeFix(position.held, now()).ageMs]).toEqual([1, ageMs]);
    await pass(60_000);
    expect(position.lastLiveFix).toBeUndefined();
  },
);

test("a stream that ended with an error is started again", async () => {
  watches[0].onError();
  await pass(1000);
  expect(watches).toHaveLength(2);
  expect(watches[0].stop).toHaveBeenCalled();
});

test("the fix is forgotten when access is withdrawn, and a late reading is not taken", async () => {
  source.access.mockResolvedValue("off");
  await pass(1000);
  watches[0].onReading(aReading({ fixAtMs: Date.now() }));
  expect(position).toMatchObject({ access: "off", held: null });
  source.access.mockResolvedValue("approximate");
  await pass(1000);
  expect([position.access, watches.length]).toEqual(["approximate", 2]);
});

test("stopping ends the stream and the polling", async () => {
  stop();
  await pass(20_000);
  expect(watches[0].stop).toHaveBeenCalled();
  expect(source.access).toHaveBeenCalledTimes(1);
});
