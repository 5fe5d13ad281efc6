import { keyFingerprint } from "../evidence";
import { captureIndex, i18n, series, storeLatestSeen } from "../services";
import { askToConfirm, showToast, useSeries } from "../stores";
import { logError } from "../utils";
import { isReady } from "../validation";
import { showError } from "./errors";

const showKey = (publicKey: string): void =>
  useSeries.setState({ fingerprint: keyFingerprint(publicKey) });

/** It makes the first key too, so that no press has to. */
export const loadSeries = (): Promise<void> =>
  series.publicKey().then(showKey, logError("reading the signing key"));

export const startNewSeries = async (): Promise<void> => {
  if (!(await askToConfirm(i18n.t("settings.confirmSeries"), i18n.t("settings.newSeries")))) return;
  try {
    showKey(await series.startNew(!captureIndex.all().every(isReady)));
    // This is the way out for a clock that was once far ahead.
    storeLatestSeen(0);
    showToast(i18n.t("settings.seriesStarted"));
  } catch (error) {
    showError("starting a new series")(error);
  }
};
