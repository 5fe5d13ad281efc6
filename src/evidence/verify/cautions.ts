import type { TimeAndPlace } from "../../validation";
import { type ClockMark, clockMarkOf } from "../place/clock-check";
import { formatAccuracy } from "../place/coordinates";
import { isCoarse } from "../place/fix";
import { fixStateOf } from "../place/fix-state";
import { formatAge } from "../place/time";

/** A reason not to rely on a Match without reading on, with the values that its text needs. */
export type Caution = {
  key:
    | "noFacts"
    | "unsigned"
    | "simulated"
    | "stale"
    | "clockDiffers"
    | "coarse"
    | "none"
    | "off"
    | ClockMark["key"];
  age?: string;
  accuracy?: string;
  amount?: string;
};

/** A Match is green only when this gives none. */
export const cautionsOf = (facts: TimeAndPlace | undefined, signed: boolean): Caution[] => {
  if (!facts) return [{ key: "noFacts" }];
  const { quality, simulated, ageMs, accuracyM, clockDiffers } = fixStateOf(facts);
  const cautions: (Caution | false | undefined)[] = [
    simulated && { key: "simulated" },
    clockMarkOf(facts),
    (quality === "none" || quality === "off") && { key: quality },
    quality === "stale" &&
      (clockDiffers ? { key: "clockDiffers" } : { key: "stale", age: formatAge(ageMs) }),
    isCoarse({ accuracyM }) && { key: "coarse", accuracy: formatAccuracy(accuracyM) },
    !signed && { key: "unsigned" },
  ];
  return cautions.flatMap((caution) => caution || []);
};
