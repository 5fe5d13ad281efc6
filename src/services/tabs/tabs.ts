import type { CaptureDeps } from "../../evidence";
import type { StoreId } from "../key-values/key-values";

// A phone runs one copy of the app, so only this process can be working on a capture.
const claimed = new Set<string>();

export const withCaptureLock: CaptureDeps["withLock"] = async (fileName, work) => {
  if (claimed.has(fileName)) return;
  claimed.add(fileName);
  try {
    await work();
  } finally {
    claimed.delete(fileName);
  }
};

export const onOtherTabChange: (store: StoreId, listener: () => void) => void = () => undefined;

export const warnOnClose: (isBusy: () => boolean) => void = () => undefined;
