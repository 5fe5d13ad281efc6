import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { StampView } from "../../components";
import { fitInside } from "../../evidence";
import { useLayoutSize } from "../../hooks";
import { readClock } from "../../services";
import { useCamera } from "../../stores";
import type { OverlayText, StampTimeAndPlace } from "../../validation";

const FRAME_BEFORE_ANY_CAMERA = {
  tall: { width: 1200, height: 1600 },
  wide: { width: 1600, height: 1200 },
};

/** A good fix at the Greenwich observatory, with something for every overlay to show. */
const sampleFacts = (): StampTimeAndPlace => {
  const { wallMs, tzOffsetMin } = readClock();
  const createdAt = new Date(wallMs).toISOString();
  return {
    createdAt,
    tzOffsetMin,
    location: { lat: 51.47788, lon: -0.00147, altitudeM: 46, accuracyM: 5, fixAt: createdAt },
    locationStatus: "fresh",
    fixAgeMs: 0,
    clockDiffers: false,
    mocked: false,
    altitudeDatum: "sea-level",
    speedMps: 1.4,
    address: "Blackheath Avenue, London",
    addressCached: false,
  };
};

type Props = { texts: OverlayText[] };

/** The stamp on an empty frame of the camera's shape, as large as its parent allows. */
export const SamplePreview = ({ texts }: Props): ReactElement => {
  const [facts] = useState(sampleFacts);
  const [room, onLayout] = useLayoutSize();
  const { width, height } = useWindowDimensions();
  const frame =
    useCamera((camera) => camera.lastInfo?.frame) ??
    FRAME_BEFORE_ANY_CAMERA[width > height ? "wide" : "tall"];
  const size = room && fitInside(frame, room);
  return (
    <View testID="preview-room" className="flex-1" onLayout={onLayout}>
      <View className="absolute inset-0 items-center justify-center">
        {size ? (
          <View className="bg-divider" style={size}>
            <StampView testID="overlay-preview" timeAndPlace={facts} {...{ texts, frame, size }} />
          </View>
        ) : null}
      </View>
    </View>
  );
};
