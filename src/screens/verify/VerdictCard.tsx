import type { ReactElement } from "react";
import { View } from "react-native";

import { Readout } from "../../components";
import { explain } from "../../evidence";
import { type Row, useSay } from "../../hooks";
import { OnlineCheck } from "./OnlineCheck";

const LOOKS = {
  match: { border: "border-phosphor", band: "bg-phosphor" },
  mismatch: { border: "border-alarm", band: "bg-alarm" },
  unreadable: { border: "border-caution", band: "bg-caution" },
};

type Props = { row: Row };

export const VerdictCard = ({ row }: Props): ReactElement => {
  const say = useSay();
  const name = <Readout size="hash">{row.name}</Readout>;
  if ("problem" in row) {
    return (
      <View className="gap-2 border-2 border-divider bg-ground p-3">
        {name}
        <Readout testID="verify-problem" tone="caution">
          {say(row.problem)}
        </Readout>
      </View>
    );
  }

  const { finding, file, manifest } = row;
  const { border, band } = LOOKS[finding.verdict];
  return (
    <View className={`border-2 bg-ground ${border}`}>
      <Readout
        testID="verdict"
        role="heading"
        size="title"
        tone="inverse"
        className={`px-3 text-center ${band}`}
      >
        {say(finding.verdict)}
      </Readout>
      <View className="gap-3 p-3">
        {name}
        <View testID="verdict-reason" className="gap-1">
          {explain(finding, say).map(({ text, hash }) => (
            <View key={text}>
              <Readout selectable>{`${text} `}</Readout>
              {hash ? (
                <Readout selectable size="hash">
                  {hash}
                </Readout>
              ) : null}
            </View>
          ))}
          {finding.verdict === "match" ? (
            <Readout size="small" tone="muted" className="pt-2">
              {say("proves")}
            </Readout>
          ) : null}
        </View>
        {file ? <OnlineCheck file={file} manifest={manifest} /> : null}
      </View>
    </View>
  );
};
