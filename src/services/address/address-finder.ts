import { isCoarse, judgeFix, metresBetween, type Point } from "../../evidence";
import { logError, withinTime } from "../../utils";
import type { Clock, HeldFix, KnownAddress } from "../../validation";

const DUE_AFTER_MS = 15_000;
const DUE_AFTER_M = 50;
const LOOKUP_LIMIT_MS = 8_000;
const MAX_LENGTH = 200;

export type AddressSource = { lookup(lat: number, lon: number): Promise<string | null> };

export type AddressFinder = (held: HeldFix | null, online: boolean, now: Clock) => Promise<void>;

/** Call the result as often as you like: it asks `source` only when a lookup is due. */
export const createAddressFinder = (
  source: AddressSource,
  onChange: (known: KnownAddress | null) => void,
): AddressFinder => {
  let known: KnownAddress | null = null;
  let lastAsked: (Point & { monotonicMs: number }) | null = null;
  let asking = false;

  const markUnconfirmed = (): void => {
    if (known && !known.unconfirmed) onChange((known = { ...known, unconfirmed: true }));
  };

  return async (held, online, now) => {
    if (!online) return markUnconfirmed();
    if (asking || !held || isCoarse(held.location) || judgeFix(held, now).status !== "fresh")
      return;
    const { lat, lon } = held.location;
    const due =
      !lastAsked ||
      now.monotonicMs - lastAsked.monotonicMs >= DUE_AFTER_MS ||
      metresBetween(lastAsked, held.location) > DUE_AFTER_M;
    if (!due) return;

    asking = true;
    lastAsked = { lat, lon, monotonicMs: now.monotonicMs };
    const found = await withinTime(LOOKUP_LIMIT_MS, source.lookup(lat, lon)).catch(
      logError("looking up an address"),
    );
    asking = false;
    const text = Array.from(found?.trim() ?? "")
      .slice(0, MAX_LENGTH)
      .join("");
    if (text) onChange((known = { text, lat, lon, unconfirmed: false }));
    else markUnconfirmed();
  };
};
