import type { Language } from "../validation";
import { ar } from "./ar";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { hi } from "./hi";
import { it } from "./it";
import { ja } from "./ja";
import { pl } from "./pl";
import { pt } from "./pt";
import { ru } from "./ru";
import { zh } from "./zh";
import type { Translation } from "./translation";

export const translations: Record<Language, Translation> = {
  en,
  es,
  fr,
  de,
  pt,
  it,
  pl,
  ru,
  ja,
  zh,
  hi,
  ar,
};

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
  it: "Italiano",
  pl: "Polski",
  ru: "Русский",
  ja: "日本語",
  zh: "简体中文",
  hi: "हिन्दी",
  ar: "العربية",
};
