import {
  checkStorageProtection,
  LISTING_DELAY_MS,
  loadSeries,
  removeUnusedBrandFiles,
  saveToPhotos,
  showError,
  warnOfStampOmissions,
} from "../actions";
import {
  captureIndex,
  captureQueue,
  clearExports,
  i18n,
  languageOf,
  onCaptureSettled,
  onOtherTabChange,
  preload,
  warnOnClose,
} from "../services";
import { reloadSettings, showMinorToast, showWarning, useSettings } from "../stores";
import { logError, yieldIfBusy } from "../utils";
import type { FailedCapture, ReadyCapture, Settings } from "../validation";

const showOutcome = (capture: ReadyCapture | FailedCapture): void => {
  if (capture.status === "failed") return showWarning(i18n.t(`failure.${capture.failure}`));
  if (capture.keyFingerprint)
    showMinorToast(
      i18n.t(capture.cutShort ? "camera.videoCutShort" : `camera.${capture.kind}Saved`),
    );
  else showWarning(i18n.t("camera.savedUnsigned"));
  if (useSettings.getState().autoSaveToPhotos) void saveToPhotos([capture]);
};

const followLanguage = ({ locale }: Settings): void => {
  if (languageOf(locale) !== i18n.language) void i18n.changeLanguage(languageOf(locale));
};

/** Connects the services to the stores and notices, and finishes what the last run left. */
export const launch = async (): Promise<void> => {
  followLanguage(useSettings.getState());
  useSettings.subscribe(followLanguage);
  onCaptureSettled(showOutcome);
  warnOfStampOmissions();
  warnOnClose(() => captureQueue.pending() > 0);
  onOtherTabChange("index", captureIndex.refresh);
  onOtherTabChange("settings", reloadSettings);
  void loadSeries();
  preload().catch(logError("loading what captures need"));
  void checkStorageProtection();
  clearExports().catch(logError("removing old ZIPs"));

  // An empty index may be a lost one, and that cannot wait.
  if (captureIndex.newest()) await new Promise((resolve) => setTimeout(resolve, LISTING_DELAY_MS));
  // Read now, a few at a time, so that no screen has to read thousands at once.
  for (const fileName of captureIndex.names()) {
    captureIndex.get(fileName);
    await yieldIfBusy();
  }

  await captureQueue.recover().then(
    ({ lost }) => {
      if (lost > 0) showWarning(i18n.t("failure.lostAtLaunch", { number: lost }));
      return removeUnusedBrandFiles();
    },
    showError("recovering captures", i18n.t("common.storageUnreadable")),
  );
};
