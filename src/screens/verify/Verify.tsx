import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, MenuScreen, PanelButton, ProgressBar, Readout } from "../../components";
import { describeResult, summarise, worstFirst, worstTone } from "../../evidence";
import { useVerdictText, useVerification } from "../../hooks";
import { showResultToast } from "../../stores";
import type { ScreenProps } from "../routes";
import { VerdictCard } from "./VerdictCard";

export const Verify = ({ route }: ScreenProps<"Verify">): ReactElement => {
  const { t } = useTranslation();
  const verdictText = useVerdictText();
  const { rows, progress, cancel, pick } = useVerification(route.params?.fileName);

  const [first] = rows;
  const single =
    first && "finding" in first ? describeResult(first.finding, verdictText).headline : undefined;
  const result = rows.length > 1 ? summarise(rows, verdictText) : single;
  useEffect(() => {
    if (result) showResultToast(result, worstTone(rows));
  }, [rows, result]);

  const footer =
    progress === null ? (
      <ActionRow>
        <PanelButton look="main" label={t("verify.pick")} testID="verify-pick" onPress={pick} />
      </ActionRow>
    ) : (
      <ProgressBar label={t("verify.checking")} fraction={progress} onCancel={cancel} />
    );
  return (
    <MenuScreen title={t("verify.title")} footer={footer}>
      <Readout testID="verify-summary" tone={rows.length > 1 ? "normal" : "muted"}>
        {rows.length > 1 ? result : t("verify.intro")}
      </Readout>
      {worstFirst(rows).map((row, at) => (
        <VerdictCard key={`${at} ${row.name}`} row={row} />
      ))}
      {rows.length > 0 ? (
        <Readout size="small" tone="muted">
          {verdictText("proves")}
        </Readout>
      ) : null}
    </MenuScreen>
  );
};
