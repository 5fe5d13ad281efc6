import { create } from "zustand";

import type { Position } from "../evidence";
import type { KnownAddress, Surroundings } from "../validation";
import { useSettings } from "./settings";

type Live = Position & { address: KnownAddress | null; practice: boolean; online: boolean };

const UNPLACED = { access: "precise", held: null, address: null } as const;

/** Held in memory only: a fix is never stored between runs. */
export const useSurroundings = create<Live>(() => ({ ...UNPLACED, practice: false, online: true }));

/** A real fix never goes into a practice capture, nor a simulated one into a real capture. */
export const setPractice = (practice: boolean): void =>
  useSurroundings.setState({ ...UNPLACED, practice });

export const currentSurroundings = (): Surroundings => {
  const { access, held, address, practice } = useSurroundings.getState();
  return {
    locationOn: access !== "off",
    held,
    practice,
    address: useSettings.getState().showAddress ? address : null,
  };
};
