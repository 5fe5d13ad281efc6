import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribe = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

/** True while this screen is the top one and the app is not in the background. */
export const useIsOnScreen = (): boolean => {
  const inFront = useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
  return useIsFocused() && inFront;
};
