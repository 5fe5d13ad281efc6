import { type ReactElement, useEffect, useState } from "react";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import type { Point } from "../../evidence";

const SPAN_DEGREES = 0.003;
const LOAD_LIMIT_MS = 10_000;

export type LiveMapProps = { point: Point; side: number; onUnavailable(): void };

/** Mount it only with a key: without one, Android's map view crashes. */
export const LiveMap = ({ point, side, onUnavailable }: LiveMapProps): ReactElement => {
  const [loaded, setLoaded] = useState(false);
  const centre = { latitude: point.lat, longitude: point.lon };

  // The SDK reports no error for a refused key. It only never finishes loading.
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(onUnavailable, LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [loaded, onUnavailable]);

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={{ width: side, height: side }}
      region={{ ...centre, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      toolbarEnabled={false}
      onMapLoaded={() => setLoaded(true)}
    >
      <Marker coordinate={centre} />
    </MapView>
  );
};
