import { Image } from "expo-image";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Video from "react-native-video";

import { Readout } from "../../components";
import { useFileUri } from "../../hooks";
import { captureFolder } from "../../services";
import type { ReadyCapture } from "../../validation";

const TALLEST_SHARE = 0.5;

type Props = { capture: ReadyCapture };

export const CaptureMedia = ({ capture }: Props): ReactElement => {
  const { t } = useTranslation();
  const { fileName, kind, widthPx, heightPx, createdAt } = capture;
  const uri = useFileUri(captureFolder, fileName);
  const source = useMemo(() => (uri ? { uri } : undefined), [uri]);
  const { width, height } = useWindowDimensions();
  const shownHeight = Math.min(height * TALLEST_SHARE, ((width - 32) * heightPx) / widthPx);
  return (
    <View
      testID="capture-media"
      className="items-center justify-center bg-black"
      style={{ height: shownHeight }}
    >
      {uri === null ? <Readout tone="alarm">{t("detail.gone")}</Readout> : null}
      {source && kind === "photo" ? (
        <Image
          source={source}
          alt={`${t("camera.photo")} ${createdAt}`}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {source && kind === "video" ? (
        <Video
          source={source}
          controls
          paused
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};
