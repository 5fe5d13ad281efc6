import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { startPractice } from "../../actions";
import { CameraTroubleCard, DirectionView, IconButton, PanelButton } from "../../components";
import {
  useAttitude,
  useCameraTrouble,
  useIsCameraOpen,
  useIsOnScreen,
  useLamp,
  useShutter,
  useTracking,
  useVolumeShutter,
} from "../../hooks";
import { askPermission, type CameraHandle } from "../../services";
import { setPractice, useCamera, useSensors } from "../../stores";
import { logError } from "../../utils";
import type { ScreenProps } from "../routes";
import { CameraTools } from "./CameraTools";
import { FixBadge } from "./FixBadge";
import { GalleryButton } from "./GalleryButton";
import { LiveView } from "./LiveView";
import { ModeToggle } from "./ModeToggle";
import { ShutterButton } from "./ShutterButton";

export const Camera = ({ navigation }: ScreenProps<"Camera">): ReactElement => {
  const { t } = useTranslation();
  const camera = useRef<CameraHandle>(null);

  const practice = useSensors((live) => live.practice);
  const lens = useCamera((state) => state.lens);
  const mode = useCamera((state) => state.mode);
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = width > height;

  const active = useIsOnScreen();
  const [trouble, setTrouble] = useCameraTrouble([active, practice, lens, mode].join());
  const press = useShutter(camera, active);
  const lampOn = useLamp(active);
  useTracking(active);
  useAttitude(active);
  useVolumeShutter(active && !trouble, press);
  const open = useIsCameraOpen(active);

  const retry = (): void =>
    void askPermission("camera")
      .catch(logError("asking for the camera"))
      .then(() => setTrouble(null));

  const settings = (
    <IconButton
      icon="gear"
      testID="open-settings"
      label={t("settings.title")}
      onPress={() => navigation.navigate("Settings")}
    />
  );
  const tools = (
    <View className="gap-2">
      <CameraTools />
      {practice ? (
        <PanelButton
          label={t("camera.leavePractice")}
          testID="leave-practice"
          onPress={() => setPractice(false)}
        />
      ) : null}
    </View>
  );

  return (
    // The picture and its corners do not mirror, so neither do the controls around it.
    <DirectionView direction="ltr">
      <View
        className={`flex-1 bg-ground ${wide ? "flex-row" : ""}`}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className={wide ? "w-44 justify-between p-3" : "flex-row gap-2 px-4 py-2"}>
          <View className={wide ? "" : "flex-1"}>{active ? <FixBadge /> : null}</View>
          {wide ? tools : <View>{settings}</View>}
        </View>
        <View className="flex-1">
          {trouble ? (
            <ScrollView contentContainerClassName="grow">
              <CameraTroubleCard trouble={trouble} onRetry={retry} onPractice={startPractice} />
            </ScrollView>
          ) : null}
          {open && !trouble ? (
            <LiveView
              camera={camera}
              lampOn={lampOn}
              onTrouble={setTrouble}
              onStampPress={() => navigation.navigate("OverlayEditor")}
            />
          ) : null}
        </View>
        <View className={wide ? "items-center gap-2 p-3" : "gap-3 px-4 pb-4"}>
          {wide ? settings : tools}
          <View className={`items-center ${wide ? "flex-1 flex-col-reverse" : "flex-row"}`}>
            <View className={`flex-1 ${wide ? "justify-end" : "items-start"}`}>
              <GalleryButton onPress={() => navigation.navigate("Gallery")} />
            </View>
            <ShutterButton onPress={press} />
            <View className={`flex-1 ${wide ? "justify-center" : "items-end"}`}>
              <ModeToggle />
            </View>
          </View>
        </View>
      </View>
    </DirectionView>
  );
};
