import axios from "axios";

import type { Bytes, Point } from "../../evidence";
import { logError, withinTime } from "../../utils";

const LIMIT_MS = 3_000;

const mapsKey = (): string | undefined => process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

export const hasMapsKey = (): boolean => Boolean(mapsKey());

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
