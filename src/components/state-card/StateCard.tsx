import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ActionRow } from "../action-row/ActionRow";
import { Readout, type Tone } from "../readout/Readout";

type Props = { title: string; help?: string; tone?: Tone; children?: ReactNode; testID?: string };

/** An empty or failed state, with the buttons that lead on from it. */
export const StateCard = ({ title, help, tone, children, testID }: Props): ReactElement => (
  <View className="grow items-center justify-center p-4">
    <View testID={testID} className="w-full max-w-sm gap-4 border-2 border-divider bg-ground p-4">
      <Readout role="heading" size="large" tone={tone} className="text-center">
        {title}
      </Readout>
      {help ? <Readout className="text-center">{help}</Readout> : null}
      {children ? <ActionRow>{children}</ActionRow> : null}
    </View>
  </View>
);
