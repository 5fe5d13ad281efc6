import type { ReactElement } from "react";
import { View } from "react-native";

import { Readout } from "../../components";
import { describeResult } from "../../evidence";
import { type Row, useVerdictText } from "../../hooks";
import { OnlineCheck } from "./OnlineCheck";

const LOOKS = {
  good: { border: "border-phosphor", band: "bg-phosphor" },
  bad: { border: "border-alarm", band: "bg-alarm" },
  caution: { border: "border-caution", band: "bg-caution" },
};

type Props = { row: Row };

export const VerdictCard = ({ row }: Props): ReactElement => {
  const t = useVerdictText();
  const name = <Readout size="hash">{row.name}</Readout>;
  if ("problem" in row) {
    return (
      <View className="gap-2 border-2 border-divider bg-ground p-3">
        {name}
        <Readout testID="verify-problem" tone="caution">
          {t(row.problem)}
        </Readout>
      </View>
    );
  }

  const { finding, file, manifest } = row;
  const { title, tone, cautions, reasons } = describeResult(finding, t);
  const { border, band } = LOOKS[tone];
  return (
    <View className={`border-2 bg-ground ${border}`}>
      <Readout
        testID="verdict"
        role="heading"
        size="title"
        tone="inverse"
        className={`px-3 text-center ${band}`}
      >
        {title}
      </Readout>
      <View className="gap-3 p-3">
        {name}
        <View testID="verdict-reason" className="gap-1">
          {cautions.map((text) => (
            <Readout key={text} testID="verdict-caution" tone="caution">{`${text} `}</Readout>
          ))}
          {reasons.map(({ text, hash }) => (
            <View key={text}>
              <Readout selectable>{`${text} `}</Readout>
              {hash ? (
                <Readout selectable size="hash">
                  {hash}
                </Readout>
              ) : null}
            </View>
          ))}
        </View>
        {file ? <OnlineCheck file={file} manifest={manifest} localTone={tone} /> : null}
      </View>
    </View>
  );
};
