import { yieldIfBusy } from "./yield-if-busy";

test("timers get their turns during a long run of work that never waits", async () => {
  let [now, turns] = [0, 0];
  jest.spyOn(performance, "now").mockImplementation(() => now);
  const timer = setInterval(() => (turns += 1));
  for (; now < 1000; now += 5) await yieldIfBusy();
  clearInterval(timer);
  expect(turns).toBeGreaterThan(10);
});
