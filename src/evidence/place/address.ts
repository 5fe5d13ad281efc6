import type { KnownAddress, LocationFix, TimeAndPlace } from "../../validation";
import { metresBetween } from "./distance";
import { isCoarse } from "./fix";

const USABLE_WITHIN_M = 100;
const CURRENT_WITHIN_M = 25;

type AddressFacts = Pick<TimeAndPlace, "address" | "addressCached">;

export const NO_ADDRESS: AddressFacts = { address: null, addressCached: false };

/** What may be said about the address at a fresh fix. */
export const addressAt = (known: KnownAddress | null, fix: LocationFix): AddressFacts => {
  if (!known || isCoarse(fix)) return NO_ADDRESS;
  const metres = metresBetween(known, fix);
  if (metres > USABLE_WITHIN_M) return NO_ADDRESS;
  return { address: known.text, addressCached: known.unconfirmed || metres > CURRENT_WITHIN_M };
};
