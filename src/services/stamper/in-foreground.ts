import { AppState } from "react-native";

const untilInFront = (): Promise<void> =>
  new Promise((resolve) => {
    if (AppState.currentState !== "background") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") return;
      subscription.remove();
      resolve();
    });
  });

/**
 * iOS takes the video encoder from an app in the background. This starts `work` only in front,
 * and starts it again if it failed after the app was left.
 */
export const inForeground = async (work: () => Promise<void>): Promise<void> => {
  await untilInFront();
  let left = false;
  const subscription = AppState.addEventListener(
    "change",
    (state) => (left ||= state === "background"),
  );
  try {
    await work().finally(() => subscription.remove());
  } catch (error) {
    if (!left) throw error;
    await inForeground(work);
  }
};
