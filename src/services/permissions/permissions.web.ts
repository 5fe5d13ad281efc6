import type * as Phone from "./permissions";

const askForDevice = (constraints: MediaStreamConstraints): Promise<boolean> =>
  navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => {
      stream.getTracks().forEach((track) => track.stop());
      return true;
    },
    // Having no such device is not a refusal.
    (error: DOMException) => error.name !== "NotAllowedError",
  );

const REQUESTS: Record<Phone.Permission, () => Promise<boolean>> = {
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

export const askPermission: typeof Phone.askPermission = (permission) => REQUESTS[permission]();

export const openSystemSettings: typeof Phone.openSystemSettings = null;
