import { useSyncExternalStore } from "react";

import { captureIndex } from "../services";
import type { Capture } from "../validation";

/** Newest first. */
export const useCaptures = (): Capture[] =>
  useSyncExternalStore(captureIndex.subscribe, captureIndex.all);

export const useNewestCapture = (): Capture | undefined =>
  useSyncExternalStore(captureIndex.subscribe, captureIndex.newest);
