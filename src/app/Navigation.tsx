import { DarkTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenErrorBoundary } from "../components";
import {
  Camera,
  CaptureDetail,
  Gallery,
  Onboarding,
  OverlayEditor,
  type Routes,
  type ScreenProps,
  Settings,
  Verify,
} from "../screens";
import { useSettings } from "../stores";
import { palette } from "../utils";

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.ground, primary: palette.phosphor },
};

const LINKING: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: "Camera",
    screens: {
      Camera: "",
      Gallery: "gallery",
      CaptureDetail: "capture",
      Verify: "verify",
      Settings: "settings",
      OverlayEditor: "overlays",
    },
  },
};

// Only the camera waits for onboarding: someone who was sent a file can verify it straight away.
const Home = (props: ScreenProps<"Camera">): ReactElement =>
  useSettings(({ onboarded }) => onboarded) ? <Camera {...props} /> : <Onboarding />;

export const Navigation = (): ReactElement => {
  const { t, i18n } = useTranslation();
  return (
    <NavigationContainer
      theme={THEME}
      linking={LINKING}
      direction={i18n.dir()}
      documentTitle={{ formatter: () => t("onboarding.title") }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <ScreenErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ScreenErrorBoundary>
        )}
      >
        <Stack.Screen name="Camera" component={Home} />
        <Stack.Screen name="Gallery" component={Gallery} />
        <Stack.Screen
          name="CaptureDetail"
          component={CaptureDetail}
          initialParams={{ fileName: "" }}
        />
        <Stack.Screen name="Verify" component={Verify} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="OverlayEditor" component={OverlayEditor} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
