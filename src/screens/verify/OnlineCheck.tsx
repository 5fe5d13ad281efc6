import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { showError } from "../../actions";
import { ActionRow, PanelButton, ProgressBar, Readout, TEXT_TONES } from "../../components";
import type { PickedFile, ResultTone } from "../../evidence";
import { useTask } from "../../hooks";
import {
  checkOnline,
  isTooLargeToUpload,
  type StoredFile,
  UPLOAD_LIMIT_MB,
  verifierUrl,
} from "../../services";
import { askToConfirm, showResultToast } from "../../stores";

type Props = Record<"file" | "manifest", PickedFile<StoredFile>> & { localTone: ResultTone };

/** The server's answer is shown beside the local verdict and never replaces it. */
export const OnlineCheck = ({ file, manifest, localTone }: Props): ReactElement => {
  const { t } = useTranslation();
  const upload = useTask();
  const [answer, setAnswer] = useState<{ text: string; tone: ResultTone }>();

  const show = (text: string, tone: ResultTone): void => {
    setAnswer({ text, tone });
    showResultToast(text, tone);
  };
  const start = async (): Promise<void> => {
    const url = verifierUrl();
    if (!url) return show(t("verify.onlineUnavailable"), "caution");
    if (isTooLargeToUpload(file))
      return show(t("verify.tooLargeToUpload", { megabytes: UPLOAD_LIMIT_MB }), "caution");
    if (!(await askToConfirm(t("verify.consent", { host: new URL(url).host }), t("verify.upload"))))
      return;
    setAnswer(undefined);
    upload.run(
      async (options) => {
        const pair = { file: await file.open(), manifest: await manifest.open() };
        const verdict = await checkOnline(url, pair, options);
        if (options.signal.aborted) return;
        if (!verdict) return show(t("verify.onlineUnavailable"), "caution");
        // The server's Match is no cleaner than the one found here.
        const tones = {
          match: localTone === "good" ? "good" : "caution",
          mismatch: "bad",
          unreadable: "caution",
        } as const;
        show(t("verify.onlineVerdict", { verdict: t(`verdict.${verdict}`) }), tones[verdict]);
      },
      showError("checking online", t("verify.onlineUnavailable")),
    );
  };

  return (
    <>
      {answer ? (
        <Readout testID="online-verdict" tone={TEXT_TONES[answer.tone]}>
          {answer.text}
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
