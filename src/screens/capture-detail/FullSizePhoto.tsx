import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResumableZoom } from "react-native-zoom-toolkit";

import { IconButton } from "../../components";
import { fitInside, type Size } from "../../evidence";

const MAX_SCALE = 5;
const FILL = { flex: 1 };

type Props = { uri: string; alt: string; shape: Size; onClose(): void };

export const FullSizePhoto = ({ uri, alt, shape, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const size = fitInside(shape, useWindowDimensions());
  const { top, right } = useSafeAreaInsets();
  return (
    <Modal supportedOrientations={["portrait", "landscape"]} onRequestClose={onClose}>
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={FILL}>
        <View testID="full-size" className="flex-1 overflow-hidden bg-black">
          {/* The key starts it afresh after a turn, which could leave the picture out of view. */}
          <ResumableZoom key={size.width} maxScale={MAX_SCALE} extendGestures>
            <View className="pointer-events-none">
              <Image
                source={{ uri }}
                alt={alt}
                cachePolicy="none"
                allowDownscaling={false}
                contentFit="contain"
                style={size}
              />
            </View>
          </ResumableZoom>
          <View className="absolute m-4" style={{ top, right }}>
            <IconButton
              icon="close"
              label={t("common.close")}
              testID="close-full-size"
              onPress={onClose}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};
