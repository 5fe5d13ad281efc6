import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuScreen, OptionTree, Readout, StorageWarning } from "../../components";
import { thisDevice } from "../../services";
import { useCamera, useSettings } from "../../stores";
import type { ScreenProps } from "../routes";
import { LanguageOptions } from "./LanguageOptions";
import { SeriesOptions } from "./SeriesOptions";
import { settingOptions } from "./setting-options";

export const Settings = ({ navigation }: ScreenProps<"Settings">): ReactElement => {
  const { t } = useTranslation();
  const resolutions = useCamera(({ lastInfo }) => lastInfo?.videoResolutions);
  const { stamp, overlays, camera, app } = settingOptions(useSettings(), resolutions ?? [], t);
  const editor = {
    label: t("editor.title"),
    testID: "open-overlays",
    onPress: () => navigation.navigate("OverlayEditor"),
  };
  return (
    <MenuScreen title={t("settings.title")}>
      <LanguageOptions />
      <StorageWarning />
      <OptionTree title={t("settings.stamp")} options={stamp} />
      <OptionTree title={t("settings.overlays")} options={[editor, ...overlays]} />
      <OptionTree title={t("settings.camera")} options={camera} />
      <SeriesOptions />
      <OptionTree title={t("settings.app")} options={app} />
      <Readout size="small" tone="muted">
        {t("onboarding.privacy")}
      </Readout>
      <Readout
        size="small"
        tone="muted"
      >{`${t("onboarding.title")} ${thisDevice.appVersion}`}</Readout>
    </MenuScreen>
  );
};
