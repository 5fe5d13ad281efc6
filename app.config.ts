import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { ground } from "./tailwind.palette.json";

const APP_ID = process.env.APP_ID ?? "org.example.evidencecamera";
const MICROPHONE = "The microphone records the sound of your videos.";

const orSharedKey = (own: string | undefined): string | undefined =>
  [own, process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY].find(Boolean);

const config: ExpoConfig = {
  name: "Evidence Camera",
  slug: "timestamped-evidence-camera",
  version,
  orientation: "default",
  userInterfaceStyle: "dark",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: true,
    infoPlist: { ITSAppUsesNonExemptEncryption: false, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: ground },
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    "./modules/capture-support/plugin.ts",
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 240, backgroundColor: ground },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "The camera takes your evidence photos and videos.",
        microphonePermission: MICROPHONE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position is stamped on each capture while the camera is open.",
        locationFullAccuracyPermission: "A precise position makes a capture better evidence.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      "expo-media-library",
      {
        savePhotosPermission: "Copies of your captures are saved to Photos when you ask.",
        photosPermission: "You can pick a watermark or logo from your photos.",
        granularPermissions: [],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-sensors", { motionPermission: "Motion drives the level and keeps pictures upright." }],
    [
      "expo-audio",
      {
        microphonePermission: MICROPHONE,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: orSharedKey(process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY),
        androidGoogleMapsApiKey: orSharedKey(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY),
      },
    ],
  ],
};

export default config;
