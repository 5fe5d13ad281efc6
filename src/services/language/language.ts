import "intl-pluralrules";

import { ar } from "date-fns/locale/ar";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { hi } from "date-fns/locale/hi";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { pl } from "date-fns/locale/pl";
import { pt } from "date-fns/locale/pt";
import { ru } from "date-fns/locale/ru";
import { zhCN } from "date-fns/locale/zh-CN";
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

const DATE_LOCALES = { en: enGB, es, fr, de, pt, it, pl, ru, ja, zh: zhCN, hi, ar };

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

const localDatePattern = (language: Language): string => {
  const { formatLong } =
    language === "en" && deviceRegion() === "US" ? enUS : DATE_LOCALES[language];
  // Some locales shorten the year, and evidence needs all four digits.
  return formatLong.date({ width: "short" }).replace(/y+/, "yyyy");
};

export const stampStyleOf = (settings: Settings): StampStyle => {
  const language = languageOf(settings.locale);
  return {
    ...overlaySettingsSchema.parse(settings),
    datePattern: settings.dateFormat === "local" ? localDatePattern(language) : null,
    words: i18n.getFixedT(language)("stamp", { returnObjects: true }),
  };
};
