import { type ReactElement, useRef, useState } from "react";
import { Pressable, View } from "react-native";

import { numbersInOrder } from "../../services";
import { Readout } from "../readout/Readout";

export type Option = {
  label: string;
  /** Absent for a row that leads to another screen or to a list. */
  value?: string;
  note?: string;
  /** Drawn one step in, as part of the row above. */
  nested?: boolean;
  /** Given for a row that opens a list below itself. */
  expanded?: boolean;
  /** Given for one choice in such a list. */
  checked?: boolean;
  testID: string;
  /** Absent for a row that only shows its value. */
  onPress?(): void;
};

type Props = { option: Option; last: boolean };

/** The branches are boxes, since VT323 has no line characters. */
export const OptionRow = ({ option, last }: Props): ReactElement => {
  const { label, value, note, nested, expanded, checked, testID, onPress } = option;
  const isChoice = checked !== undefined;
  // A pressed row never shrinks, or a shorter value would bring the next row under the finger.
  const height = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Pressable
      role={isChoice ? "radio" : onPress ? "button" : undefined}
      aria-checked={checked}
      aria-expanded={expanded}
      aria-label={isChoice ? label : undefined}
      disabled={!onPress}
      testID={testID}
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      onPress={() => {
        setMinHeight(height.current);
        onPress?.();
      }}
      className="flex-row active:bg-divider"
    >
      <View className={`ms-2 w-0.5 bg-muted ${last ? "h-[23px]" : ""}`} />
      <View className={`me-2 mt-[21px] h-0.5 bg-muted ${nested ? "w-9" : "w-4"}`} />
      <View style={{ minHeight }} />
      <View className="min-h-11 flex-1 py-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Readout className="max-w-full uppercase">
            {isChoice ? label : value ? `${label}:` : `${label}/`}
          </Readout>
          {value ? <Readout className="uppercase">{`[${numbersInOrder(value)}]`}</Readout> : null}
          {isChoice ? <Readout>{checked ? "[X]" : "[\u00a0]"}</Readout> : null}
        </View>
        {note ? (
          <Readout size="small" tone="muted">
            {note}
          </Readout>
        ) : null}
      </View>
    </Pressable>
  );
};
