import type { ReactElement } from "react";
import { View } from "react-native";

import { Readout } from "../readout/Readout";
import { SliderTrack, type SliderTrackProps } from "./SliderTrack";

/** It is disabled when its range holds only one value. */
export const RangeSlider = (props: Omit<SliderTrackProps, "disabled">): ReactElement => {
  const { min, max, step } = props.range;
  const disabled = max <= min;
  return (
    <View className={`flex-row items-center gap-2 ${disabled ? "opacity-40" : ""}`}>
      <View className="flex-1">
        <SliderTrack
          {...props}
          disabled={disabled}
          range={{ min, max: disabled ? min + step : max, step }}
        />
      </View>
      <Readout testID={`${props.testID}-value`} className="min-w-10 text-right">
        {props.shown}
      </Readout>
    </View>
  );
};
