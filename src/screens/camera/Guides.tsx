import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Readout } from "../../components";
import { formatDuration, NO_READING } from "../../evidence";
import { isLevel } from "../../services";
import { useCamera } from "../../stores";

// These are drawn over the preview only. None of them is saved.

export const Grid = (): ReactElement => (
  <View testID="grid" className="pointer-events-none absolute inset-0">
    <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/60" />
    <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/60" />
  </View>
);

export const Level = (): ReactElement => {
  const rollDeg = useCamera((camera) => camera.rollDeg);
  const level = rollDeg !== null && isLevel(rollDeg);
  return (
    <View
      testID="level"
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      {rollDeg === null ? null : (
        <View
          testID="level-line"
          className={`absolute h-1 w-1/2 ${level ? "bg-phosphor" : "bg-white"}`}
          style={{ transform: [{ rotate: `${rollDeg}deg` }] }}
        />
      )}
      <Readout
        tone={level ? "inverse" : "caution"}
        className={`px-2 ${level ? "bg-phosphor" : "bg-ground"}`}
      >
        {rollDeg === null ? NO_READING : `${rollDeg.toFixed(1)}°`}
      </Readout>
    </View>
  );
};

type ClockProps = { startedAtMs: number };

export const RecordingClock = ({ startedAtMs }: ClockProps): ReactElement => {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.floor((performance.now() - startedAtMs) / 1000)),
      250,
    );
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return (
    <View
      role="timer"
      aria-label={t("camera.recording")}
      testID="recording"
      className="flex-row items-center gap-2 bg-ground px-3 py-1"
    >
      <View className="h-3 w-3 rounded-full bg-alarm" />
      <Readout size="large">{formatDuration(seconds)}</Readout>
    </View>
  );
};
