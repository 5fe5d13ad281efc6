import type { LocationFix, TimeAndPlace } from "../../validation";

export type ContainerTags = {
  createdAt: string;
  createdAtMs: number;
  position: { lat: number; lon: number; iso6709: string } | null;
};

const signed = (angle: number, wholeDigits: number): string =>
  (angle < 0 ? "-" : "+") +
  Math.abs(angle)
    .toFixed(6)
    .padStart(wholeDigits + 7, "0");

const iso6709 = ({ lat, lon }: LocationFix): string => `${signed(lat, 2)}${signed(lon, 3)}/`;

/** The MP4 position tag has no way to say "stale" or "simulated", so such a fix stays out of it. */
export const containerTags = ({
  createdAt,
  location,
  locationStatus,
  mocked,
}: TimeAndPlace): ContainerTags => ({
  createdAt,
  createdAtMs: Date.parse(createdAt),
  position:
    location && locationStatus === "fresh" && !mocked
      ? { lat: location.lat, lon: location.lon, iso6709: iso6709(location) }
      : null,
});
