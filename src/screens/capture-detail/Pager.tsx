import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Readout } from "../../components";
import { groupByDay } from "../../evidence";
import { useCaptures } from "../../hooks";

type Props = { fileName: string; disabled: boolean; onShow(fileName: string): void };

/** Steps through the captures in the gallery's order. */
export const Pager = ({ fileName, disabled, onShow }: Props): ReactElement | null => {
  const { t, i18n } = useTranslation();
  const captures = useCaptures();
  const names = useMemo(
    () => groupByDay(captures).flatMap((day) => day.captures.map((each) => each.fileName)),
    [captures],
  );
  if (names.length < 2) return null;
  const at = names.indexOf(fileName);
  const [previous, next] = [names[at - 1], names[at + 1]];
  const mirrored = i18n.dir() === "rtl";
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={mirrored ? "forward" : "back"}
        label={t("detail.previous")}
        value={t("detail.previous")}
        testID="previous-capture"
        disabled={disabled || !previous}
        onPress={() => previous && onShow(previous)}
      />
      <Readout testID="capture-position" tone="muted">{`${at + 1}/${names.length}`}</Readout>
      <IconButton
        icon={mirrored ? "back" : "forward"}
        label={t("detail.next")}
        value={t("detail.next")}
        testID="next-capture"
        disabled={disabled || !next}
        onPress={() => next && onShow(next)}
      />
    </View>
  );
};
