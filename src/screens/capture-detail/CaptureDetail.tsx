import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, MenuScreen, PanelButton, StateCard } from "../../components";
import { MIME_TYPES, namesOf } from "../../evidence";
import { deleteCaptures, saveToPhotos, shareStored, useCaptures } from "../../hooks";
import { addToPhotos } from "../../services";
import type { ScreenProps } from "../routes";
import { CaptureFacts } from "./CaptureFacts";
import { CaptureMedia } from "./CaptureMedia";
import { RescueActions } from "./RescueActions";

export const CaptureDetail = ({
  navigation,
  route,
}: ScreenProps<"CaptureDetail">): ReactElement => {
  const { t } = useTranslation();
  const { id } = route.params;
  const capture = useCaptures().find(({ captureId }) => captureId === id);
  if (!capture) {
    return (
      <MenuScreen title={t("detail.title")}>
        <StateCard title={t("detail.gone")}>
          <PanelButton label={t("common.back")} onPress={navigation.goBack} />
        </StateCard>
      </MenuScreen>
    );
  }

  const { fileName, kind, status, failure = "interrupted" } = capture;
  const remove = async (): Promise<void> => {
    if (await deleteCaptures([capture])) navigation.goBack();
  };
  const footer = (
    <ActionRow>
      {status === "ready" ? (
        <>
          <PanelButton
            look="main"
            label={t("detail.shareFile")}
            testID="share-file"
            onPress={() => shareStored(fileName, MIME_TYPES[kind])}
          />
          <PanelButton
            label={t("detail.shareManifest")}
            testID="share-manifest"
            onPress={() => shareStored(namesOf(fileName).manifest, "application/json")}
          />
          <PanelButton
            label={t("verify.title")}
            testID="verify-capture"
            onPress={() => navigation.navigate("Verify", { id })}
          />
          <PanelButton
            label={t("share.saveToPhotos")}
            testID="save-capture"
            disabled={!addToPhotos}
            onPress={() => saveToPhotos([capture])}
          />
        </>
      ) : null}
      {status === "failed" ? <RescueActions capture={capture} /> : null}
      <PanelButton
        look="danger"
        label={t("common.delete")}
        testID="delete-capture"
        disabled={status === "processing"}
        onPress={remove}
      />
    </ActionRow>
  );
  return (
    <MenuScreen title={t("detail.title")} footer={footer}>
      {status === "ready" ? <CaptureMedia capture={capture} /> : null}
      {status === "processing" ? <StateCard title={t("gallery.processing")} /> : null}
      {status === "failed" ? (
        <StateCard tone="alarm" title={t("gallery.failed")} help={t(`failure.${failure}`)} />
      ) : null}
      {/* A capture known only by its file's name has no facts to show. */}
      {capture.device ? <CaptureFacts capture={capture} /> : null}
    </MenuScreen>
  );
};
