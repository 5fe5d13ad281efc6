import { Camera } from "expo-camera";
import { requestForegroundPermissionsAsync } from "expo-location";
import { requestPermissionsAsync } from "expo-media-library";
import { Linking } from "react-native";

export type Permission = "camera" | "microphone" | "location" | "photos";

const REQUESTS: Record<Permission, () => Promise<{ granted: boolean }>> = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  microphone: () => Camera.requestMicrophonePermissionsAsync(),
  location: () => requestForegroundPermissionsAsync(),
  // Write-only, and with no right to read any kind of media.
  photos: () => requestPermissionsAsync(true, []),
};

/** Shows the system's prompt if it still can, and gives false when the answer is no. */
export const askPermission = async (permission: Permission): Promise<boolean> =>
  (await REQUESTS[permission]()).granted;

/** Null where a page cannot open the settings. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
