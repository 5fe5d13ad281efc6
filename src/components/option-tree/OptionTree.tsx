import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Readout } from "../readout/Readout";

export type Option = {
  label: string;
  /** Absent for a row that leads to another screen. */
  value?: string;
  note?: string;
  /** Drawn one step in, as part of the row above. */
  nested?: boolean;
  testID: string;
  /** Absent for a row that only shows its value. */
  onPress?(): void;
};

type Props = { title?: string; options: Option[] };

/** Options as a directory listing. The branches are boxes, since VT323 has no line characters. */
export const OptionTree = ({ title, options }: Props): ReactElement => (
  <View>
    {title ? (
      <Readout role="heading" size="large" className="uppercase">{`${title}/`}</Readout>
    ) : null}
    {options.map(({ label, value, note, nested, testID, onPress }, at) => (
      <Pressable
        key={testID}
        role={onPress ? "button" : undefined}
        disabled={!onPress}
        testID={testID}
        onPress={onPress}
        className="flex-row active:bg-divider"
      >
        <View className={`ms-2 w-0.5 bg-muted ${at === options.length - 1 ? "h-[23px]" : ""}`} />
        <View className={`me-2 mt-[21px] h-0.5 bg-muted ${nested ? "w-9" : "w-4"}`} />
        <View className="min-h-11 flex-1 py-2.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Readout className="max-w-full uppercase">{value ? `${label}:` : `${label}/`}</Readout>
            {value ? <Readout className="uppercase">{`[${value}]`}</Readout> : null}
          </View>
          {note ? (
            <Readout size="small" tone="muted">
              {note}
            </Readout>
          ) : null}
        </View>
      </Pressable>
    ))}
  </View>
);
