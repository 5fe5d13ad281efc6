import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { addOverlayText } from "../../actions";
import { ActionRow, MenuScreen, PanelButton, Readout, StampPreview } from "../../components";
import { askToConfirm, useSettings } from "../../stores";
import { MAX_OVERLAY_TEXTS } from "../../validation";
import type { ScreenProps } from "../routes";
import { BrandCard } from "./BrandCard";
import { TextCard } from "./TextCard";

const SAMPLE_FRAME = { width: 1600, height: 1200 };
const SAMPLE_SIZE = { width: 320, height: 240 };

export const OverlayEditor = ({ navigation }: ScreenProps<"OverlayEditor">): ReactElement => {
  const { t } = useTranslation();
  const texts = useSettings((settings) => settings.texts);
  const [unsaved, setUnsaved] = useState<string[]>([]);
  const markInvalid = useCallback((id: string, invalid: boolean) => {
    setUnsaved((ids) => [...ids.filter((other) => other !== id), ...(invalid ? [id] : [])]);
  }, []);

  usePreventRemove(unsaved.length > 0, async ({ data }) => {
    if (await askToConfirm(t("editor.discard"), t("editor.leave")))
      navigation.dispatch(data.action);
  });

  return (
    <MenuScreen title={t("editor.title")}>
      <View className="self-center bg-divider" style={SAMPLE_SIZE}>
        <StampPreview testID="overlay-preview" frame={SAMPLE_FRAME} size={SAMPLE_SIZE} />
      </View>
      <Readout
        role="heading"
        size="large"
        className="uppercase"
      >{`${t("editor.texts")} ${texts.length}/${MAX_OVERLAY_TEXTS}`}</Readout>
      {texts.map((overlay, at) => (
        <TextCard key={overlay.id} overlay={overlay} number={at + 1} onInvalid={markInvalid} />
      ))}
      <ActionRow>
        <PanelButton
          label={t("editor.addText")}
          testID="add-text"
          disabled={texts.length >= MAX_OVERLAY_TEXTS}
          onPress={addOverlayText}
        />
      </ActionRow>
      <BrandCard role="watermark" />
      <BrandCard role="logo" />
    </MenuScreen>
  );
};
