import type { Clock } from "../../validation";

export const readClock = (): Clock => {
  const now = new Date();
  return {
    wallMs: now.getTime(),
    monotonicMs: performance.now(),
    tzOffsetMin: 0 - Math.round(now.getTimezoneOffset()),
  };
};
