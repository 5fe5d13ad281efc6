import { createStore } from "zustand/vanilla";

import type { BrandRole } from "../../validation";

/** Something that the stamp needed and could not load. */
export type StampOmission = "font" | BrandRole;

const latest = createStore<{ omissions: StampOmission[] }>(() => ({ omissions: [] }));

export const reportStampOmissions = (omissions: StampOmission[]): void => {
  if (omissions.length > 0) latest.setState({ omissions });
};

/** Calls `listener` each time that the preview, a photo or a video has to go without something. */
export const onStampOmissions = (listener: (omissions: StampOmission[]) => void): (() => void) =>
  latest.subscribe(({ omissions }) => listener(omissions));
