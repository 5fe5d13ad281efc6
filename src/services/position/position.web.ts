import type { Reading } from "../../evidence";
import { type PositionSource, SINGLE_FIX_LIMIT_MS } from "./tracker";

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

/** A dismissed prompt leaves the permission at "prompt", so the refusal is remembered here. */
let refused = false;

const toReading = ({ coords, timestamp }: GeolocationPosition): Reading => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  altitudeM: coords.altitude,
  altitudeDatum: "unknown",
  speedMps: coords.speed,
  fixAtMs: timestamp,
  mocked: false,
});

export const positionSource: PositionSource = {
  access: async () => {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "denied" || (state === "prompt" && refused) ? "off" : "precise";
  },
  watch: (onReading, onError) => {
    const id = navigator.geolocation.watchPosition(
      (position) => onReading(toReading(position)),
      (error) => {
        // Other errors pass, and the watch goes on.
        if (error.code !== error.PERMISSION_DENIED) return;
        refused = true;
        onError();
      },
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  readOnce: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition((position) => resolve(toReading(position)), reject, {
        ...OPTIONS,
        timeout: SINGLE_FIX_LIMIT_MS,
      }),
    ),
};
