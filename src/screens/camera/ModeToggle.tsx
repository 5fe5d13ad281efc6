import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { switchMode } from "../../actions";
import { Icon } from "../../components";
import { useShutterState } from "../../hooks";
import { useCamera } from "../../stores";

const MODES = ["photo", "video"] as const;

export const ModeToggle = (): ReactElement => {
  const { t } = useTranslation();
  const mode = useCamera((camera) => camera.mode);
  const canRecord = useCamera(({ info }) => Boolean(info?.videoResolutions.length));
  const disabled = useShutterState() === "exposing" || (mode === "photo" && !canRecord);
  return (
    <Pressable
      role="button"
      testID="mode-toggle"
      aria-label={t("camera.mode", { mode: t(`camera.${mode}`) })}
      disabled={disabled}
      onPress={switchMode}
      className={`flex-row border-2 border-phosphor active:opacity-60 ${disabled ? "opacity-40" : ""}`}
    >
      {MODES.map((each) => (
        <View
          key={each}
          className={`h-11 w-11 items-center justify-center ${each === mode ? "bg-phosphor" : ""}`}
        >
          <Icon name={each} colour={each === mode ? "ground" : "phosphor"} />
        </View>
      ))}
    </Pressable>
  );
};
