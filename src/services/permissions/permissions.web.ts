import type * as Phone from "./permissions";
import { type Permission, recordAnswer, refusedPermissions } from "./refusals";

const askForDevice = (constraints: MediaStreamConstraints): Promise<boolean> =>
  navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => {
      stream.getTracks().forEach((track) => track.stop());
      return true;
    },
    // Having no such device is not a refusal.
    (error: DOMException) => error.name !== "NotAllowedError",
  );

const REQUESTS: Record<Permission, () => Promise<boolean>> = {
  camera: () => askForDevice({ video: true }),
  microphone: () => askForDevice({ audio: true }),
  // The time limit starts once the prompt is answered, so this waits for the answer and no more.
  location: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1 },
      ),
    ),
  photos: async () => true,
};

export const askPermission: typeof Phone.askPermission = async (permission) =>
  recordAnswer(permission, await REQUESTS[permission]());

/** A browser asks by itself when the camera, the microphone or the position is first used. */
export const askUnlessRefused: typeof Phone.askUnlessRefused = async (permission) =>
  !refusedPermissions.has(permission);

export const openSystemSettings: typeof Phone.openSystemSettings = null;
