import type { Clock, SensorState, StampTimeAndPlace } from "../../validation";
import { addressAt, NO_ADDRESS } from "./address";
import { checkClock } from "./clock-check";
import { judgeFix } from "./fix";

/** What can honestly be said at `now`. The preview, a photo and each second of video use this. */
export const timeAndPlaceAt = (sensors: SensorState, now: Clock): StampTimeAndPlace => {
  const { locationOn, held, address, practice } = sensors;
  const unplaced: StampTimeAndPlace = {
    createdAt: new Date(now.wallMs).toISOString(),
    tzOffsetMin: now.tzOffsetMin,
    location: null,
    locationStatus: locationOn ? "none" : "off",
    fixAgeMs: null,
    clockDiffers: false,
    mocked: practice,
    altitudeDatum: "unknown",
    speedMps: null,
    ...NO_ADDRESS,
    ...checkClock(sensors, now),
  };
  if (!locationOn || !held) return unplaced;

  const { status, ageMs, clockDiffers } = judgeFix(held, now);
  if (status === "none") return unplaced;
  return {
    ...unplaced,
    location: held.location,
    locationStatus: status,
    fixAgeMs: ageMs,
    clockDiffers,
    mocked: practice || held.mocked,
    altitudeDatum: held.altitudeDatum,
    ...(status === "fresh" && { speedMps: held.speedMps, ...addressAt(address, held.location) }),
  };
};
