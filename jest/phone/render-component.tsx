import { cleanup, render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "../../src/services";

/** Renders one shared component, in English, with what the app's root gives it. */
export const renderComponent = (component) =>
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>{component}</SafeAreaProvider>
    </I18nextProvider>,
  );

afterEach(cleanup);
