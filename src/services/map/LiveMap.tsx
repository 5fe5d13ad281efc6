import { type ReactElement, useState } from "react";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import type { Point } from "../../evidence";
import { useLoadLimit } from "./load-limit";

const SPAN_DEGREES = 0.003;

export type LiveMapProps = { point: Point; side: number; onUnavailable(): void };

/** Mount it only with a key: without one, Android's map view crashes. */
export const LiveMap = ({ point, side, onUnavailable }: LiveMapProps): ReactElement => {
  const [loaded, setLoaded] = useState(false);
  const centre = { latitude: point.lat, longitude: point.lon };
  useLoadLimit(!loaded, onUnavailable);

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
