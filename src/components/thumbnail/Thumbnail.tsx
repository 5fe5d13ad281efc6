import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { namesOf } from "../../evidence";
import { useFileUri } from "../../hooks";
import { captureFolder } from "../../services";
import { palette } from "../../utils";
import type { Capture } from "../../validation";
import { Icon } from "../icon/Icon";

type Props = { capture: Capture };

/** Fills its parent. It draws only the thumbnail file, never the capture itself. */
export const Thumbnail = ({ capture }: Props): ReactElement => {
  const { status, fileName, kind } = capture;
  const unfinished = status === "failed" && capture.failure !== "manifest-lost";
  const uri = useFileUri(
    captureFolder,
    status === "processing" || unfinished ? undefined : namesOf(fileName).thumbnail,
  );
  return (
    <View className="absolute inset-0 items-center justify-center">
      {status === "processing" ? (
        <ActivityIndicator testID="processing" color={palette.phosphor} />
      ) : null}
      {unfinished ? <Icon name="close" colour="alarm" /> : null}
      {uri === null ? <Icon name={kind} colour="muted" /> : null}
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};
