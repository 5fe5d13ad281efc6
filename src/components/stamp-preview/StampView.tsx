import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { View } from "react-native";

import type { Rect, Size } from "../../evidence";
import { useStampPainter } from "../../hooks";
import { hasMapsKey, LayerView, mapOutline } from "../../services";
import { useSensors } from "../../stores";
import type { OverlayText, StampTimeAndPlace } from "../../validation";
import { StampTargets } from "./StampTargets";

export type StampViewProps = {
  timeAndPlace: StampTimeAndPlace;
  /** Shown in place of the saved texts. */
  texts?: OverlayText[];
  frame: Size;
  size: Size;
  testID: string;
  onPress?: () => void;
  /** Told where the stamp's parts are within `size`, whenever that changes. */
  onRects?: (rects: Rect[]) => void;
};

/** The stamp laid out for a file of size `frame`, and shown at `size` over its parent. */
export const StampView = ({
  timeAndPlace,
  texts,
  frame,
  size,
  testID,
  onPress,
  onRects,
}: StampViewProps): ReactElement | null => {
  const painter = useStampPainter(texts);
  const mapReachable = useSensors(({ online }) => online) && hasMapsKey();
  const stamp = useMemo(
    () => painter?.(timeAndPlace, frame, mapReachable ? mapOutline() : undefined),
    [painter, timeAndPlace, frame, mapReachable],
  );
  const scale = size.width / frame.width;
  const rects = useMemo(
    () =>
      (stamp?.layers ?? []).map(({ rect: { x, y, width, height } }) => ({
        x: x * scale,
        y: y * scale,
        width: width * scale,
        height: height * scale,
      })),
    [stamp, scale],
  );
  // The stamp is new each second, and its parts seldom move.
  const told = useRef<Rect[]>(null);
  useEffect(() => {
    if (JSON.stringify(rects) !== JSON.stringify(told.current)) onRects?.((told.current = rects));
  }, [onRects, rects]);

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
      {onPress ? <StampTargets {...{ rects, size, onPress }} /> : null}
    </>
  );
};
