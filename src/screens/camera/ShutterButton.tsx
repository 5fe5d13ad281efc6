import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { holdShutter, showRefusal } from "../../actions";
import { Readout } from "../../components";
import { useShutterState } from "../../hooks";
import { useCamera } from "../../stores";

type Props = { onPress(): void };

export const ShutterButton = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const state = useShutterState();
  const mode = useCamera((camera) => camera.mode);
  const recording = useCamera((camera) => camera.recording);
  const hasCamera = useCamera((camera) => camera.info !== null);
  const justOnboarded = useCamera((camera) => camera.justOnboarded);
  const disabled = recording ? recording.stopping : state !== "free" || !hasCamera;
  const label = recording ? "stopRecording" : mode === "video" ? "startRecording" : "takePhoto";
  const face = recording
    ? "h-8 w-8 bg-alarm"
    : mode === "video"
      ? "h-16 w-16 bg-alarm"
      : "h-16 w-16 bg-phosphor";
  return (
    <View>
      <Pressable
        role="button"
        testID="shutter"
        aria-label={t(`camera.${label}`)}
        disabled={disabled}
        onPress={onPress}
        className="h-20 w-20 items-center justify-center border-2 border-phosphor active:opacity-60"
      >
        {state === "busy" && !recording ? (
          <Readout size="small" tone="caution" className="text-center uppercase">
            {t("camera.busy")}
          </Readout>
        ) : (
          <View className={`${face} ${disabled ? "opacity-30" : ""}`} />
        )}
      </Pressable>
      {/* Takes the presses that run on from onboarding, and those that a disabled button would not hear. */}
      {justOnboarded || (disabled && !recording) ? (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="shutter-refusal"
          onPress={justOnboarded ? holdShutter : showRefusal}
          className="absolute inset-0"
        />
      ) : null}
    </View>
  );
};
