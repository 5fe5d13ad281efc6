import { useTranslation } from "react-i18next";

import type { Say } from "../evidence";

/** The verdicts' wording in the app's language. */
export const useSay = (): Say => {
  const { t } = useTranslation();
  // Passed as `replace`, a file's name or a manifest's text can never act as an i18next option.
  return (key, values) => t(`verdict.${key}`, { replace: values });
};
