import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Readout } from "../../components";
import {
  type CheckRow,
  describeRow,
  type PickedFile,
  type ReasonLine,
  type VerdictRow,
} from "../../evidence";
import { useOpenedUri } from "../../hooks";
import { type StoredFile, verdictText } from "../../services";
import type { CaptureKind } from "../../validation";
import { OnlineCheck } from "./OnlineCheck";
import { ScaledPhoto } from "./ScaledPhoto";

const LOOKS = {
  good: { border: "border-divider", band: "bg-phosphor" },
  caution: { border: "border-caution", band: "bg-caution" },
  bad: { border: "border-alarm", band: "bg-alarm" },
};
const PICTURE = { width: 72, height: 72 };

type PictureProps = { file?: PickedFile<StoredFile>; kind: CaptureKind };

const Picture = ({ file, kind }: PictureProps): ReactElement => {
  const uri = useOpenedUri(kind === "photo" ? file?.open : undefined);
  return (
    <View className="items-center justify-center bg-black" style={PICTURE}>
      {uri ? <ScaledPhoto uri={uri} size={PICTURE} /> : <Icon name={kind} colour="muted" />}
    </View>
  );
};

type Props = { row: CheckRow<StoredFile>; alone: boolean };

const Card = ({ row, alone }: Props): ReactElement => {
  // `verdictText` follows the language, and this draws the card again when that changes.
  useTranslation();
  const view = describeRow(row, verdictText);
  const [opened, setOpened] = useState(false);
  const name = (
    <Readout size="hash" tone="muted">
      {view.name}
    </Readout>
  );
  if ("problem" in view) {
    return (
      <View className="gap-1 border-2 border-caution bg-ground p-2">
        {name}
        <Readout testID="verify-problem" tone="caution">
          {view.problem}
        </Readout>
      </View>
    );
  }

  const { result, tone, kind, number, time, place, texts } = view;
  const { file, manifest } = row as VerdictRow<StoredFile>;
  const whole = alone || opened;
  const reasons: ReasonLine[] =
    whole || !time
      ? result.reasons
      : [time, place].flatMap((text) => (text ? { text: `\u200e${text}` } : []));
  const size = alone ? "body" : "small";
  return (
    <View className={`gap-2 border-2 bg-ground p-2 ${LOOKS[tone].border}`}>
      <Pressable
        role="button"
        aria-expanded={whole}
        disabled={alone}
        onPress={() => setOpened(!opened)}
        className="flex-row gap-2 active:opacity-60"
      >
        {kind ? <Picture file={file} kind={kind} /> : null}
        <View className="flex-1 gap-1">
          <View className="flex-row items-center justify-between gap-2">
            <Readout
              testID="verdict"
              size={alone ? "title" : "body"}
              tone="inverse"
              className={`shrink px-2 ${alone ? "grow text-center" : ""} ${LOOKS[tone].band}`}
            >
              {result.title}
            </Readout>
            {number === undefined ? null : <Readout>{`#${number}`}</Readout>}
          </View>
          {name}
          {texts.map((text, at) => (
            <Readout key={at} size="small" numberOfLines={whole ? undefined : 1}>
              {text}
            </Readout>
          ))}
        </View>
      </Pressable>
      <View testID="verdict-reason">
        {result.cautions.map((text) => (
          <Readout
            key={text}
            testID="verdict-caution"
            size={size}
            tone="caution"
          >{`${text} `}</Readout>
        ))}
        {reasons.map(({ text, hash }, at) => (
          <View key={at}>
            <Readout selectable size={size}>{`${text} `}</Readout>
            {hash ? (
              <Readout selectable size="hash">
                {hash}
              </Readout>
            ) : null}
          </View>
        ))}
      </View>
      {whole && file && manifest ? (
        <OnlineCheck file={file} manifest={manifest.picked} localTone={tone} />
      ) : null}
    </View>
  );
};

/** One row of a set. A Match among others is short until it is pressed. */
export const VerdictRowCard = memo(Card);
