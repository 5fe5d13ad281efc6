import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { type ReactElement, useMemo } from "react";

import type { Size } from "../../evidence";
import { type Patch, recordPatches } from "./patch";

export type PatchViewProps = { patches: Patch[]; frame: Size; size: Size };

/** Shows patches that were laid out for `frame`, scaled to `size`. */
export const PatchView = ({ patches, frame, size }: PatchViewProps): ReactElement => {
  const picture = useMemo(() => recordPatches(patches, frame), [patches, frame]);
  return (
    <Canvas style={size} opaque={false}>
      <Group transform={[{ scale: size.width / frame.width }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
};
