import { MAX_BRAND_MEGABYTES, MAX_BRAND_MEGAPIXELS } from "../evidence";
import {
  captureIndex,
  discardPicked,
  i18n,
  importBrand,
  removeBrandFiles,
  type StoredFile,
} from "../services";
import { changeSettings, dismissNotice, showWarning, useSettings } from "../stores";
import { logError } from "../utils";
import { type BrandImage, type BrandRole, isReady } from "../validation";
import { showError } from "./errors";

const DEFAULTS = {
  watermark: { opacity: 0.5, scale: 0.3, anchor: "TC" },
  logo: { opacity: 1, scale: 0.15, anchor: "TL" },
} as const;

export const changeBrand = (role: BrandRole, change: Partial<BrandImage>): void =>
  changeSettings({
    [role]: { role, ...DEFAULTS[role], ...useSettings.getState()[role], ...change },
  });

export const removeBrand = (role: BrandRole): void => changeSettings({ [role]: null });

export const pickBrand = async (
  role: BrandRole,
  pick: () => Promise<StoredFile[]>,
): Promise<void> => {
  try {
    const [file] = await pick();
    if (!file) return;
    const imported = await importBrand(file).finally(() => discardPicked(file));
    if (typeof imported === "string") {
      const limits = { megabytes: MAX_BRAND_MEGABYTES, megapixels: MAX_BRAND_MEGAPIXELS };
      return showWarning(i18n.t(`editor.${imported}`, limits));
    }
    dismissNotice();
    changeBrand(role, imported);
  } catch (error) {
    showError(`importing a ${role}`)(error);
  }
};

/** Replaced images stay while an unfinished capture could still name them. */
export const removeUnusedBrandFiles = async (): Promise<void> => {
  if (!captureIndex.all().every(isReady)) return;
  const isInUse = (fileName: string): boolean => {
    const { watermark, logo } = useSettings.getState();
    return [watermark, logo].some((brand) => brand?.fileName === fileName);
  };
  await removeBrandFiles(isInUse).catch(logError("removing unused images"));
};
