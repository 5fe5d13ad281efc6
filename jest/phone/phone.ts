import { randomUUID } from "node:crypto";

import { AppState, Platform } from "react-native";

import { File, Paths } from "./file-system";

// The state of the stand-in phone: what the tests set, and what the native libraries were told.

const emitter = () => {
  const listeners = new Set();
  return {
    listeners,
    add: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
};

export const isAndroid = Platform.OS === "android";

export const phone = {
  stores: {
    settings: new Map(),
    index: new Map(),
    clock: new Map(),
    series: new Map(),
    keychain: new Map(),
  },
  locales: [{ languageCode: "en", regionCode: "DE" }],
};

export const resetPhone = () =>
  Object.assign(phone, {
    granted: { camera: true, microphone: true, location: true, photos: "allow" },
    satelliteOffsetMs: null,
    keychainLocked: false,
    asked: [],
    approximate: false,
    locationServices: true,
    positions: emitter(),
    geocode: jest.fn(async () => [{ formattedAddress: "Blackheath Avenue, London" }]),
    appState: emitter(),
    network: emitter(),
    motion: emitter(),
    screen: emitter(),
    orientation: 1,
    screenLock: null,
    volume: emitter(),
    level: 1,
    /** How often the app has taken the volume keys without yet giving them back. */
    volumeKeysTaken: 0,
    /** The camera view that is open, and what its sensor delivers. */
    camera: null,
    sensor: null,
    clip: null,
    lens: { maxZoom: 8, hasLamp: true, hasOtherLens: true, maxVideoSide: 1080 },
    burnIn: jest.fn(),
    hashes: new Map(),
    picked: [],
    shared: [],
    /** Called with the paths of the files, or of the ZIP, before the ZIP library starts on them. */
    beforeZipWork: jest.fn(),
    photos: [],
    addToPhotos: jest.fn(),
    sounds: 0,
    excludedFromBackup: [],
  });

export const cacheFile = (bytes, name = randomUUID()) => {
  const file = new File(Paths.cache, name);
  file.writeSync(bytes);
  return file.uri;
};

/** Sends a fix in this platform's own shape. Leave a value out for "no reading". */
export const sendFix = ({
  lat = 51.47788,
  lon = -0.00147,
  accuracy = 5,
  altitude,
  ellipsoid,
  speed,
  mocked = false,
  at = Date.now(),
} = {}) =>
  phone.positions.emit(
    isAndroid
      ? {
          coordinates: { latitude: lat, longitude: lon },
          horizontalAccuracy: accuracy,
          altitude: ellipsoid ?? null,
          mslAltitude: altitude ?? null,
          speed: speed ?? null,
          timestamp: at,
          mocked,
        }
      : {
          coords: {
            latitude: lat,
            longitude: lon,
            accuracy,
            altitude: altitude ?? 0,
            altitudeAccuracy: altitude === undefined ? -1 : 3,
            speed: speed ?? -1,
          },
          timestamp: at + 0.37,
          mocked,
        },
  );

const VOLUME_STEPS = isAndroid ? 15 : 16;

/** Like the system, it keeps whole steps and reports only a level that changed. */
export const setLevel = (wanted) => {
  const level =
    Math.min(VOLUME_STEPS, Math.max(0, Math.floor(wanted * VOLUME_STEPS + 1e-6))) / VOLUME_STEPS;
  if (level === phone.level) return;
  phone.level = level;
  setTimeout(() =>
    phone.volume.emit(isAndroid ? { volume: level, type: "music" } : { volume: level }),
  );
};

export const pressVolume = (steps) => setLevel(phone.level + steps / VOLUME_STEPS);

/** Android reports a turn only when the window changes its shape. */
export const turnScreen = (orientation) => {
  const reshaped = orientation > 2 !== phone.orientation > 2;
  phone.orientation = orientation;
  if (reshaped || !isAndroid) phone.screen.emit({ orientationInfo: { orientation } });
};

export const setAppState = (state) => phone.appState.emit((AppState.currentState = state));
