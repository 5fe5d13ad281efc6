import { CameraView } from "expo-camera";
import { isDevice } from "expo-device";
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";

import { captureSupport, type LensFacts } from "../../../modules/capture-support";
import { logError } from "../../utils";
import { type CaptureKind, settingsSchema } from "../../validation";
import { cameraFileExposure } from "../files/phone-paths";
import { askUnlessRefused } from "../permissions/permissions";
import { type PhoneRecording, recordOnPhone } from "./phone-recording";
import { resolutionsUpTo, uprightSize, VIDEO_SIDES, type ViewfinderProps } from "./types";
import { zoomFraction } from "./zoom";

const QUALITIES = { "720p": "720p", "1080p": "1080p", "4K": "2160p" } as const;

/** About 12 MP. Android takes the nearest size below; iOS has only named presets. */
const PICTURE_SIZE = Platform.OS === "android" ? "4096x3072" : "Photo";

/** Without the native module photos work, with no zoom and no video. */
const UNKNOWN_LENS: LensFacts = { maxZoom: 1, hasLamp: true, hasOtherLens: true, maxVideoSide: 0 };

/** Android unbinds every camera when a view is dropped, so the next view waits for that. */
const BETWEEN_VIEWS_MS = 100;

const OpenCamera = (props: ViewfinderProps & { mute: boolean }): ReactElement => {
  const { ref, size, lens, mode, videoRes, turns, zoom, flash, lampOn, mute, onInfo, onTrouble } =
    props;
  const camera = useRef<CameraView>(null);
  const recording = useRef<PhoneRecording>(null);
  const [facts, setFacts] = useState<LensFacts>();

  useImperativeHandle(ref, () => {
    const view = (): CameraView => {
      if (!camera.current) throw new Error("The camera is closed");
      return camera.current;
    };
    return {
      takePicture: async () => {
        // Android then hands over the sensor's JPEG as it is. iOS encodes one at this quality.
        const { uri } = await view().takePictureAsync({
          skipProcessing: true,
          quality: 1,
          shutterSound: false,
        });
        return cameraFileExposure(uri);
      },
      prepareRecording: async () => ({
        start: (job) => {
          if (mute) job.onNotice("silent");
          return (recording.current = recordOnPhone(view(), job));
        },
        cancel: () => undefined,
      }),
    };
  }, [mute]);

  useEffect(() => {
    if (!facts) return;
    const side = VIDEO_SIDES[videoRes];
    onInfo({
      frame:
        mode === "photo"
          ? uprightSize(3024, 4032, turns)
          : uprightSize(side, (side * 16) / 9, turns),
      maxZoom: facts.maxZoom,
      flashModes: facts.hasLamp ? settingsSchema.shape.flashMode.options : ["off"],
      videoResolutions: facts.maxVideoSide > 0 ? resolutionsUpTo(facts.maxVideoSide) : [],
      hasOtherLens: facts.hasOtherLens,
    });
    return () => onInfo(null);
  }, [facts, mode, videoRes, turns, onInfo]);

  const describeLens = async (): Promise<void> =>
    setFacts(
      (await captureSupport?.describeLens(lens).catch(logError("reading the lens's range"))) ??
        UNKNOWN_LENS,
    );

  return (
    <CameraView
      ref={camera}
      style={size}
      facing={lens}
      mode={mode === "photo" ? "picture" : "video"}
      ratio={mode === "photo" ? "4:3" : "16:9"}
      pictureSize={mode === "photo" ? PICTURE_SIZE : undefined}
      videoQuality={QUALITIES[videoRes]}
      zoom={zoomFraction(zoom, facts?.maxZoom ?? 1, Platform.OS === "ios" ? "power" : "share")}
      flash={flash === "auto" || flash === "on" ? flash : "off"}
      enableTorch={lampOn}
      mirror={false}
      mute={mute}
      // Stabilising crops the clip, and delays its frames against the stamp.
      videoStabilizationMode="off"
      responsiveOrientationWhenOrientationLocked={mode === "photo"}
      onCameraReady={describeLens}
      onMountError={() => onTrouble("failed")}
      onRecordingProgress={(progress) => recording.current?.onProgress(progress)}
    />
  );
};

export const Viewfinder = (props: ViewfinderProps): ReactElement | null => {
  const { lens, mode, videoRes, turns, onTrouble } = props;
  const [allowed, setAllowed] = useState<{ mode: CaptureKind; microphone: boolean }>();

  useEffect(() => {
    // A simulator's camera makes pictures up, and they would not be marked as simulated.
    if (!isDevice) return onTrouble("absent");
    let current = true;
    const askFor = async (): Promise<void> => {
      if (!(await askUnlessRefused("camera"))) return onTrouble("denied");
      const microphone = mode === "video" && (await askUnlessRefused("microphone"));
      if (current) setAllowed({ mode, microphone });
    };
    askFor().catch((error: unknown) => {
      logError("asking for the camera")(error);
      onTrouble("failed");
    });
    return () => void (current = false);
  }, [mode, onTrouble]);

  // iOS says "ready" once for each view, and Android fixes a video's rotation when the view opens.
  const session = mode === "photo" ? lens : `${lens} ${videoRes} ${turns}`;
  const [openSession, setOpenSession] = useState(session);
  useEffect(() => {
    const timer = setTimeout(() => setOpenSession(session), BETWEEN_VIEWS_MS);
    return () => clearTimeout(timer);
  }, [session]);

  return allowed?.mode === mode && openSession === session ? (
    <OpenCamera {...props} mute={!allowed.microphone} />
  ) : null;
};
