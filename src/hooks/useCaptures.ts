import { useState, useSyncExternalStore } from "react";

import { captureIndex } from "../services";
import type { Capture } from "../validation";

/** Newest first. While `held`, it gives the list as it last was. */
export const useCaptures = (held = false): Capture[] => {
  const latest = useSyncExternalStore(captureIndex.subscribe, captureIndex.all);
  const [shown, setShown] = useState(latest);
  if (!held && shown !== latest) setShown(latest);
  return held ? shown : latest;
};

export const useNewestCapture = (): Capture | undefined =>
  useSyncExternalStore(captureIndex.subscribe, captureIndex.newest);
