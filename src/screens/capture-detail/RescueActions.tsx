import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PanelButton } from "../../components";
import { MIME_TYPES, namesOf } from "../../evidence";
import { failWith, shareStored, useFileUri } from "../../hooks";
import { captureFolder, captureQueue } from "../../services";
import type { Capture } from "../../validation";

type Props = { capture: Capture };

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
          onPress={() => captureQueue.retry(fileName).catch(failWith(t("common.failed")))}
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
