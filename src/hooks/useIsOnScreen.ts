import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

const subscribe = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

export const useIsAppIn = (state: AppStateStatus): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState === state);

/** True while this screen is the top one and the app is not in the background. */
export const useIsOnScreen = (): boolean => {
  const inFront = !useIsAppIn("background");
  return useIsFocused() && inFront;
};
