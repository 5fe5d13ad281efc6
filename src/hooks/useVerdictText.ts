import { useTranslation } from "react-i18next";

import type { VerdictText } from "../evidence";

/** The verdicts' wording in the app's language. */
export const useVerdictText = (): VerdictText => {
  const { t } = useTranslation();
  // Passed as `replace`, a file's name or a manifest's text can never act as an i18next option.
  return (key, values) => t(`verdict.${key}`, { replace: values });
};
