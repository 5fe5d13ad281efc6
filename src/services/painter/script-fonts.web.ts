import emoji from "@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf";
import arabic from "@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf";
import bengali from "@expo-google-fonts/noto-sans-bengali/500Medium/NotoSansBengali_500Medium.ttf";
import hebrew from "@expo-google-fonts/noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf";
import japanese from "@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf";
import korean from "@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf";
import chinese from "@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf";
import tamil from "@expo-google-fonts/noto-sans-tamil/500Medium/NotoSansTamil_500Medium.ttf";
import thai from "@expo-google-fonts/noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf";
import general from "@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf";

import type { ScriptFont } from "./script-fonts";

/** In browsers Skia sees only the fonts that it is given. Each is fetched when a text needs it. */
export const SCRIPT_FONTS: ScriptFont[] = [
  { family: "Arabic", covers: /[\u0600-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/, asset: arabic },
  // Extended Latin, Greek, Cyrillic, Devanagari, punctuation and currency signs.
  { family: "General", covers: /[\u0900-\u097f\u0180-\u052f\u1d00-\u218f]/, asset: general },
  { family: "Hebrew", covers: /[\u0590-\u05ff]/, asset: hebrew },
  { family: "Bengali", covers: /[\u0980-\u09ff]/, asset: bengali },
  { family: "Tamil", covers: /[\u0b80-\u0bff]/, asset: tamil },
  { family: "Thai", covers: /[\u0e00-\u0e7f]/, asset: thai },
  { family: "Japanese", covers: /[\u3040-\u30ff\uff66-\uff9f]/, asset: japanese },
  { family: "Korean", covers: /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/, asset: korean },
  { family: "Emoji", covers: /[\u00a9\u00ae\u203c-\u2bff\ud83c-\ud83e]/, asset: emoji },
  // Also the arrows, shapes and mathematical signs that the others lack.
  {
    family: "Chinese",
    covers: /[\u2190-\u27bf\u2e80-\u303f\u3190-\u9fff\uf900-\ufaff\uff00-\uffef]/,
    asset: chinese,
  },
];
