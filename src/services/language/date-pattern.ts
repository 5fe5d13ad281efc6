import { getLocales } from "expo-localization";

const SAMPLE = Date.UTC(2033, 10, 22);
const FIELDS: Record<string, string> = { 2033: "yyyy", 11: "MM", 22: "dd" };

/**
 * The date's order and separator in the device's region, as a date-fns pattern.
 * Null, which means the ISO date, where the platform cannot tell.
 */
export const localDatePattern = (): string | null => {
  const [{ languageCode, regionCode }] = getLocales();
  const tag = [languageCode ?? "en", regionCode].filter(Boolean).join("-");
  const format = new Intl.DateTimeFormat(`${tag}-u-ca-gregory-nu-latn`, {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    timeZone: "UTC",
  });
  // English in a region that has no data for it would get the order of the United States.
  if (regionCode !== "US" && /^en(-u-|$)/.test(format.resolvedOptions().locale)) return null;
  // A sample is read back, so that nothing rests on each engine's `formatToParts`.
  const sample = format.format(SAMPLE);
  const fields = (sample.match(/\d+/g) ?? []).flatMap((digits) => FIELDS[digits] ?? []);
  return fields.length === 3 ? fields.join(/[./-]/.exec(sample)?.[0] ?? " ") : null;
};
