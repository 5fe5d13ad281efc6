import { memo, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { checkStoredCapture, LISTING_DELAY_MS } from "../../actions";
import { formatTime, whenOf } from "../../evidence";
import { verdictText } from "../../services";
import type { Capture, StampStyle } from "../../validation";
import { tileWords } from "./tile-words";
import { TileFace } from "./TileFace";

type Props = {
  capture: Capture;
  side: number;
  height: number;
  stampStyle: StampStyle;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  disabled: boolean;
  onPress(capture: Capture): void;
  onLongPress(capture: Capture): void;
};

const Tile = ({
  capture,
  side,
  height,
  stampStyle,
  selected,
  disabled,
  onPress,
  onLongPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { fileName, kind } = capture;
  useEffect(() => {
    const timer = setTimeout(() => checkStoredCapture(fileName), LISTING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fileName]);

  const { lost, state, added, text, cautions } = tileWords(capture, t);
  const label = [
    t(`camera.${kind}`),
    formatTime(whenOf(capture)),
    text,
    lost || state,
    added,
    ...cautions.map((each) => verdictText(each.key, each)),
  ];
  return (
    <Pressable
      testID="capture-tile"
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={() => onPress(capture)}
      onLongPress={() => onLongPress(capture)}
      className="overflow-hidden px-1 active:opacity-60"
      style={{ width: side, height }}
    >
      <TileFace {...{ capture, stampStyle, selected }} />
    </Pressable>
  );
};

export const CaptureTile = memo(Tile);
