import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import type { Size } from "../../evidence";
import { useTimeAndPlace, useStampPainter } from "../../hooks";
import { hasMapsKey, mapOutline, LayerView } from "../../services";
import { useSensors } from "../../stores";
import { StampTargets } from "./StampTargets";

type Props = { frame: Size; size: Size; testID: string; onPress?: () => void };

/** The stamp laid out for a file of size `frame`, and shown at `size` over its parent. */
export const StampPreview = ({ frame, size, testID, onPress }: Props): ReactElement | null => {
  const timeAndPlace = useTimeAndPlace();
  const painter = useStampPainter();
  const mapReachable = useSensors(({ online }) => online) && hasMapsKey();
  const stamp = useMemo(
    () => painter?.(timeAndPlace, frame, mapReachable ? mapOutline() : undefined),
    [painter, timeAndPlace, frame, mapReachable],
  );
  if (!stamp) return null;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={stamp.lines.join("\n")}
        testID={testID}
        className="pointer-events-none absolute inset-0"
      >
        <LayerView layers={stamp.layers} frame={frame} size={size} />
      </View>
      {onPress ? (
        <StampTargets rects={stamp.layers.map(({ rect }) => rect)} {...{ frame, size, onPress }} />
      ) : null}
    </>
  );
};
