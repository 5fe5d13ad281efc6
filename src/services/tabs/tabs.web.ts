import type * as Phone from "./tabs";

// The browser releases a lock when its tab dies, which is what lets recovery take over.
export const withCaptureLock: typeof Phone.withCaptureLock = async (fileName, work) => {
  await navigator.locks.request(fileName, { ifAvailable: true }, (lock) => lock && work());
};

export const onOtherTabChange: typeof Phone.onOtherTabChange = (store, listener) =>
  // MMKV starts each of its keys with the id of its store. No key means that all were cleared.
  addEventListener("storage", ({ key }) => {
    if (key === null || key.startsWith(store)) listener();
  });

export const warnOnClose: typeof Phone.warnOnClose = (isBusy) =>
  addEventListener("beforeunload", (event) => {
    if (isBusy()) event.preventDefault();
  });
