import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, PanelButton, ProgressBar, Readout } from "../../components";
import { useTask } from "../../hooks";
import { checkOnline, type StoredFile, verifierUrl } from "../../services";
import { askToConfirm, showToast, showWarning } from "../../stores";
import { logError } from "../../utils";

type Props = { file: StoredFile; manifest: StoredFile };

/** The server's answer is shown beside the local verdict and never replaces it. */
export const OnlineCheck = (pair: Props): ReactElement => {
  const { t } = useTranslation();
  const upload = useTask();
  const [answer, setAnswer] = useState<string>();

  const show = (text: string, tell: (text: string) => void): void => {
    setAnswer(text);
    tell(text);
  };
  const start = async (): Promise<void> => {
    const url = verifierUrl();
    if (!url) return show(t("verify.onlineUnavailable"), showWarning);
    if (!(await askToConfirm(t("verify.consent", { host: new URL(url).host }), t("verify.upload"))))
      return;
    setAnswer(undefined);
    upload.run(async (options) => {
      const verdict = await checkOnline(url, pair, options);
      if (options.signal.aborted) return;
      if (verdict) show(t("verify.onlineVerdict", { verdict: t(`verdict.${verdict}`) }), showToast);
      else show(t("verify.onlineUnavailable"), showWarning);
    }, logError("checking online"));
  };

  return (
    <>
      {answer ? (
        <Readout testID="online-verdict" tone="caution">
          {answer}
        </Readout>
      ) : null}
      {upload.progress === null ? (
        <ActionRow>
          <PanelButton label={t("verify.online")} testID="verify-online" onPress={start} />
        </ActionRow>
      ) : (
        <ProgressBar
          label={t("verify.uploading")}
          fraction={upload.progress}
          onCancel={upload.cancel}
        />
      )}
    </>
  );
};
