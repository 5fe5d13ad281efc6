import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { Readout } from "../../components";
import { useFileUri } from "../../hooks";
import { captureFolder } from "../../services";
import type { ReadyCapture } from "../../validation";
import { ClipPlayer } from "./ClipPlayer";
import { FullSizePhoto } from "./FullSizePhoto";

const TALLEST_SHARE = 0.45;

type Props = { capture: ReadyCapture };

export const CaptureMedia = ({ capture }: Props): ReactElement => {
  const { t } = useTranslation();
  const { fileName, kind, widthPx, heightPx, createdAt } = capture;
  const uri = useFileUri(captureFolder, fileName);
  const [fullSize, setFullSize] = useState(false);
  const { width, height } = useWindowDimensions();
  const shownHeight = Math.min(height * TALLEST_SHARE, ((width - 32) * heightPx) / widthPx);
  const alt = `${t("camera.photo")} ${createdAt}`;
  return (
    <View
      testID="capture-media"
      className="items-center justify-center bg-black"
      style={{ height: shownHeight }}
    >
      {uri === null ? <Readout tone="alarm">{t("detail.gone")}</Readout> : null}
      {uri && kind === "photo" ? (
        <Pressable
          role="button"
          aria-label={t("detail.fullSize")}
          testID="open-full-size"
          onPress={() => setFullSize(true)}
          className="absolute inset-0 active:opacity-60"
        >
          <Image
            source={{ uri }}
            alt={alt}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Pressable>
      ) : null}
      {uri && fullSize ? (
        <FullSizePhoto
          {...{ uri, alt }}
          shape={{ width: widthPx, height: heightPx }}
          onClose={() => setFullSize(false)}
        />
      ) : null}
      {uri && kind === "video" ? <ClipPlayer uri={uri} /> : null}
    </View>
  );
};
