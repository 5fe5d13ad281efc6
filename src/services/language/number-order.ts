import { i18n } from "./language";

const BEFORE_NUMBER = /(^|[\u0621-\u0652] )(?=[\d±+-])/g;

/** Right to left, an unmarked number parts from its sign and unit, and swaps with the next one. */
export const numbersInOrder = (text: string): string =>
  i18n.dir() === "rtl" ? text.replace(BEFORE_NUMBER, "$1\u200e") : text;
