import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { shareStored } from "../../actions";
import { ActionRow, PanelButton } from "../../components";
import { MIME_TYPES, namesOf } from "../../evidence";
import type { CaptureWork } from "../../hooks";
import { addToPhotos } from "../../services";
import type { Capture } from "../../validation";
import { RescueActions } from "./RescueActions";

type Props = { capture: Capture; work: CaptureWork; onVerify(): void; onDeleted(): void };

export const CaptureActions = ({ capture, work, onVerify, onDeleted }: Props): ReactElement => {
  const { t } = useTranslation();
  const { fileName, kind, status } = capture;
  return (
    <ActionRow>
      {status === "ready" ? (
        <>
          <PanelButton
            look="main"
            label={t("detail.shareBundle")}
            testID="share-bundle"
            onPress={() => work.shareZip([capture])}
          />
          <PanelButton
            label={t("detail.shareFile")}
            testID="share-file"
            onPress={() => shareStored(fileName, MIME_TYPES[kind])}
          />
          <PanelButton
            label={t("detail.shareManifest")}
            testID="share-manifest"
            onPress={() => shareStored(namesOf(fileName).manifest, "application/json")}
          />
          <PanelButton label={t("verify.title")} testID="verify-capture" onPress={onVerify} />
          <PanelButton
            label={t("share.saveToPhotos")}
            testID="save-capture"
            disabled={!addToPhotos}
            onPress={() => work.saveToPhotos([capture])}
          />
        </>
      ) : null}
      {status === "failed" ? <RescueActions capture={capture} /> : null}
      <PanelButton
        look="danger"
        label={t("common.delete")}
        testID="delete-capture"
        disabled={status === "processing"}
        onPress={() => work.remove([capture], onDeleted)}
      />
    </ActionRow>
  );
};
