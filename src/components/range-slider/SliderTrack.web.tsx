import type { ReactElement } from "react";

import { palette } from "../../utils";
import type { SliderTrackProps } from "./SliderTrack";

const TRACK = {
  height: 44,
  width: "100%",
  margin: 0,
  accentColor: palette.phosphor,
  colorScheme: "dark",
};

// The library's web slider ignores the writing direction and the keyboard, and takes a scroll for
// a drag. The browser's own does all three properly.
export const SliderTrack = ({
  label,
  shown,
  value,
  range,
  disabled,
  onChange,
  testID,
}: SliderTrackProps): ReactElement => (
  <input
    type="range"
    data-testid={testID}
    aria-label={label}
    aria-valuetext={shown}
    style={TRACK}
    disabled={disabled}
    {...range}
    value={value}
    onChange={({ target }) => onChange(target.valueAsNumber)}
  />
);
