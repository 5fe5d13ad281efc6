import { type ReactElement, useRef } from "react";

import { palette } from "../../utils";
import type { SliderTrackProps } from "./SliderTrack";

const TRACK = {
  height: 44,
  width: "100%",
  margin: 0,
  accentColor: palette.phosphor,
  colorScheme: "dark",
};

const DRAG_AFTER_PX = 10;

// The library's web slider ignores the writing direction and the keyboard, so this is the browser's.
export const SliderTrack = ({
  label,
  shown,
  value,
  range,
  disabled,
  onChange,
  testID,
}: SliderTrackProps): ReactElement => {
  // The browser moves the value as a finger lands. That is held back until the touch proves to be
  // a tap or a drag, and dropped if it is a scroll, which sends no further pointer events.
  const touch = useRef<{ x: number; y: number; held?: number }>(null);
  const drop = (): void => {
    touch.current = null;
  };
  const accept = (): void => {
    if (touch.current?.held !== undefined) onChange(touch.current.held);
    drop();
  };
  return (
    <input
      type="range"
      data-testid={testID}
      aria-label={label}
      aria-valuetext={shown}
      style={TRACK}
      disabled={disabled}
      {...range}
      value={value}
      onChange={({ target }) => {
        if (touch.current) touch.current.held = target.valueAsNumber;
        else onChange(target.valueAsNumber);
      }}
      onPointerDown={({ pointerType, clientX, clientY }) => {
        touch.current = pointerType === "touch" ? { x: clientX, y: clientY } : null;
      }}
      onPointerMove={({ clientX, clientY }) => {
        if (!touch.current) return;
        const { x, y } = touch.current;
        if (Math.abs(clientX - x) > Math.max(DRAG_AFTER_PX, Math.abs(clientY - y))) accept();
      }}
      onPointerUp={accept}
      onTouchEnd={drop}
      onTouchCancel={drop}
    />
  );
};
