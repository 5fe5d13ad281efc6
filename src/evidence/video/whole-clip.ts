import type { TimeAndPlace } from "../../validation";
import { metresBetween } from "../place/distance";
import { fixStateOf } from "../place/fix-state";

const FIX_FROM_BEST = ["fresh", "stale", "none", "off"];
const CLOCK_FROM_BEST = ["confirmed", "unchecked", "setBack", "differs"];

const worseFix = (a: TimeAndPlace, b: TimeAndPlace): TimeAndPlace => {
  const rank = FIX_FROM_BEST.indexOf(b.locationStatus) - FIX_FROM_BEST.indexOf(a.locationStatus);
  return (rank || (b.fixAgeMs ?? 0) - (a.fixAgeMs ?? 0)) > 0 ? b : a;
};

const worseClock = (a: TimeAndPlace, b: TimeAndPlace): TimeAndPlace => {
  const rankOf = ({ clockStatus = "unchecked" }: TimeAndPlace): number =>
    CLOCK_FROM_BEST.indexOf(clockStatus);
  const further = Math.abs(b.clockOffsetMs ?? 0) - Math.abs(a.clockOffsetMs ?? 0);
  return (rankOf(b) - rankOf(a) || further) > 0 ? b : a;
};

/** A clip's facts after one more second: the time and place of its start, and its worst states. */
export const addClipSecond = (clip: TimeAndPlace, second: TimeAndPlace): TimeAndPlace => {
  const { locationStatus, fixAgeMs } = worseFix(clip, second);
  const { clockStatus, clockOffsetMs } = worseClock(clip, second);
  const accuracyM = second.location?.accuracyM ?? 0;
  return {
    ...clip,
    locationStatus,
    fixAgeMs,
    clockStatus,
    clockOffsetMs,
    mocked: clip.mocked || second.mocked,
    ...(accuracyM > fixStateOf(clip).accuracyM && { worstAccuracyM: accuracyM }),
  };
};

/** At the equator, a quarter of the side of the 320-point map at zoom 17. */
const MAP_MIDDLE_M = 95;

/** A clip's one map is of its start, and is shown while the position is in the map's middle. */
export const isInStartingMap = (start: TimeAndPlace, { location }: TimeAndPlace): boolean =>
  start.location !== null &&
  location !== null &&
  metresBetween(start.location, location) <=
    MAP_MIDDLE_M * Math.cos((start.location.lat * Math.PI) / 180);
