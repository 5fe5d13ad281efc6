import type { ReactElement } from "react";
import { View } from "react-native";

import { numbersInOrder } from "../../services";
import { Readout, type Tone } from "../readout/Readout";

type Props = {
  label: string;
  value: string;
  tone?: Tone;
  /** For hashes and names, which are read a character at a time. */
  exact?: boolean;
  /** For texts and addresses, which keep the direction of their own language. */
  prose?: boolean;
};

export const FactRow = ({ label, value, tone, exact, prose }: Props): ReactElement => (
  <View className="flex-row flex-wrap items-baseline gap-x-2">
    <Readout tone="muted" className="uppercase">{`${label}:`}</Readout>
    <Readout selectable tone={tone} size={exact ? "hash" : "body"} className="max-w-full">
      {exact || prose ? value : numbersInOrder(value)}
    </Readout>
  </View>
);
