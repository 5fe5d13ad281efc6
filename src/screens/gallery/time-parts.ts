import { formatTime } from "../../evidence";
import { whenOf } from "../../evidence/capture/days";
import type { Capture, StampStyle } from "../../validation";

/** An ISO date as the stamp writes it. */
export const dateText = (date: string, style: StampStyle): string =>
  formatTime(whenOf({ createdAt: date }), { ...style, clock24h: true })
    .split(" ")
    .slice(0, -2)
    .join(" ");

/** The time of day as the stamp writes it. */
export const clockText = (capture: Capture, style: StampStyle): string =>
  formatTime(whenOf(capture), { ...style, datePattern: null })
    .split(" ")
    .slice(1, -1)
    .join(" ");
