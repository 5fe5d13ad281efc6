import { MIN_ZOOM, refusedPermissions } from "../services";
import { changeSettings, setPractice, useCamera } from "../stores";

// Until the new camera reports, there is no `info`, which keeps the shutter disabled.

export const switchLens = (): void =>
  useCamera.setState(({ lens }) => ({
    lens: lens === "back" ? "front" : "back",
    zoom: MIN_ZOOM,
    info: null,
  }));

export const switchMode = (): void => {
  // Each switch to video may ask for the microphone again.
  refusedPermissions.delete("microphone");
  useCamera.setState(({ mode }) => ({ mode: mode === "photo" ? "video" : "photo", info: null }));
};

export const startPractice = (): void => {
  useCamera.setState({ mode: "photo", lens: "back" });
  setPractice(true);
};

const SHUTTER_WAIT_MS = 700;
let shutterTimer: ReturnType<typeof setTimeout> | undefined;

/** Keeps touches from the shutter until there has been no press for a moment. */
export const holdShutter = (): void => {
  clearTimeout(shutterTimer);
  useCamera.setState({ justOnboarded: true });
  shutterTimer = setTimeout(() => useCamera.setState({ justOnboarded: false }), SHUTTER_WAIT_MS);
};

export const finishOnboarding = (): void => {
  holdShutter();
  changeSettings({ onboarded: true });
};
