import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { IconButton, Readout } from "../../components";
import type { Rect, Size } from "../../evidence";
import { useTimeAndPlace } from "../../hooks";
import { hasLiveMapKey, LiveMap } from "../../services";
import { changeSettings, useSensors, useSettings } from "../../stores";

const SIDE = { open: 132, collapsed: 44 };
const BORDER = 2;
const RETRY_MS = 30_000;

const MapTile = (): ReactElement => {
  const { t } = useTranslation();
  const { location, locationStatus } = useTimeAndPlace();
  const online = useSensors((live) => live.online);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  useEffect(() => {
    if (!failed) return;
    const timer = setTimeout(() => setFailed(false), RETRY_MS);
    return () => clearTimeout(timer);
  }, [failed]);

  const showing = location && locationStatus === "fresh" && online && hasLiveMapKey() && !failed;
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-end overflow-hidden border-2 border-phosphor bg-ground">
      {showing ? (
        <LiveMap point={location} side={SIDE.open - 2 * BORDER} onUnavailable={fail} />
      ) : (
        <Readout size="small" tone="caution" className="px-1 pb-6 text-center">
          {t(locationStatus === "off" ? "stamp.locationOff" : "camera.mapUnavailable")}
        </Readout>
      )}
    </View>
  );
};

export const minimapSize = (collapsed: boolean): Size => {
  const side = collapsed ? SIDE.collapsed : SIDE.open;
  return { width: side, height: side };
};

type Props = { room: Size; rect: Rect };

export const Minimap = ({ room, rect: { x, y, width: side } }: Props): ReactElement => {
  const { t } = useTranslation();
  const collapsed = useSettings((settings) => settings.minimapCollapsed);

  const drag = useSharedValue({ x: 0, y: 0 });
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.value.x }, { translateY: drag.value.y }],
  }));
  const pan = usePanGesture({
    testID: "minimap-drag",
    runOnJS: true,
    onUpdate: ({ translationX, translationY }) => drag.set({ x: translationX, y: translationY }),
    onDeactivate: ({ translationX, translationY }) => {
      const row = y + side / 2 + translationY < room.height / 2 ? "T" : "B";
      const column = x + side / 2 + translationX < room.width / 2 ? "L" : "R";
      changeSettings({ minimapCorner: `${row}${column}` });
      drag.set({ x: 0, y: 0 });
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID="minimap"
        style={[{ position: "absolute", left: x, top: y, width: side, height: side }, dragged]}
      >
        {collapsed ? null : <MapTile />}
        <View className="absolute right-0 top-0">
          <IconButton
            icon={collapsed ? "map" : "collapse"}
            testID="minimap-toggle"
            label={t(collapsed ? "camera.expandMap" : "camera.collapseMap")}
            onPress={() => changeSettings({ minimapCollapsed: !collapsed })}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
};
