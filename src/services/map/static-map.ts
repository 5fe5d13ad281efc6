import axios from "axios";
import { Platform } from "react-native";

import type { Bytes, Point } from "../../evidence";
import { logError, withinTime } from "../../utils";

const LIMIT_MS = 3_000;

const orSharedKey = (own: string | undefined): string | undefined =>
  [own, process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY].find(Boolean);

const mapsKey = (): string | undefined =>
  orSharedKey(process.env.EXPO_PUBLIC_GOOGLE_MAPS_STATIC_KEY);

export const hasMapsKey = (): boolean => Boolean(mapsKey());

/** Whether the minimap has a key. A browser's minimap is a static map. */
export const hasLiveMapKey = (): boolean =>
  Boolean(
    orSharedKey(
      Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
        android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        web: process.env.EXPO_PUBLIC_GOOGLE_MAPS_STATIC_KEY,
      }),
    ),
  );

/** Square, and drawn whole, so that Google's attribution is never cropped. */
export const staticMapUrl = ({ lat, lon }: Point): string => {
  const at = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const query = new URLSearchParams({
    center: at,
    markers: at,
    zoom: "17",
    size: "320x320",
    scale: "2",
    key: mapsKey() ?? "",
  });
  return `https://maps.googleapis.com/maps/api/staticmap?${query.toString()}`;
};

/** Null when there is no key, or the service is slow, unreachable or refuses. */
export const fetchStaticMap = async (point: Point): Promise<Bytes | null> => {
  if (!hasMapsKey()) return null;
  const request = axios.get<ArrayBuffer>(staticMapUrl(point), {
    responseType: "arraybuffer",
    timeout: LIMIT_MS,
  });
  return withinTime(LIMIT_MS, request).then(
    ({ data }) => new Uint8Array(data),
    // Axios's error holds the request's address, with the position and the key in it.
    ({ message }: Error) => logError("fetching a map")(message) ?? null,
  );
};
