import type { ReactElement } from "react";
import { View } from "react-native";

import { FloatingNotice } from "../../components";
import { overlaps, type Rect, type Size } from "../../evidence";
import { useLayoutSize, usePlacedNotice } from "../../hooks";
import { useCamera, useSettings } from "../../stores";
import { clearPlace, MARGIN } from "./clear-place";
import { RecordingClock } from "./Guides";
import { Minimap, minimapSize } from "./Minimap";

const WIDEST_NOTICE = 336;
const UNTIL_MEASURED = { clock: { width: 96, height: 36 }, notice: { height: 44 } };

type Props = { room: Size; stamp: Rect[] };

/** The timer, the minimap and the latest notice. Each keeps clear of the stamp and of those before it. */
export const FloatingPanels = ({ room, stamp }: Props): ReactElement => {
  const { showMap, minimapCorner, minimapCollapsed } = useSettings();
  const recordingSince = useCamera((camera) => camera.recording?.startedAtMs);
  const notice = usePlacedNotice();
  const [clockSize = UNTIL_MEASURED.clock, onClockLayout] = useLayoutSize();
  const [{ height } = UNTIL_MEASURED.notice, onNoticeLayout] = useLayoutSize();

  const clock = recordingSince === undefined ? null : clearPlace(clockSize, "TC", room, stamp);
  const taken = clock ? [...stamp, clock] : stamp;
  const map = showMap
    ? clearPlace(minimapSize(minimapCollapsed), minimapCorner, room, taken)
    : null;

  const placeNotice = (): { left: number; top: number; width: number } => {
    const size = { width: Math.min(WIDEST_NOTICE, room.width - 2 * MARGIN), height };
    const clearOfAll = clearPlace(size, "TC", room, map ? [...taken, map] : taken);
    // Where something must be covered, it is the map.
    const crowded = taken.some((rect) => overlaps(rect, clearOfAll));
    const { x, y } = crowded ? clearPlace(size, "TC", room, taken) : clearOfAll;
    return { left: x, top: y, width: size.width };
  };

  return (
    <>
      {map ? <Minimap room={room} rect={map} /> : null}
      {clock && recordingSince !== undefined ? (
        <View
          className="pointer-events-none absolute"
          style={{ left: clock.x, top: clock.y }}
          onLayout={onClockLayout}
        >
          <RecordingClock startedAtMs={recordingSince} />
        </View>
      ) : null}
      {notice ? (
        <FloatingNotice notice={notice} style={placeNotice()} onLayout={onNoticeLayout} />
      ) : null}
    </>
  );
};
