import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { View } from "react-native";

import { palette } from "../../utils";
import { Readout } from "../readout/Readout";

const TRACK = { height: 44 };

type Props = {
  label: string;
  /** The value as it is shown and read out. */
  shown: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange(value: number): void;
  testID: string;
};

/** It is disabled when its range holds only one value. */
export const RangeSlider = ({
  label,
  shown,
  value,
  range,
  onChange,
  testID,
}: Props): ReactElement => {
  const { min, max, step } = range;
  const disabled = max <= min;
  return (
    <View className={`flex-row items-center gap-2 ${disabled ? "opacity-40" : ""}`}>
      <View className="flex-1">
        <Slider
          testID={testID}
          accessibilityLabel={label}
          aria-valuetext={shown}
          style={TRACK}
          disabled={disabled}
          value={value}
          minimumValue={min}
          maximumValue={disabled ? min + step : max}
          step={step}
          tapToSeek
          minimumTrackTintColor={palette.phosphor}
          maximumTrackTintColor={palette.muted}
          thumbTintColor={palette.phosphor}
          // Android reports 32-bit floats, which fall just outside the range at its ends.
          onValueChange={(chosen) => onChange(Number(chosen.toFixed(2)))}
        />
      </View>
      <Readout testID={`${testID}-value`} className="min-w-10 text-right">
        {shown}
      </Readout>
    </View>
  );
};
