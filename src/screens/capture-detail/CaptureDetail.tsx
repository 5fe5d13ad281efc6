import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { deleteCaptures, saveToPhotos, shareStored } from "../../actions";
import { ActionRow, MenuScreen, PanelButton, StateCard } from "../../components";
import { MIME_TYPES, namesOf } from "../../evidence";
import { useCaptures } from "../../hooks";
import { addToPhotos } from "../../services";
import { hasFacts } from "../../validation";
import type { ScreenProps } from "../routes";
import { CaptureMedia } from "./CaptureMedia";
import { FactsPanel } from "./FactsPanel";
import { RescueActions } from "./RescueActions";

export const CaptureDetail = ({
  navigation,
  route,
}: ScreenProps<"CaptureDetail">): ReactElement => {
  const { t } = useTranslation();
  const { fileName } = route.params;
  const capture = useCaptures().find((each) => each.fileName === fileName);
  if (!capture) {
    return (
      <MenuScreen title={t("detail.title")}>
        <StateCard title={t("detail.gone")}>
          <PanelButton label={t("common.back")} onPress={navigation.goBack} />
        </StateCard>
      </MenuScreen>
    );
  }

  const { kind, status } = capture;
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
            onPress={() => navigation.navigate("Verify", { fileName })}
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
        <StateCard
          tone="alarm"
          title={t("gallery.failed")}
          help={t(`failure.${capture.failure}`)}
        />
      ) : null}
      {hasFacts(capture) ? <FactsPanel capture={capture} /> : null}
    </MenuScreen>
  );
};
