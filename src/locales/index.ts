import type { Language } from "../validation";
import { en } from "./en";
import type { Translation } from "./translation";

export const translations: Record<Language, Translation> = {
  en,
  es: en,
  fr: en,
  de: en,
  pt: en,
  it: en,
  pl: en,
  ru: en,
  ja: en,
  zh: en,
  hi: en,
  ar: en,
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
