import { Camera } from "expo-camera";
import { requestForegroundPermissionsAsync } from "expo-location";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Linking } from "react-native";

export type Permission = "camera" | "microphone" | "location" | "photos";

/** Write-only, and with no right to read any kind of media. */
const askForPhotos = async (): Promise<{ granted: boolean }> => {
  // Auto-save asks for each capture, and on Android even a needless request pauses the camera.
  const held = await getPermissionsAsync(true, []);
  return held.granted ? held : requestPermissionsAsync(true, []);
};

const REQUESTS: Record<Permission, () => Promise<{ granted: boolean }>> = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  microphone: () => Camera.requestMicrophonePermissionsAsync(),
  location: () => requestForegroundPermissionsAsync(),
  photos: askForPhotos,
};

/** Shows the system's prompt if it still can, and gives false when the answer is no. */
export const askPermission = async (permission: Permission): Promise<boolean> =>
  (await REQUESTS[permission]()).granted;

/** Null where a page cannot open the settings. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
