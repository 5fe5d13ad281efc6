import { i18n } from "../services";
import { showWarning } from "../stores";
import { logError } from "../utils";

/** Gives a handler that logs an error with what was being done, and shows `text`. */
export const showError =
  (doing: string, text: string = i18n.t("common.failed")) =>
  (error: unknown): void => {
    logError(doing)(error);
    showWarning(text);
  };
