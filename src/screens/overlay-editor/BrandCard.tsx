import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ActionRow,
  IconButton,
  OptionTree,
  PanelButton,
  RangeSlider,
  Readout,
} from "../../components";
import { MAX_BRAND_MEGABYTES, MAX_BRAND_MEGAPIXELS } from "../../evidence";
import { failWith, useFileUri } from "../../hooks";
import {
  brandFolder,
  discardPicked,
  importBrand,
  pickFiles,
  pickFromPhotos,
  type StoredFile,
} from "../../services";
import { changeSettings, dismissNotice, useSettings, warn } from "../../stores";
import { BRAND_OPACITY, BRAND_SCALE, type BrandImage, type BrandRole } from "../../validation";
import { anchorOption } from "./anchor-option";

const STARTS = {
  watermark: { opacity: 0.5, scale: 0.3, anchor: "TC" },
  logo: { opacity: 1, scale: 0.15, anchor: "TL" },
} as const;
const RANGES = { opacity: { ...BRAND_OPACITY, step: 0.05 }, scale: { ...BRAND_SCALE, step: 0.01 } };
const CHIP = { width: 44, height: 44 };

type Props = { role: BrandRole };

export const BrandCard = ({ role }: Props): ReactElement => {
  const { t } = useTranslation();
  const brand = useSettings((settings) => settings[role]);
  const uri = useFileUri(brandFolder, brand?.fileName);
  const change = (part: Partial<BrandImage>): void =>
    changeSettings({ [role]: { role, ...STARTS[role], ...useSettings.getState()[role], ...part } });

  const adopt = async ([file]: StoredFile[]): Promise<void> => {
    if (!file) return;
    const imported = await importBrand(file).finally(() => discardPicked(file));
    if (typeof imported === "string")
      return warn(
        t(`editor.${imported}`, {
          megabytes: MAX_BRAND_MEGABYTES,
          megapixels: MAX_BRAND_MEGAPIXELS,
        }),
      );
    dismissNotice();
    change(imported);
  };
  const pickWith = (pick: () => Promise<StoredFile[]>) => () =>
    pick()
      .then(adopt)
      .catch(failWith(t("common.failed")));

  return (
    <View className="gap-2 border-2 border-divider bg-ground p-3">
      <View className="flex-row items-center gap-2">
        <Readout role="heading" size="large" className="flex-1 uppercase">
          {t(`editor.${role}`)}
        </Readout>
        {uri ? (
          <Image
            source={{ uri }}
            autoplay={false}
            contentFit="contain"
            style={CHIP}
            alt={t(`editor.${role}`)}
          />
        ) : null}
        {brand ? (
          <IconButton
            icon="close"
            label={`${t("common.delete")}: ${t(`editor.${role}`)}`}
            testID={`remove-${role}`}
            onPress={() => changeSettings({ [role]: null })}
          />
        ) : null}
      </View>
      <ActionRow>
        <PanelButton
          label={t("editor.fromFiles")}
          testID={`pick-${role}-file`}
          onPress={pickWith(() => pickFiles(false))}
        />
        {pickFromPhotos ? (
          <PanelButton
            label={t("editor.fromPhotos")}
            testID={`pick-${role}-photo`}
            onPress={pickWith(pickFromPhotos)}
          />
        ) : null}
      </ActionRow>
      {brand ? (
        <>
          {(["opacity", "scale"] as const).map((part) => (
            <View key={part}>
              <Readout className="uppercase">{`${t(`editor.${part}`)}:`}</Readout>
              <RangeSlider
                testID={`${role}-${part}`}
                label={t(`editor.${part}`)}
                shown={`${Math.round(brand[part] * 100)}%`}
                value={brand[part]}
                range={RANGES[part]}
                onChange={(value) => change({ [part]: value })}
              />
            </View>
          ))}
          <OptionTree
            options={[
              anchorOption(brand.anchor, `${role}-anchor`, t, (anchor) => change({ anchor })),
            ]}
          />
        </>
      ) : null}
    </View>
  );
};
