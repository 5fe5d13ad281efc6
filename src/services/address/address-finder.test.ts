import { clockAt, deferred, NOON, sensorsWith } from "../../../jest/fixtures";
import { createAddressFinder } from "./address-finder";

const setUp = (lookup = jest.fn(async () => "1 High Street")) => {
  const state = { known: null, lookup };
  const find = createAddressFinder({ lookup }, (known) => (state.known = known));
  state.at = (seconds, reading = {}, online = true) => {
    const now = NOON + seconds * 1000;
    return find(sensorsWith({ fixAtMs: now, ...reading }).held, online, clockAt(now));
  };
  return state;
};

afterEach(() => jest.useRealTimers());

test("a lookup is due after 15 s or 50 m", async () => {
  const { at, lookup } = setUp();
  const counts = [];
  for (const [seconds, lat] of [
    [0, 10],
    [14.9, 10],
    [15, 10],
    [16, 10.00044],
    [17, 10.00046],
  ]) {
    await at(seconds, { lat });
    counts.push(lookup.mock.calls.length);
  }
  expect(counts).toEqual([1, 1, 2, 2, 3]);
});

test("nothing is asked offline, or for a coarse or stale fix", async () => {
  const { at, lookup } = setUp();
  await at(0, {}, false);
  await at(20, { accuracyM: 101 });
  await at(40, { fixAtMs: NOON });
  expect(lookup).not.toHaveBeenCalled();
});

test("two never run at once, and one that hangs is given up", async () => {
  jest.useFakeTimers();
  const { at, lookup } = setUp(jest.fn(() => deferred().promise));
  const first = at(0);
  await at(5, { lat: 20 });
  expect(lookup).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(8000);
  await first;
  void at(20);
  expect(lookup).toHaveBeenCalledTimes(2);
});

test("the last address is kept but doubted when offline or after a failure", async () => {
  const state = setUp();
  await state.at(0);
  expect(state.known).toMatchObject({ text: "1 High Street", unconfirmed: false });
  await state.at(1, {}, false);
  expect(state.known.unconfirmed).toBe(true);
  await state.at(20);
  expect(state.known.unconfirmed).toBe(false);
  state.lookup.mockRejectedValue(new Error("no network"));
  await state.at(40);
  expect(state.known).toMatchObject({ text: "1 High Street", unconfirmed: true });
});
