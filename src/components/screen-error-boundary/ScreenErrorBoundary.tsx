import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { logError } from "../../utils";
import { PanelButton } from "../panel-button/PanelButton";
import { StateCard } from "../state-card/StateCard";

type Props = { onBack?(): void; children: ReactNode };

/** Shows a card with a way on in place of a screen that has thrown. */
export const ScreenErrorBoundary = ({ onBack, children }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      onError={logError("showing a screen")}
      fallbackRender={({ resetErrorBoundary }) => (
        <StateCard testID="screen-error" tone="alarm" title={t("common.failed")}>
          {onBack ? <PanelButton label={t("common.back")} testID="back" onPress={onBack} /> : null}
          <PanelButton
            look="main"
            label={t("common.retry")}
            testID="screen-retry"
            onPress={() => resetErrorBoundary()}
          />
        </StateCard>
      )}
    >
      {children}
    </ErrorBoundary>
  );
};
