import type { Reading } from "../../evidence";
import { recordAnswer, refusedPermissions } from "../permissions/refusals";
import { type PositionSource, SINGLE_FIX_LIMIT_MS } from "./tracker";

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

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
    // A dismissed prompt leaves the permission at "prompt".
    return state === "denied" || (state === "prompt" && refusedPermissions.has("location"))
      ? "off"
      : "precise";
  },
  watch: (onReading, onError) => {
    const id = navigator.geolocation.watchPosition(
      (position) => onReading(toReading(position)),
      (error) => {
        // Other errors pass, and the watch goes on.
        if (error.code !== error.PERMISSION_DENIED) return;
        recordAnswer("location", false);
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
