import { useSyncExternalStore } from "react";

import type { IndexState } from "../evidence";
import { captureQueue } from "../services";

export const useIndexState = (): IndexState =>
  useSyncExternalStore(captureQueue.subscribe, captureQueue.indexState);
