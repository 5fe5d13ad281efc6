import {
  parseStored,
  type StampTimeAndPlace,
  type TimelineEntry,
  timelineEntrySchema,
} from "../../validation";
import { timeAndPlaceAt } from "../place/time-and-place";

/** What the stamp says from `startSec` until the next span starts. */
export type Span = { startSec: number; timeAndPlace: StampTimeAndPlace };

export const timelineLine = ({ sensors, ...rest }: TimelineEntry): string =>
  `${JSON.stringify({ ...rest, surroundings: sensors })}\n`;

/** A line that a kill cut short is passed over. */
export const parseTimeline = (text: string): TimelineEntry[] =>
  text.split("\n").flatMap((line) => parseStored(timelineEntrySchema, line) ?? []);

/**
 * One span for each second of the wall clock. Each is worked out from the latest entry by the same
 * rule as a photo, so a gap in the log ages the fix instead of freezing the stamp.
 */
export const timelineSpans = (entries: TimelineEntry[], durationSec: number): Span[] => {
  const [press] = entries;
  if (!press) throw new Error("The recording has no log of time and place");

  // The camera starts a little after the press. Reports of its progress arrive late, never early.
  const earliest = entries.reduce(
    (best, { clock, recordedMs }) =>
      recordedMs ? Math.min(best, clock.monotonicMs - recordedMs) : best,
    Infinity,
  );
  const firstFrameMs =
    earliest === Infinity ? press.clock.monotonicMs : Math.max(press.clock.monotonicMs, earliest);

  const spans: Span[] = [];
  let [latest, next] = [press, 1];
  for (let elapsedMs = 0; elapsedMs === 0 || elapsedMs < durationSec * 1000;) {
    const monotonicMs = firstFrameMs + elapsedMs;
    for (
      let entry = entries[next];
      entry && entry.clock.monotonicMs <= monotonicMs;
      entry = entries[++next]
    ) {
      latest = entry;
    }
    const wallMs = Math.round(latest.clock.wallMs + monotonicMs - latest.clock.monotonicMs);
    const timeAndPlace = timeAndPlaceAt(latest.sensors, { ...latest.clock, wallMs, monotonicMs });
    spans.push({ startSec: elapsedMs / 1000, timeAndPlace });
    elapsedMs += 1000 - (wallMs % 1000);
  }
  return spans;
};
