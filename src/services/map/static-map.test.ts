import { isAndroid } from "../../../jest/phone/phone";
import { hasLiveMapKey, hasMapsKey, staticMapUrl } from "./static-map";

const setKeys = (keys) => {
  for (const use of ["KEY", "STATIC_KEY", "IOS_KEY", "ANDROID_KEY"])
    process.env[`EXPO_PUBLIC_GOOGLE_MAPS_${use}`] = keys[use] ?? "";
};

afterEach(() => setKeys({}));

test.each([
  [{}, "", false],
  [{ KEY: "shared" }, "shared", true],
  [{ KEY: "shared", STATIC_KEY: "own" }, "own", true],
  [{ STATIC_KEY: "own" }, "own", false],
  [{ IOS_KEY: "ios" }, "", !isAndroid],
  [{ ANDROID_KEY: "android" }, "", isAndroid],
])("with %j each map takes its own key, or else the shared one", (keys, staticKey, live) => {
  setKeys(keys);
  const sent = new URL(staticMapUrl({ lat: 1, lon: 2 })).searchParams.get("key");
  expect([sent, hasMapsKey(), hasLiveMapKey()]).toEqual([staticKey, staticKey !== "", live]);
});
