import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import type { Size } from "../../evidence";
import { useMoment, useStampPainter } from "../../hooks";
import { hasMapsKey, mapOutline, PatchView } from "../../services";
import { useSurroundings } from "../../stores";

type Props = { frame: Size; size: Size; testID: string };

/** The stamp laid out for a file of size `frame`, and shown at `size` over its parent. */
export const StampPreview = ({ frame, size, testID }: Props): ReactElement | null => {
  const moment = useMoment();
  const painter = useStampPainter();
  const mapReachable = useSurroundings(({ online }) => online) && hasMapsKey();
  const stamp = useMemo(
    () => painter?.(moment, frame, mapReachable ? mapOutline() : undefined),
    [painter, moment, frame, mapReachable],
  );
  if (!stamp) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={stamp.lines.join("\n")}
      testID={testID}
      className="pointer-events-none absolute inset-0"
    >
      <PatchView patches={stamp.patches} frame={frame} size={size} />
    </View>
  );
};
