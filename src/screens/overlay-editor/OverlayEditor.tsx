import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { addOverlayText } from "../../actions";
import { ActionRow, MenuScreen, PanelButton, Readout } from "../../components";
import { askToConfirm, useSettings } from "../../stores";
import { MAX_OVERLAY_TEXTS } from "../../validation";
import type { ScreenProps } from "../routes";
import { BrandCard } from "./BrandCard";
import { SamplePreview } from "./SamplePreview";
import { TextCard } from "./TextCard";

export const OverlayEditor = ({ navigation }: ScreenProps<"OverlayEditor">): ReactElement => {
  const { t } = useTranslation();
  const texts = useSettings((settings) => settings.texts);
  const [unsaved, setUnsaved] = useState<string[]>([]);
  const markInvalid = useCallback((id: string, invalid: boolean) => {
    setUnsaved((ids) => [...ids.filter((other) => other !== id), ...(invalid ? [id] : [])]);
  }, []);
  const [drafts, setDrafts] = useState<Record<string, string | undefined>>({});
  const showDraft = (id: string, draft?: string): void =>
    setDrafts((others) => ({ ...others, [id]: draft }));
  const previewed = useMemo(
    () => texts.map((overlay) => ({ ...overlay, text: drafts[overlay.id] ?? overlay.text })),
    [texts, drafts],
  );

  usePreventRemove(unsaved.length > 0, async ({ data }) => {
    if (await askToConfirm(t("editor.discard"), t("editor.leave")))
      navigation.dispatch(data.action);
  });

  return (
    <MenuScreen title={t("editor.title")} pinned={<SamplePreview texts={previewed} />}>
      <Readout
        role="heading"
        size="large"
        className="uppercase"
      >{`${t("editor.texts")} ${texts.length}/${MAX_OVERLAY_TEXTS}`}</Readout>
      {texts.map((overlay, at) => (
        <TextCard
          key={overlay.id}
          overlay={overlay}
          number={at + 1}
          onInvalid={markInvalid}
          onDraft={showDraft}
        />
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
