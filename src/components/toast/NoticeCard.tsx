import type { ReactElement } from "react";
import { View } from "react-native";

import type { Notice } from "../../stores";
import { PanelButton } from "../panel-button/PanelButton";
import { Readout, TEXT_TONES } from "../readout/Readout";

const BORDERS = { good: "border-phosphor", caution: "border-caution", bad: "border-alarm" };

type Props = { notice: Notice };

export const NoticeCard = ({ notice: { text, tone, action } }: Props): ReactElement => (
  <View
    role="alert"
    className={`w-full max-w-sm gap-2 border-2 bg-ground px-4 py-2 ${BORDERS[tone]}`}
  >
    <Readout testID="toast" tone={TEXT_TONES[tone]} className="text-center">
      {text}
    </Readout>
    {action ? <PanelButton label={action.label} onPress={action.run} /> : null}
  </View>
);
