import type { Clock, SensorState, TimeAndPlace, Witness } from "../../validation";
import { CLOCK_TOLERANCE_MS } from "./fix";
import { witnessOf } from "./fix-choice";
import { formatTimeSpan } from "./time";

/** No true time on a capture can be earlier than this release. */
export const RELEASED_AT_MS = Date.parse("2027-01-06T00:00:00Z");
const SET_BACK_OVER_MS = 60_000;

export type ClockFacts = Required<Pick<TimeAndPlace, "clockStatus" | "clockOffsetMs">>;

/** How far the wall clock has moved against the monotonic one: by being set, or forward by sleep. */
export const clockDrift = (from: Clock, to: Clock): number =>
  to.wallMs - from.wallMs - (to.monotonicMs - from.monotonicMs);

/** The clock minus a witness's time. It is a range, since a sleep looks like a clock set forward. */
const offsetRange = ({ timeMs, arrival }: Witness, now: Clock): { least: number; most: number } => {
  const atArrival = arrival.wallMs - timeMs;
  const most = atArrival + clockDrift(arrival, now);
  return { least: Math.min(atArrival, most), most };
};

/** The state of the clock at `now`. The first rule that applies wins. */
export const checkClock = ({ held, clockChecks = {} }: SensorState, now: Clock): ClockFacts => {
  const { lastFix, lastLiveFix, satellite, latestSeenMs = 0 } = clockChecks;
  const rangesOf = (
    ...witnesses: (Witness | null | undefined)[]
  ): ReturnType<typeof offsetRange>[] =>
    witnesses.flatMap((witness) => (witness ? [offsetRange(witness, now)] : []));
  const facts = (clockStatus: ClockFacts["clockStatus"], offsetMs: number): ClockFacts => ({
    clockStatus,
    clockOffsetMs: Math.round(offsetMs) + 0,
  });

  // Any fix can show that the clock is behind. One dated in the past may only be a cached one.
  const behind = rangesOf(satellite, lastLiveFix, lastFix, held && witnessOf(held)).find(
    ({ most }) => most < -CLOCK_TOLERANCE_MS,
  );
  if (behind) return facts("differs", behind.most);
  const ahead = rangesOf(satellite, lastLiveFix).find(({ least }) => least > CLOCK_TOLERANCE_MS);
  if (ahead) return facts("differs", ahead.least);

  const [bySatellite] = rangesOf(satellite);
  if (bySatellite && Math.max(-bySatellite.least, bySatellite.most) <= CLOCK_TOLERANCE_MS)
    return facts("confirmed", bySatellite.most);

  const sinceLatest = now.wallMs - Math.max(latestSeenMs, RELEASED_AT_MS);
  if (sinceLatest < -SET_BACK_OVER_MS) return facts("setBack", sinceLatest);
  return { clockStatus: "unchecked", clockOffsetMs: null };
};

/** The latest time seen, once `now` has been seen. */
export const nextLatestSeen = (sensors: SensorState, now: Clock): number => {
  const before = sensors.clockChecks?.latestSeenMs ?? 0;
  const { clockStatus } = checkClock(sensors, now);
  if (clockStatus === "differs") return before;
  return clockStatus === "confirmed" ? now.wallMs : Math.max(before, now.wallMs);
};

/** Why the clock is in doubt, as the key of a text and the amount that goes into it. */
export type ClockMark = { key: "clockAhead" | "clockBehind" | "clockSetBack"; amount: string };

export const clockMarkOf = ({
  clockStatus,
  clockOffsetMs,
}: Partial<ClockFacts>): ClockMark | undefined => {
  const offsetMs = clockOffsetMs ?? 0;
  const amount = formatTimeSpan(Math.abs(offsetMs));
  if (clockStatus === "setBack") return { key: "clockSetBack", amount };
  if (clockStatus === "differs")
    return { key: offsetMs > 0 ? "clockAhead" : "clockBehind", amount };
  return undefined;
};
