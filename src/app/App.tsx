import "../../global.css";

import plexMono from "@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf";
import vt323 from "@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmDialog, DirectionView, Toast } from "../components";
import { useClockWatch } from "../hooks";
import { palette } from "../utils";
import { Navigation } from "./Navigation";

const ROOT = { flex: 1, backgroundColor: palette.ground };

export const App = (): ReactElement | null => {
  const [fontsLoaded, fontError] = useFonts({ VT323: vt323, IBMPlexMono: plexMono });
  useClockWatch();
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={ROOT}>
      <SafeAreaProvider>
        <DirectionView>
          <Navigation />
          <Toast />
          <ConfirmDialog />
        </DirectionView>
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
