import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { type ReactElement, useMemo } from "react";

import type { Size } from "../../evidence";
import { recordLayers, type StampLayer } from "./stamp-layer";

export type LayerViewProps = { layers: StampLayer[]; frame: Size; size: Size };

/** Shows layers that were laid out for `frame`, scaled to `size`. */
export const LayerView = ({ layers, frame, size }: LayerViewProps): ReactElement => {
  const picture = useMemo(() => recordLayers(layers, frame), [layers, frame]);
  return (
    <Canvas style={size} opaque={false}>
      <Group transform={[{ scale: size.width / frame.width }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
};
