import type { ReactElement } from "react";
import { View } from "react-native";

import { Readout, TEXT_TONES } from "../../components";
import type { SetView } from "../../evidence";
import type { StoredFile } from "../../services";

type Props = { view: SetView<StoredFile> };

export const SetSummary = ({
  view: { summary, tone, statements, gaps, cautions },
}: Props): ReactElement => (
  <View className="gap-2 pb-2">
    <Readout testID="verify-summary" size="large" tone={TEXT_TONES[tone]}>
      {summary}
    </Readout>
    {cautions.map((text) => (
      <Readout key={text} testID="set-caution" tone="caution">
        {text}
      </Readout>
    ))}
    {gaps ? (
      <Readout testID="verify-gaps" tone="caution">
        {gaps}
      </Readout>
    ) : null}
    {statements.map((text) => (
      <Readout key={text} size="small" testID="set-statement">
        {text}
      </Readout>
    ))}
  </View>
);
