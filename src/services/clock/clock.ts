import { z } from "zod";

import { captureSupport } from "../../../modules/capture-support";
import { type Clock, parseStored, type Witness } from "../../validation";
import { openKeyValues } from "../key-values/key-values";

export const readClock = (): Clock => {
  const now = new Date();
  return {
    wallMs: now.getTime(),
    monotonicMs: performance.now(),
    tzOffsetMin: 0 - Math.round(now.getTimezoneOffset()),
  };
};

const LATEST_SEEN = "latestSeenMs";
const store = openKeyValues("clock");

/** It is read from storage each time, so that two tabs share it. */
export const readLatestSeen = (): number | undefined =>
  parseStored(z.number(), store.get(LATEST_SEEN));

export const storeLatestSeen = (ms: number): void => store.set(LATEST_SEEN, JSON.stringify(ms));

/** Android's satellite clock, from version 10 on and once there has been a fix. */
export const readSatelliteTime = async (): Promise<Witness | undefined> => {
  const offsetMs = await captureSupport?.satelliteClockOffset();
  const arrival = readClock();
  return typeof offsetMs === "number" ? { timeMs: arrival.wallMs - offsetMs, arrival } : undefined;
};
