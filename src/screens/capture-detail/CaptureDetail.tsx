import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { checkStoredCapture } from "../../actions";
import { MenuScreen, PanelButton, ProgressBar, StateCard } from "../../components";
import { useCaptures, useCaptureWork, useIndexState } from "../../hooks";
import { hasFacts } from "../../validation";
import type { ScreenProps } from "../routes";
import { CaptureActions } from "./CaptureActions";
import { CaptureMedia } from "./CaptureMedia";
import { FactsPanel } from "./FactsPanel";
import { Pager } from "./Pager";

export const CaptureDetail = ({
  navigation,
  route,
}: ScreenProps<"CaptureDetail">): ReactElement => {
  const { t } = useTranslation();
  const { fileName } = route.params;
  const capture = useCaptures().find((each) => each.fileName === fileName);
  const complete = useIndexState() === "complete";
  const work = useCaptureWork();
  useEffect(() => checkStoredCapture(fileName), [fileName]);
  if (!capture) {
    return (
      <MenuScreen title={t("detail.title")}>
        <StateCard title={t(complete ? "detail.gone" : "gallery.rebuilding")}>
          <PanelButton label={t("common.back")} onPress={navigation.goBack} />
        </StateCard>
      </MenuScreen>
    );
  }

  const { status } = capture;
  const footer = work.progress ? (
    <ProgressBar {...work.progress} />
  ) : (
    <CaptureActions
      {...{ capture, work }}
      onVerify={() => navigation.navigate("Verify", { fileName })}
      onDeleted={navigation.goBack}
    />
  );
  return (
    <MenuScreen title={t("detail.title")} footer={footer}>
      <Pager
        fileName={fileName}
        disabled={work.busy}
        onShow={(shown) => navigation.setParams({ fileName: shown })}
      />
      {status === "ready" ? <CaptureMedia key={fileName} capture={capture} /> : null}
      {status === "processing" ? <StateCard title={t("gallery.processing")} /> : null}
      {status === "failed" ? (
        <StateCard
          tone="alarm"
          title={t(capture.failure === "manifest-lost" ? "gallery.noManifest" : "gallery.failed")}
          help={t(`failure.${capture.failure}`)}
        />
      ) : null}
      {hasFacts(capture) ? <FactsPanel capture={capture} /> : null}
    </MenuScreen>
  );
};
