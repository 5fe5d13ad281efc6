import type * as Phone from "./tabs";

// The browser releases a lock when its tab dies, which is what lets recovery take over.
export const withCaptureLock: typeof Phone.withCaptureLock = async (fileName, work) => {
  await navigator.locks.request(fileName, { ifAvailable: true }, (lock) => lock && work());
};

/** Another tab can store thousands of changes in a row, and each call reads everything again. */
const GROUP_MS = 100;

export const onOtherTabChange: typeof Phone.onOtherTabChange = (store, listener) => {
  let waiting = false;
  addEventListener("storage", ({ key }) => {
    // MMKV starts each of its keys with the id of its store. No key means that all were cleared.
    if (waiting || (key !== null && !key.startsWith(store))) return;
    waiting = true;
    setTimeout(() => {
      waiting = false;
      listener();
    }, GROUP_MS);
  });
};

export const warnOnClose: typeof Phone.warnOnClose = (isBusy) =>
  addEventListener("beforeunload", (event) => {
    if (isBusy()) event.preventDefault();
  });
