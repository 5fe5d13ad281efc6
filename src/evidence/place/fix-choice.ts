import type { Clock, HeldFix, Witness } from "../../validation";
import { clockDrift } from "./clock-check";
import { isCoarse, judgeFix, type Reading, toFix } from "./fix";

const LIVE_RUN = 3;
const IN_STEP_WITHIN_MS = 2_000;

/** The fix in use, and the times of the latest ones, whether they were taken or not. */
export type FixHistory = { held: HeldFix | null; recent: Witness[]; lastLiveFix?: Witness };

export const NO_FIXES: FixHistory = { held: null, recent: [], lastLiveFix: undefined };

export const witnessOf = ({ location, arrival }: HeldFix): Witness => ({
  timeMs: Date.parse(location.fixAt),
  arrival,
});

/** A backlog of fixes a second apart is within 2 s of being in step, but it arrives all at once. */
const follows = (before: Witness, after: Witness): boolean => {
  const stepMs = after.timeMs - before.timeMs;
  return stepMs > 0 && after.arrival.monotonicMs - before.arrival.monotonicMs > stepMs / 5;
};

const isLiveRun = (run: Witness[]): boolean => {
  const [first, second, third] = run;
  if (!first || !second || !third) return false;
  const lags = run.map(({ timeMs, arrival }) => arrival.monotonicMs - timeMs);
  return (
    follows(first, second) &&
    follows(second, third) &&
    Math.max(...lags) - Math.min(...lags) <= IN_STEP_WITHIN_MS
  );
};

const isOlder = (next: HeldFix, held: HeldFix, now: Clock): boolean => {
  const [nextAge, heldAge] = [judgeFix(next, now), judgeFix(held, now)];
  if (nextAge.ageMs > heldAge.ageMs) return true;
  if (next.live || next.location.fixAt >= held.location.fixAt) return false;
  // It is dated earlier. That counts, unless the clock went back or the held fix's date is in doubt.
  const clockWentBack = clockDrift(held.arrival, now) < -IN_STEP_WITHIN_MS;
  return nextAge.clockDiffers || !(clockWentBack || heldAge.clockDiffers);
};

const chooseFix = (held: HeldFix | null, next: HeldFix, now: Clock): HeldFix => {
  if (!held) return next;
  const [before, after] = [held.location, next.location];
  // Platforms hand out the same cached fix again. That must not make it younger.
  const same = after.fixAt === before.fixAt && after.lat === before.lat && after.lon === before.lon;
  const worse = isCoarse(after) && !isCoarse(before) && judgeFix(held, now).status === "fresh";
  return same || worse || isOlder(next, held, now) ? held : next;
};

/** The fix to hold once `reading` has arrived, judged by its date alone. */
export const holdFix = (held: HeldFix | null, reading: Reading, now: Clock): HeldFix | null => {
  const next = toFix(reading, now);
  return next ? chooseFix(held, next, now) : held;
};

/** The history once `reading` has arrived from a stream, which may show the stream to be live. */
export const addReading = (history: FixHistory, reading: Reading, now: Clock): FixHistory => {
  const next = toFix(reading, now);
  if (!next) return history;
  const witness = witnessOf(next);
  if (history.recent.some(({ timeMs }) => timeMs === witness.timeMs))
    return { ...history, held: chooseFix(history.held, next, now) };

  const recent = [...history.recent, witness].slice(-LIVE_RUN);
  const live = isLiveRun(recent);
  return {
    held: chooseFix(history.held, live ? { ...next, live } : next, now),
    recent,
    lastLiveFix: live ? witness : history.lastLiveFix,
  };
};
