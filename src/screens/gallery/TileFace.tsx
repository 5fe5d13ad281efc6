import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Readout, Thumbnail } from "../../components";
import { type Caution, formatClipLength, formatTimeOfDay, whenOf } from "../../evidence";
import { numbersInOrder } from "../../services";
import { type Capture, isReady, type StampStyle } from "../../validation";
import { CheckMark } from "./CheckMark";
import { tileWords } from "./tile-words";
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

type Props = { capture: Capture; stampStyle: StampStyle; selected: boolean | undefined };

const Face = ({ capture, stampStyle, selected }: Props): ReactElement => {
  const { t } = useTranslation();
  const { kind, status } = capture;
  const { lost, state, added, text, cautions } = tileWords(capture, t);
  const [caution, ...more] = cautions;
  const seconds = isReady(capture) && capture.durationSec;
  return (
    <>
      <View
        className={`aspect-square w-full justify-between overflow-hidden border-2 bg-ground ${selected ? "border-phosphor" : status === "failed" ? "border-alarm" : caution ? "border-caution" : "border-divider"}`}
      >
        <Thumbnail capture={capture} />
        <View>
          <TileLabel
            testID="tile-badge"
            icon={kind}
            tone={state && status === "failed" ? "alarm" : undefined}
            text={state || (seconds ? formatClipLength(seconds) : t(`camera.${kind}`))}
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
    </>
  );
};

const shown = ({ capture, selected }: Props): string =>
  JSON.stringify([{ ...capture, exported: undefined }, selected]);

/** Sharing disables every tile and then marks each as exported, and neither changes a face. */
export const TileFace = memo(
  Face,
  (before, now) => before.stampStyle === now.stampStyle && shown(before) === shown(now),
);
