import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import type { Notice } from "../../stores";
import { PanelButton } from "../panel-button/PanelButton";
import { Readout, TEXT_TONES } from "../readout/Readout";

const BORDERS = { good: "border-phosphor", caution: "border-caution", bad: "border-alarm" };

type Props = Pick<ViewProps, "style" | "onLayout"> & { notice: Notice };

/** Lies over its parent, where `style` puts it. Presses go through it, unless it has a button. */
export const FloatingNotice = ({
  notice: { text, tone, action },
  ...place
}: Props): ReactElement => (
  <View className={`absolute items-center ${action ? "" : "pointer-events-none"}`} {...place}>
    <View
      role="alert"
      className={`w-full max-w-sm gap-2 border-2 bg-ground px-4 py-2 ${BORDERS[tone]}`}
    >
      <Readout testID="toast" tone={TEXT_TONES[tone]} className="text-center">
        {text}
      </Readout>
      {action ? <PanelButton label={action.label} onPress={action.run} /> : null}
    </View>
  </View>
);
