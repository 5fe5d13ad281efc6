import { memo, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { checkStoredCapture, LISTING_DELAY_MS } from "../../actions";
import { Readout, Thumbnail } from "../../components";
import {
  type Caution,
  cautionsOf,
  formatClipLength,
  formatTime,
  formatTimeOfDay,
  whenOf,
} from "../../evidence";
import { numbersInOrder, verdictText } from "../../services";
import { type Capture, isReady, type StampStyle } from "../../validation";
import { CheckMark } from "./CheckMark";
import { TileLabel } from "./TileLabel";

const CAUTION_WORDS = {
  noFacts: "gallery.noManifest",
  unsigned: "detail.unsigned",
  simulated: "stamp.simulated",
  stale: "stamp.stale",
  clockDiffers: "stamp.stale",
  coarse: "camera.coarse",
  none: "stamp.noFix",
  off: "stamp.locationOff",
  clockAhead: "detail.clock",
  clockBehind: "detail.clock",
  clockSetBack: "detail.clock",
} as const satisfies Record<Caution["key"], string>;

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
  const { fileName, kind, status } = capture;
  useEffect(() => {
    const timer = setTimeout(() => checkStoredCapture(fileName), LISTING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fileName]);

  const ready = isReady(capture) ? capture : undefined;
  const lost =
    status === "failed" && capture.failure === "manifest-lost" && t("gallery.noManifest");
  const state = !lost && (status === "processing" || status === "failed") && t(`gallery.${status}`);
  const added = ready?.added && t("gallery.added");
  const text = ready?.texts?.[0]?.replaceAll("\n", " / ");
  const cautions = ready ? cautionsOf(ready, Boolean(ready.keyFingerprint)) : [];
  const [caution, ...more] = cautions;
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
      <View
        className={`aspect-square w-full justify-between overflow-hidden border-2 bg-ground ${selected ? "border-phosphor" : status === "failed" ? "border-alarm" : caution ? "border-caution" : "border-divider"}`}
      >
        <Thumbnail capture={capture} />
        <View>
          <TileLabel
            testID="tile-badge"
            icon={kind}
            tone={state && status === "failed" ? "alarm" : undefined}
            text={
              state ||
              (ready?.durationSec ? formatClipLength(ready.durationSec) : t(`camera.${kind}`))
            }
          />
          {added ? <TileLabel testID="tile-added" text={added} /> : null}
        </View>
        <View className="items-end">
          {selected === undefined ? null : <CheckMark checked={selected} />}
          {lost ? <TileLabel testID="tile-caution" tone="alarm" text={lost} /> : null}
          {caution ? (
            <TileLabel
              testID="tile-caution"
              icon="warning"
              tone="caution"
              text={numbersInOrder(
                t(CAUTION_WORDS[caution.key]) + (more.length > 0 ? ` +${more.length}` : ""),
              )}
            />
          ) : null}
        </View>
      </View>
      <Readout testID="tile-time" size="small" numberOfLines={1} className="max-w-full self-start">
        {numbersInOrder(formatTimeOfDay(whenOf(capture), stampStyle))}
      </Readout>
      {text ? (
        <Readout
          testID="tile-text"
          size="small"
          tone="muted"
          numberOfLines={1}
          className="max-w-full self-start"
        >
          {text}
        </Readout>
      ) : null}
    </Pressable>
  );
};

export const CaptureTile = memo(Tile);
