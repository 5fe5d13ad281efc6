import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Readout, Thumbnail } from "../../components";
import { formatClipLength, formatTime } from "../../evidence";
import type { Capture } from "../../validation";

type Props = {
  capture: Capture;
  side: number;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  onPress(capture: Capture): void;
  onLongPress(capture: Capture): void;
};

const Tile = ({ capture, side, selected, onPress, onLongPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { kind, status } = capture;
  const durationSec = status === "ready" ? capture.durationSec : null;
  const state = status === "processing" || status === "failed" ? t(`gallery.${status}`) : undefined;
  const badge = state ?? (durationSec ? formatClipLength(durationSec) : t(`camera.${kind}`));
  return (
    <Pressable
      testID="capture-tile"
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={[t(`camera.${kind}`), formatTime({ tzOffsetMin: 0, ...capture }), state]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onPress(capture)}
      onLongPress={() => onLongPress(capture)}
      className="p-1 active:opacity-60"
      style={{ width: side, height: side }}
    >
      <View
        className={`flex-1 justify-between border-2 bg-ground ${selected ? "border-phosphor" : status === "failed" ? "border-alarm" : "border-divider"}`}
      >
        <Thumbnail capture={capture} />
        <View className="max-w-full flex-row items-center gap-1 self-start bg-ground px-1">
          <Icon name={kind} side={14} />
          <Readout
            size="small"
            tone={status === "failed" ? "alarm" : "normal"}
            numberOfLines={1}
            className="shrink uppercase"
          >
            {badge}
          </Readout>
        </View>
        {selected === undefined ? null : (
          <View
            className={`h-7 w-7 items-center justify-center self-end border-2 border-phosphor ${selected ? "bg-phosphor" : "bg-ground"}`}
          >
            {selected ? <Icon name="check" colour="ground" side={20} /> : null}
          </View>
        )}
      </View>
    </Pressable>
  );
};

export const CaptureTile = memo(Tile);
