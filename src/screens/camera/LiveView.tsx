import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, type Ref, useRef, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePinchGesture } from "react-native-gesture-handler";

import { StampPreview } from "../../components";
import { fitInside, type Rect } from "../../evidence";
import { useFlashInUse, useLayoutSize } from "../../hooks";
import {
  type CameraHandle,
  type CameraTrouble,
  PracticeViewfinder,
  uprightSize,
  Viewfinder,
} from "../../services";
import { setCameraInfo, setZoom, useCamera, useSensors, useSettings } from "../../stores";
import { FloatingPanels } from "./FloatingPanels";
import { Grid, Level } from "./Guides";

type Props = {
  camera: Ref<CameraHandle>;
  lampOn: boolean;
  onTrouble(trouble: CameraTrouble): void;
  onStampPress(): void;
};

/** The picture, letterboxed to the shape that will be saved, with the stamp and guides over it. */
export const LiveView = ({ camera, lampOn, onTrouble, onStampPress }: Props): ReactElement => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { gridOn, levelOn, videoRes } = useSettings();
  const lens = useCamera((state) => state.lens);
  const mode = useCamera((state) => state.mode);
  const zoom = useCamera((state) => state.zoom);
  const turns = useCamera((state) => state.screenTurns);
  const savedFrame = useCamera((state) => state.info?.frame);
  const lastFrame = useCamera((state) => state.lastInfo?.frame);
  const recording = useCamera((state) => state.recording !== null);
  const Finder = useSensors((live) => live.practice) ? PracticeViewfinder : Viewfinder;
  const flash = useFlashInUse();

  const [room, onLayout] = useLayoutSize();
  const [stampRects, setStampRects] = useState<Rect[]>([]);
  const size = room && fitInside(lastFrame ?? uprightSize(3, 4, turns), room);

  const zoomAtStart = useRef(zoom);
  const pinch = usePinchGesture({
    testID: "zoom-pinch",
    runOnJS: true,
    onActivate: () => {
      zoomAtStart.current = useCamera.getState().zoom;
    },
    onUpdate: ({ scale }) => setZoom(zoomAtStart.current * scale),
  });

  return (
    <GestureDetector gesture={pinch}>
      <View testID="viewfinder" collapsable={false} className="flex-1" onLayout={onLayout}>
        <View className="absolute inset-0 items-center justify-center">
          {size ? (
            <View className="overflow-hidden bg-black" style={size}>
              <Finder
                ref={camera}
                {...{ size, lens, mode, videoRes, turns, zoom, flash, lampOn, onTrouble }}
                onInfo={setCameraInfo}
              />
              {gridOn ? <Grid /> : null}
              {savedFrame ? (
                <StampPreview
                  testID="stamp-preview"
                  frame={savedFrame}
                  size={size}
                  onPress={recording ? undefined : onStampPress}
                  onRects={setStampRects}
                />
              ) : null}
              {levelOn ? <Level /> : null}
            </View>
          ) : null}
        </View>
        {size ? (
          <FloatingPanels
            room={room}
            stamp={stampRects.map((rect) => ({
              ...rect,
              x: rect.x + (room.width - size.width) / 2,
              y: rect.y + (room.height - size.height) / 2,
            }))}
          />
        ) : null}
      </View>
    </GestureDetector>
  );
};
