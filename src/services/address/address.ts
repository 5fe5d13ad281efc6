import { Location } from "expo-location/next";

import type { AddressSource } from "./address-finder";

/** The platform's own geocoder, or null where there is none. */
export const addressSource: AddressSource | null = {
  lookup: async (latitude, longitude) =>
    (await Location.reverseGeocode({ latitude, longitude }))[0]?.formattedAddress ?? null,
};
