import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";

import { palette } from "../../utils";

const TRACK = { height: 44 };

export type SliderTrackProps = {
  label: string;
  /** The value as it is shown and read out. */
  shown: string;
  value: number;
  range: { min: number; max: number; step: number };
  disabled: boolean;
  onChange(value: number): void;
  testID: string;
};

export const SliderTrack = ({
  label,
  shown,
  value,
  range,
  disabled,
  onChange,
  testID,
}: SliderTrackProps): ReactElement => (
  <Slider
    testID={testID}
    accessibilityLabel={label}
    aria-valuetext={shown}
    style={TRACK}
    disabled={disabled}
    value={value}
    minimumValue={range.min}
    maximumValue={range.max}
    step={range.step}
    tapToSeek
    minimumTrackTintColor={palette.phosphor}
    maximumTrackTintColor={palette.muted}
    thumbTintColor={palette.phosphor}
    // Android reports 32-bit floats, which fall just outside the range at its ends.
    onValueChange={(chosen) => onChange(Number(chosen.toFixed(2)))}
  />
);
