import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { retryCapture, shareStored } from "../../actions";
import { PanelButton } from "../../components";
import { MIME_TYPES, namesOf } from "../../evidence";
import { useFileUri } from "../../hooks";
import { captureFolder } from "../../services";
import type { FailedCapture } from "../../validation";

type Props = { capture: FailedCapture };

/** What can still be done with a failed capture, by the files that it left. */
export const RescueActions = ({ capture: { fileName, kind, failure } }: Props): ReactElement => {
  const { t } = useTranslation();
  const { raw } = namesOf(fileName);
  const hasRaw = Boolean(useFileUri(captureFolder, raw));
  const hasStamped = Boolean(useFileUri(captureFolder, fileName));
  return (
    <>
      {(hasRaw || hasStamped) && failure !== "manifest-lost" ? (
        <PanelButton
          look="main"
          label={t("common.retry")}
          testID="retry-capture"
          onPress={() => retryCapture(fileName)}
        />
      ) : null}
      {hasRaw && kind === "video" ? (
        <PanelButton
          label={t("detail.exportRaw")}
          testID="export-raw"
          onPress={() => shareStored(raw, MIME_TYPES.video)}
        />
      ) : null}
      {hasStamped ? (
        <PanelButton
          label={t("detail.shareFile")}
          testID="share-file"
          onPress={() => shareStored(fileName, MIME_TYPES[kind])}
        />
      ) : null}
    </>
  );
};
