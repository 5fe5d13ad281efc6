import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { VerdictText } from "../../evidence";
import { translations } from "../../locales";
import {
  type Language,
  LANGUAGES,
  overlaySettingsSchema,
  type Settings,
  type StampStyle,
} from "../../validation";
import { localDatePattern } from "./date-pattern";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: translations[language] }]),
  ),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Values are shown as text and never as markup, so escaping them would only garble them.
  interpolation: { escapeValue: false },
});

/** Passed as `replace`, a file's name or a manifest's text can never act as an i18next option. */
export const verdictText: VerdictText = (key, values) =>
  i18n.t(`verdict.${key}`, { replace: values });

export const deviceRegion = (): string | null => getLocales()[0].regionCode;

export const languageOf = (locale: Settings["locale"]): Language => {
  if (locale !== "device") return locale;
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? "en";
};

export const stampStyleOf = (settings: Settings): StampStyle => {
  const language = languageOf(settings.locale);
  return {
    ...overlaySettingsSchema.parse(settings),
    datePattern: settings.dateFormat === "local" ? localDatePattern() : null,
    words: i18n.getFixedT(language)("stamp", { returnObjects: true }),
  };
};
