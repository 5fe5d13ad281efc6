import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { palette } from "../../utils";
import { PanelButton } from "../panel-button/PanelButton";
import { Readout } from "../readout/Readout";

type Props = { label: string; fraction: number; onCancel(): void };

export const ProgressBar = ({ label, fraction, onCancel }: Props): ReactElement => {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <View className="flex-row items-center gap-4">
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        testID="progress"
        className="flex-1 gap-1"
      >
        <View className="flex-row items-center gap-2">
          <ActivityIndicator color={palette.phosphor} />
          <Readout className="shrink uppercase">
            {percent > 0 ? `${label} ${percent}%` : label}
          </Readout>
        </View>
        <View className="h-3 border-2 border-phosphor">
          <View className="h-full bg-phosphor" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <View>
        <PanelButton label={t("common.cancel")} testID="cancel-task" onPress={onCancel} />
      </View>
    </View>
  );
};
