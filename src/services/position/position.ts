import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  watchPositionAsync,
} from "expo-location";

import type { Reading } from "../../evidence";
import type { PositionSource } from "./tracker";

// This is the iOS source. It uses the classic API, because `/next` pauses while standing still.

const OPTIONS = { accuracy: Accuracy.Highest, distanceInterval: 0 };

const toReading = ({ coords, timestamp, mocked }: LocationObject): Reading => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  // Core Location marks an altitude as invalid by its accuracy, and measures from sea level.
  altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
  altitudeDatum: "sea-level",
  speedMps: coords.speed,
  fixAtMs: timestamp,
  mocked: mocked === true,
});

export const positionSource: PositionSource = {
  access: async () => {
    const { granted, ios } = await getForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return "off";
    return ios?.accuracy === "reduced" ? "approximate" : "precise";
  },
  watch: (onReading, onError) => {
    const started = watchPositionAsync(
      OPTIONS,
      (position) => onReading(toReading(position)),
      onError,
    ).catch(onError);
    return () => void started.then((subscription) => subscription?.remove());
  },
  readOnce: async () => toReading(await getCurrentPositionAsync(OPTIONS)),
};
