import { AppState } from "react-native";

import { scratchFolder } from "../judges";
import { disk } from "./file-system";
import { phone, resetPhone } from "./phone";

// Every library with native code is replaced here, in the shapes that its source gives. Skia is real.

const mockPhone = () => require("./phone").phone;
const mockAnswer = (permission) => require("./camera").answer(permission)();
const mockAsk = (permission) => require("./camera").request(permission);

jest.mock("expo-file-system", () => require("./file-system"));
jest.mock("expo-file-system/legacy", () => require("./file-system"));
jest.mock("expo-sharing", () => require("./handover"));
jest.mock("expo-document-picker", () => require("./handover"));
jest.mock("react-native-image-picker", () => require("./handover"));
jest.mock("react-native-zip-archive", () => require("./zip-archive"));
jest.mock("expo-camera", () => require("./camera"));
jest.mock("../../modules/capture-support", () => require("./capture-support"));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("react-native-video", () => "Video");
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-device", () => ({ isDevice: true, manufacturer: "Acme", modelName: "Field 3" }));
jest.mock("expo-localization", () => ({ getLocales: () => mockPhone().locales }));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (path) => ({ downloadAsync: async () => ({ localUri: `file://${path}` }) }),
  },
}));
jest.mock("expo-audio", () => ({
  createAudioPlayer: () => ({ seekTo: async () => {}, play: () => (mockPhone().sounds += 1) }),
}));

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  randomUUID: require("node:crypto").randomUUID,
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require("node:crypto").createHash(algorithm).update(bytes).digest()).buffer,
}));

jest.mock("expo-secure-store", () => {
  const keychain = (name, { keychainAccessible }) => {
    if (!/^[\w.-]+$/.test(name)) throw new Error("Invalid key provided to SecureStore");
    if (keychainAccessible !== "this device only") throw new Error("The key would be in backups");
    if (mockPhone().keychainLocked) throw new Error("User interaction is not allowed");
    return mockPhone().stores.keychain;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (name, options) => keychain(name, options).get(name) ?? null,
    setItemAsync: async (name, value, options) => {
      if (value.length > 2048) throw new Error("The value is too large for some iOS releases");
      keychain(name, options).set(name, value);
    },
  };
});

jest.mock("react-native-mmkv", () => ({
  createMMKV: ({ id }) => {
    const map = mockPhone().stores[id];
    return {
      getAllKeys: () => [...map.keys()],
      getString: (key) => map.get(key),
      set: (key, value) => map.set(key, value),
      remove: (key) => map.delete(key),
    };
  },
}));

jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  requestForegroundPermissionsAsync: mockAsk("location"),
  getForegroundPermissionsAsync: async () => ({
    ...(await mockAnswer("location")),
    ios: { accuracy: mockPhone().approximate ? "reduced" : "full" },
  }),
  hasServicesEnabledAsync: async () => mockPhone().locationServices,
  watchPositionAsync: async (_options, onPosition) => mockPhone().positions.add(onPosition),
  getCurrentPositionAsync: () => Promise.reject(new Error("Cannot obtain current location")),
}));

jest.mock("expo-location/next", () => ({
  LocationProfile: { AUTOMOTIVE_NAVIGATION: "automotiveNavigation" },
  LocationAccuracy: { REDUCED: "reduced" },
  Location: {
    getForegroundPermissions: async () => ({
      ...(await mockAnswer("location")),
      accuracy: mockPhone().approximate ? "reduced" : "full",
    }),
    hasLocationServicesEnabled: () => mockPhone().locationServices,
    watchPosition: ({ onPosition }) => ({ dispose: mockPhone().positions.add(onPosition).remove }),
    getPosition: async () => null,
    reverseGeocode: (coordinates) => mockPhone().geocode(coordinates),
  },
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: (listener) => mockPhone().network.add(listener),
}));

jest.mock("expo-sensors", () => ({
  DeviceMotion: {
    setUpdateInterval: () => {},
    addListener: (listener) => mockPhone().motion.add(listener),
  },
}));

jest.mock("expo-screen-orientation", () => ({
  Orientation: { PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 },
  OrientationLock: { PORTRAIT_UP: 3, LANDSCAPE_LEFT: 6, LANDSCAPE_RIGHT: 7 },
  getOrientationAsync: async () => mockPhone().orientation,
  addOrientationChangeListener: (listener) => mockPhone().screen.add(listener),
  lockAsync: async (lock) => void (mockPhone().screenLock = lock),
  unlockAsync: async () => void (mockPhone().screenLock = null),
}));

jest.mock("react-native-volume-manager", () => ({
  VolumeManager: {
    addVolumeListener: (listener) => {
      mockPhone().volumeKeysTaken += 1;
      return mockPhone().volume.add(listener);
    },
    getVolume: async () => ({ volume: mockPhone().level }),
    setVolume: async (level) => require("./phone").setLevel(level),
    showNativeVolumeUI: async ({ enabled }) => {
      if (enabled) mockPhone().volumeKeysTaken -= 1;
    },
    setActive: async () => {},
  },
}));

jest.mock("expo-media-library", () => ({
  getPermissionsAsync: () => mockAnswer("photos"),
  requestPermissionsAsync: async (writeOnly) => ({
    ...(await mockAsk("photos")()),
    accessPrivileges: writeOnly ? "limited" : "all",
  }),
  Asset: {
    create: async (uri) => {
      await mockPhone().addToPhotos(uri);
      mockPhone().photos.push(uri);
    },
  },
}));

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: (size) => {
        const image = require("sharp")(require("node:url").fileURLToPath(uri))
          .rotate()
          .resize(size);
        const saveAsync = async ({ format }) => ({
          uri: require("./phone").cacheFile(await image.toFormat(format).toBuffer()),
        });
        return { release: () => {}, renderAsync: async () => ({ saveAsync, release: () => {} }) };
      },
    }),
  },
}));

// The app runs on real timers and real files, so its updates arrive outside `act`.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// A phone's app never ends, but a test file must not wait for the removal of its ZIPs.
const startTimer = setTimeout;
globalThis.setTimeout = (act, ms, ...rest) => {
  const timer = startTimer(act, ms, ...rest);
  return ms >= 60_000 ? timer.unref() : timer;
};

beforeEach(() => {
  resetPhone();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((event, listener) =>
    event === "change" ? phone.appState.add(listener) : { remove: () => {} },
  );
  Object.assign(disk, { root: scratchFolder(), freeBytes: 1e10, beforeWrite: () => {} });
  jest.spyOn(console, "error").mockImplementation((...message) => {
    throw new Error(require("node:util").format(...message));
  });
});

afterEach(() => {
  const crashes = disk.crashes.splice(0);
  if (crashes.length > 0) throw new Error(`iOS would have ended the app: ${crashes}`);
});
