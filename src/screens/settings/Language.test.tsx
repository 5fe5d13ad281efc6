import { screen } from "@testing-library/react-native";

import { aCapture } from "../../../jest/fixtures";
import { expectText, openCamera, press } from "../../../jest/phone/drive";
import { renderComponent } from "../../../jest/phone/render-component";
import { LANGUAGE_NAMES } from "../../locales";
import { useSettings } from "../../stores";
import { FactsPanel } from "../capture-detail/FactsPanel";

test("Language opens a list of languages in their own names, which stays open after a choice", async () => {
  await openCamera();
  await press("open-settings");
  await press("setting-locale");
  expect(useSettings.getState().locale).toBe("device");
  await press("language-pl");
  await expectText("setting-locale", /Język/);
  for (const [language, name] of Object.entries(LANGUAGE_NAMES))
    expect(screen.getByRole("radio", { name, checked: language === "pl" })).toBeTruthy();
  await press("setting-locale");
  await expectText("setting-locale", /Polski/);
  expect(screen.queryByTestId("language-pl")).toBeNull();
});

test("the details say when a clip was cut short", async () => {
  const { manifest } = await aCapture({ kind: "video" });
  renderComponent(<FactsPanel capture={{ ...manifest, durationSec: 14, cutShort: true }} />);
  await expectText("capture-facts", /00:14, cut short/);
});
