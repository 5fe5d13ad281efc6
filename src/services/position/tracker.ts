import { addReading, type FixHistory, holdFix, judgeFix, type Reading } from "../../evidence";
import { logError, withinTime } from "../../utils";
import type { Clock } from "../../validation";

const TICK_MS = 1_000;
/** Some platforms fall silent while the device stands still, so a fix this old is asked for anew. */
const REFRESH_AFTER_MS = 5_000;
export const SINGLE_FIX_LIMIT_MS = 4_000;

/** `off` is a denied permission or location services turned off. */
export type LocationAccess = "precise" | "approximate" | "off";

export type PositionSource = {
  access(): Promise<LocationAccess>;
  /** Gives the function that stops it. After `onError` the stream counts as ended. */
  watch(onReading: (reading: Reading) => void, onError: () => void): () => void;
  /** One fix that is not from a cache. */
  readOnce(): Promise<Reading | null>;
};

export type Position = FixHistory & { access: LocationAccess };

/** Keeps the position current until the function that it gives is called. */
export const trackPosition = (
  source: PositionSource,
  now: () => Clock,
  start: Position,
  onChange: (position: Position) => void,
): (() => void) => {
  let position = start;
  let stopWatching: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [stopped, ended, asking] = [false, false, false];

  const update = (change: Partial<Position>): void => {
    const keys = Object.keys(change) as (keyof Position)[];
    if (stopped || keys.every((key) => change[key] === position[key])) return;
    onChange((position = { ...position, ...change }));
  };
  const receive = (reading: Reading): void => {
    if (position.access !== "off") update(addReading(position, reading, now()));
  };
  /** How long such a reading took says nothing about the clock, so it is no sign of a live stream. */
  const receiveLate = (reading: Reading): void => {
    if (position.access !== "off") update({ held: holdFix(position.held, reading, now()) });
  };

  // iOS takes about 10 s. The next request does not wait for that, and the reading is still taken.
  const refresh = async (): Promise<void> => {
    asking = true;
    const askedAtMs = now().monotonicMs;
    const answered = source.readOnce().then((reading) => {
      const late = now().monotonicMs - askedAtMs > SINGLE_FIX_LIMIT_MS;
      if (reading) (late ? receiveLate : receive)(reading);
    });
    await withinTime(SINGLE_FIX_LIMIT_MS + TICK_MS, answered).catch(
      logError("asking for a single fix"),
    );
    asking = false;
  };

  const tick = async (): Promise<void> => {
    const access = await source.access();
    if (stopped) return;
    update({ access, held: access === "off" ? null : position.held });
    if (ended || access === "off") {
      stopWatching?.();
      [stopWatching, ended] = [undefined, false];
    }
    if (access === "off") return;
    const wasWatching = stopWatching !== undefined;
    stopWatching ??= source.watch(receive, () => (ended = true));
    const { held } = position;
    if (wasWatching && !asking && (!held || judgeFix(held, now()).ageMs >= REFRESH_AFTER_MS))
      void refresh();
  };

  // A tick that fails changes nothing: the fix ages, and the next tick tries again.
  const again = (): void => {
    if (!stopped) timer = setTimeout(run, TICK_MS);
  };
  const run = (): void => void tick().catch(logError("following the position")).then(again);
  run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatching?.();
  };
};
