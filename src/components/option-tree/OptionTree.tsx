import type { ReactElement } from "react";
import { View } from "react-native";

import { Readout } from "../readout/Readout";
import { type Option, OptionRow } from "./OptionRow";

export type { Option };

type Props = { title?: string; options: Option[] };

/** Options as a directory listing. */
export const OptionTree = ({ title, options }: Props): ReactElement => (
  <View>
    {title ? (
      <Readout role="heading" size="large" className="uppercase">{`${title}/`}</Readout>
    ) : null}
    {options.map((option, at) => (
      <OptionRow key={option.testID} option={option} last={at === options.length - 1} />
    ))}
  </View>
);
