import { create } from "zustand";

import type { Position } from "../services";
import type { KnownAddress, SensorState } from "../validation";
import { useSettings } from "./settings";

type Live = Position & { address: KnownAddress | null; practice: boolean; online: boolean };

const UNPLACED = { access: "precise", held: null, address: null } as const;

/** Held in memory only: a fix is never stored between runs. */
export const useSensors = create<Live>(() => ({ ...UNPLACED, practice: false, online: true }));

/** A real fix never goes into a practice capture, nor a simulated one into a real capture. */
export const setPractice = (practice: boolean): void =>
  useSensors.setState({ ...UNPLACED, practice });

export const currentSensors = (): SensorState => {
  const { access, held, address, practice } = useSensors.getState();
  return {
    locationOn: access !== "off",
    held,
    practice,
    address: useSettings.getState().showAddress ? address : null,
  };
};
