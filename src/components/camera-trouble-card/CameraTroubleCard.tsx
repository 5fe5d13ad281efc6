import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type CameraTrouble, openSystemSettings } from "../../services";
import { PanelButton } from "../panel-button/PanelButton";
import { StateCard } from "../state-card/StateCard";

type Props = { trouble: CameraTrouble; onRetry(): void; onPractice(): void };

export const CameraTroubleCard = ({ trouble, onRetry, onPractice }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <StateCard
      testID="camera-trouble"
      tone={trouble === "absent" ? "caution" : "alarm"}
      title={t(`camera.${trouble}`)}
      help={t(`camera.${trouble}Help`)}
    >
      {trouble === "denied" && openSystemSettings ? (
        <PanelButton look="main" label={t("common.openSettings")} onPress={openSystemSettings} />
      ) : null}
      <PanelButton label={t("common.retry")} testID="camera-retry" onPress={onRetry} />
      <PanelButton
        look={trouble === "absent" ? "main" : "plain"}
        label={t("camera.practice")}
        testID="start-practice"
        onPress={onPractice}
      />
    </StateCard>
  );
};
