import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { changeBrand, pickBrand, removeBrand } from "../../actions";
import {
  ActionRow,
  IconButton,
  OptionTree,
  PanelButton,
  RangeSlider,
  Readout,
} from "../../components";
import { useFileUri } from "../../hooks";
import { brandFolder, pickFiles, pickFromPhotos, type StoredFile } from "../../services";
import { useBrandImports, useSettings } from "../../stores";
import { palette } from "../../utils";
import { BRAND_OPACITY, BRAND_SCALE, type BrandImage, type BrandRole } from "../../validation";
import { anchorOption } from "./anchor-option";

const RANGES = { opacity: { ...BRAND_OPACITY, step: 0.05 }, scale: { ...BRAND_SCALE, step: 0.01 } };
const CHIP = { width: 44, height: 44 };

type Props = { role: BrandRole };

export const BrandCard = ({ role }: Props): ReactElement => {
  const { t } = useTranslation();
  const brand = useSettings((settings) => settings[role]);
  const importing = useBrandImports((imports) => imports[role]);
  const uri = useFileUri(brandFolder, brand?.fileName);
  const change = (part: Partial<BrandImage>): void => changeBrand(role, part);
  const pickWith = (pick: () => Promise<StoredFile[]>) => () => pickBrand(role, pick);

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
        {brand || importing ? (
          <IconButton
            icon="close"
            label={`${t("common.delete")}: ${t(`editor.${role}`)}`}
            testID={`remove-${role}`}
            onPress={() => removeBrand(role)}
          />
        ) : null}
      </View>
      {importing ? (
        <View role="status" testID={`importing-${role}`} className="flex-row items-center gap-2">
          <ActivityIndicator color={palette.phosphor} />
          <Readout className="shrink uppercase">{t("editor.importing")}</Readout>
        </View>
      ) : null}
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
