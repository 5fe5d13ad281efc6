import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { switchLens } from "../../actions";
import { IconButton, RangeSlider } from "../../components";
import { useFlashInUse } from "../../hooks";
import { formatZoom, MIN_ZOOM, ZOOM_STEP, zoomLimit } from "../../services";
import { changeSettings, setZoom, useCamera, useSettings } from "../../stores";
import { nextInCycle } from "../../utils";

export const CameraTools = (): ReactElement => {
  const { t } = useTranslation();
  const gridOn = useSettings((settings) => settings.gridOn);
  const levelOn = useSettings((settings) => settings.levelOn);
  const info = useCamera((camera) => camera.info);
  const lens = useCamera((camera) => camera.lens);
  const zoom = useCamera((camera) => camera.zoom);
  const recording = useCamera((camera) => camera.recording !== null);
  const flash = useFlashInUse();
  const flashModes = info?.flashModes ?? [];

  return (
    <View>
      <RangeSlider
        testID="zoom"
        label={t("camera.zoom")}
        shown={formatZoom(zoom)}
        value={zoom}
        range={{ min: MIN_ZOOM, max: info ? zoomLimit(info.maxZoom) : zoom, step: ZOOM_STEP }}
        onChange={setZoom}
      />
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-32 grow">
          <IconButton
            icon="flash"
            testID="flash"
            label={`${t("camera.flash")}: ${t(`flash.${flash}`)}`}
            value={t(`flash.${flash}`)}
            on={flash !== "off"}
            disabled={lens === "front" || flashModes.length < 2}
            onPress={() => changeSettings({ flashMode: nextInCycle(flashModes, flash) })}
          />
        </View>
        <IconButton
          icon="grid"
          testID="grid-toggle"
          label={t("camera.grid")}
          on={gridOn}
          onPress={() => changeSettings({ gridOn: !gridOn })}
        />
        <IconButton
          icon="level"
          testID="level-toggle"
          label={t("camera.level")}
          on={levelOn}
          onPress={() => changeSettings({ levelOn: !levelOn })}
        />
        <IconButton
          icon="lens"
          testID="switch-lens"
          label={t("camera.switchLens")}
          // A front lens that would not start can always be left.
          disabled={recording || (lens === "back" && !info?.hasOtherLens)}
          onPress={switchLens}
        />
      </View>
    </View>
  );
};
