import { failWith, LISTING_DELAY_MS, saveToPhotos } from "../hooks";
import {
  captureIndex,
  captureQueue,
  clearExports,
  i18n,
  languageOf,
  onCaptureSettled,
  onOtherTabChange,
  protectStorage,
  removeUnusedBrands,
  warnOnClose,
} from "../services";
import { mention, reloadSettings, useSettings, warn } from "../stores";
import { report } from "../utils";
import type { Capture, Settings } from "../validation";

const announce = (capture: Capture): void => {
  if (capture.status !== "ready")
    return warn(i18n.t(`failure.${capture.failure ?? "interrupted"}`));
  mention(i18n.t(`camera.${capture.kind}Saved`));
  if (useSettings.getState().autoSaveToPhotos) void saveToPhotos([capture]);
};

const followLanguage = ({ locale }: Settings): void => {
  if (languageOf(locale) !== i18n.language) void i18n.changeLanguage(languageOf(locale));
};

const isBrandInUse = (fileName: string): boolean => {
  const { watermark, logo } = useSettings.getState();
  const unfinished = captureIndex.all().some(({ status }) => status !== "ready");
  return unfinished || [watermark, logo].some((brand) => brand?.fileName === fileName);
};

/** Connects the services to the stores and notices, and finishes what the last run left. */
export const launch = async (): Promise<void> => {
  followLanguage(useSettings.getState());
  useSettings.subscribe(followLanguage);
  onCaptureSettled(announce);
  warnOnClose(() => captureQueue.pending() > 0);
  onOtherTabChange((store) => (store === "index" ? captureIndex.refresh() : reloadSettings()));
  protectStorage().catch(report);
  clearExports().catch(report);

  // An empty index may be a lost one, and that cannot wait.
  if (captureIndex.all().length > 0)
    await new Promise((resolve) => setTimeout(resolve, LISTING_DELAY_MS));

  await captureQueue
    .recover()
    .then(
      () => removeUnusedBrands(isBrandInUse).catch(report),
      failWith(i18n.t("common.storageUnreadable")),
    );
};
