import { create } from "zustand";

import { NO_FIXES } from "../evidence";
import { type Position, readLatestSeen } from "../services";
import type { KnownAddress, SensorState, Witness } from "../validation";
import { useSettings } from "./settings";

type Live = Position & {
  address: KnownAddress | null;
  satellite?: Witness;
  practice: boolean;
  online: boolean;
};

const UNPLACED = { ...NO_FIXES, access: "precise", address: null } as const;

/** Held in memory only: a fix is never stored between runs. */
export const useSensors = create<Live>(() => ({ ...UNPLACED, practice: false, online: true }));

/** A real fix never goes into a practice capture, nor a simulated one into a real capture. */
export const setPractice = (practice: boolean): void =>
  useSensors.setState({ ...UNPLACED, practice });

export const currentSensors = (): SensorState => {
  const { access, held, recent, lastLiveFix, satellite, address, practice } = useSensors.getState();
  return {
    locationOn: access !== "off",
    held,
    practice,
    address: useSettings.getState().showAddress ? address : null,
    clockChecks: { lastFix: recent.at(-1), lastLiveFix, satellite, latestSeenMs: readLatestSeen() },
  };
};
