import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Option, OptionTree } from "../../components";
import { LANGUAGE_NAMES } from "../../locales";
import { changeSettings, useSettings } from "../../stores";
import { settingsSchema } from "../../validation";

/** Belongs first on its screen: anything above it would change height with the language. */
export const LanguageOptions = (): ReactElement => {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings.locale);
  const [expanded, setExpanded] = useState(false);
  const names = { device: t("settings.deviceLanguage"), ...LANGUAGE_NAMES };
  const heading: Option = {
    label: t("settings.locale"),
    // A long name could wrap this row, and push the list down.
    value: expanded ? undefined : names[chosen],
    expanded,
    testID: "setting-locale",
    onPress: () => setExpanded(!expanded),
  };
  const choices = settingsSchema.shape.locale.options.map((locale): Option => ({
    label: names[locale],
    checked: locale === chosen,
    nested: true,
    testID: `language-${locale}`,
    onPress: () => changeSettings({ locale }),
  }));
  return <OptionTree options={expanded ? [heading, ...choices] : [heading]} />;
};
