import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Readout, type Tone } from "../readout/Readout";

type Props = { label: string; value: string; tone?: Tone; exact?: boolean };

/** `exact` is for hashes and names, which are read a character at a time. */
export const FactRow = ({ label, value, tone, exact = false }: Props): ReactElement => {
  // Right to left, a phone would swap latitude and longitude and move their signs.
  const needsMark = useTranslation().i18n.dir() === "rtl" && !exact && /^[\d±-]/.test(value);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Readout tone="muted" className="uppercase">{`${label}:`}</Readout>
      <Readout selectable tone={tone} size={exact ? "hash" : "body"} className="max-w-full">
        {needsMark ? `\u200e${value}` : value}
      </Readout>
    </View>
  );
};
