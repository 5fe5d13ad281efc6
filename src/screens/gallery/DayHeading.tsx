import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Readout } from "../../components";
import { CheckMark } from "./CheckMark";

type Props = { day: string; height: number; selected: boolean; disabled: boolean; onPress(): void };

export const DayHeading = ({ day, height, selected, disabled, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Pressable
      testID="day-heading"
      role="checkbox"
      aria-checked={selected}
      aria-label={t("gallery.selectDay", { day })}
      disabled={disabled}
      onPress={onPress}
      className="flex-row items-center gap-3 px-1 active:opacity-60"
      style={{ height }}
    >
      <Readout size="large" numberOfLines={1}>
        {day}
      </Readout>
      <View className="h-0.5 flex-1 bg-divider" />
      <View className={disabled ? "opacity-40" : ""}>
        <CheckMark checked={selected} />
      </View>
    </Pressable>
  );
};
