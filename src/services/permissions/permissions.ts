import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import pLimit from "p-limit";
import { Linking } from "react-native";

import { type Permission, recordAnswer, refusedPermissions } from "./refusals";

type Status = { granted: boolean; canAskAgain: boolean };

const PERMISSIONS: Record<Permission, Record<"get" | "request", () => Promise<Status>>> = {
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    get: () => Camera.getMicrophonePermissionsAsync(),
    request: () => Camera.requestMicrophonePermissionsAsync(),
  },
  location: {
    get: () => getForegroundPermissionsAsync(),
    request: () => requestForegroundPermissionsAsync(),
  },
  // Write-only, and with no right to read any kind of media.
  photos: {
    get: () => getPermissionsAsync(true, []),
    request: () => requestPermissionsAsync(true, []),
  },
};

/** Android shows one prompt at a time, and answers a second request with a refusal. */
const inTurn = pLimit(1);

const ask = async (permission: Permission, mayPrompt: () => boolean): Promise<boolean> => {
  const { get, request } = PERMISSIONS[permission];
  // On Android even a needless request pauses the camera.
  if ((await get()).granted) return true;
  return inTurn(async () => {
    const { granted, canAskAgain } = await get();
    if (granted || !canAskAgain || !mayPrompt()) return granted;
    return recordAnswer(permission, (await request()).granted);
  });
};

/** Shows the system's prompt if it still can, and gives false when the answer is no. */
export const askPermission = (permission: Permission): Promise<boolean> =>
  ask(permission, () => true);

/** For asking without a press. Android's prompt pauses the app, which would then ask again. */
export const askUnlessRefused = (permission: Permission): Promise<boolean> =>
  ask(permission, () => !refusedPermissions.has(permission));

/** Null where a page cannot open the settings. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
