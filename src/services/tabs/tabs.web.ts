import type * as Phone from "./tabs";

// The browser releases a lock when its tab dies, which is what lets recovery take over.
export const withCaptureLock: typeof Phone.withCaptureLock = async (fileName, work) => {
  await navigator.locks.request(fileName, { ifAvailable: true }, (lock) => lock && work());
};

export const onOtherTabChange: typeof Phone.onOtherTabChange = (listener) =>
  // MMKV starts each of its keys with the id of its store.
  addEventListener("storage", ({ key }) =>
    listener(key?.startsWith("settings") ? "settings" : "index"),
  );

export const warnOnClose: typeof Phone.warnOnClose = (isBusy) =>
  addEventListener("beforeunload", (event) => {
    if (isBusy()) event.preventDefault();
  });
