import { LANGUAGES } from "../validation";
import { translations } from ".";

const flatten = (translation) =>
  Object.fromEntries(
    Object.entries(translation).flatMap(([group, texts]) =>
      Object.entries(texts).map(([key, text]) => [`${group}.${key}`, text]),
    ),
  );
const english = flatten(translations.en);
const PLURAL = /_(zero|one|two|few|many|other)$/;
const slotsOf = (text) => (text.match(/\{\{\w+\}\}/g) ?? []).sort();

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s", (language) => {
  const texts = flatten(translations[language]);

  test("has every key, with each plural form of the language", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(Object.keys(texts).sort()).toEqual([...new Set(wanted)].sort());
  });

  test("keeps every placeholder, and leaves no sentence in English", () => {
    // Arabic says "none", "one" and "two" in words.
    const counted = Object.entries(texts).filter(
      ([key]) => language !== "ar" || !/_(zero|one|two)$/.test(key),
    );
    for (const [key, text] of counted)
      expect([key, slotsOf(text)]).toEqual([key, slotsOf(english[key.replace(PLURAL, "_other")])]);
    expect(
      Object.keys(texts).filter(
        (key) => !texts[key] || (texts[key] === english[key] && texts[key].length > 16),
      ),
    ).toEqual([]);
  });
});
