import { useSyncExternalStore } from "react";

import type { IndexState } from "../evidence";
import { captureQueue } from "../services";

export const useIndexState = (): IndexState =>
  useSyncExternalStore(captureQueue.subscribe, captureQueue.indexState);

export const useRebuiltPercent = (): number =>
  useSyncExternalStore(captureQueue.subscribe, captureQueue.rebuiltPercent);
