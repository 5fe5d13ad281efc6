import { aReading, clockAt, NOON } from "../../../jest/fixtures";
import { judgeFix } from "../../evidence";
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
  stop = trackPosition(source, now, { access: "precise", held: null }, (next) => (position = next));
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
  expect(position).toEqual({ access: "off", held: null });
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
