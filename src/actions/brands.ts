import { MAX_BRAND_MEGABYTES, MAX_BRAND_MEGAPIXELS } from "../evidence";
import {
  captureIndex,
  discardPicked,
  i18n,
  importBrand,
  removeBrandFiles,
  type StoredFile,
} from "../services";
import { changeSettings, dismissNotice, setImporting, showWarning, useSettings } from "../stores";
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

/** Picks and deletions are numbered as they are pressed, and each role follows its highest. */
let presses = 0;
const latestPress = { watermark: 0, logo: 0 };

export const removeBrand = (role: BrandRole): void => {
  latestPress[role] = presses += 1;
  setImporting(role, false);
  changeSettings({ [role]: null });
};

export const pickBrand = async (
  role: BrandRole,
  pick: () => Promise<StoredFile[]>,
): Promise<void> => {
  const press = (presses += 1);
  const isLatest = (): boolean => latestPress[role] === press;
  try {
    const [file] = await pick();
    if (!file) return;
    latestPress[role] = Math.max(latestPress[role], press);
    if (isLatest()) setImporting(role, true);
    const imported = await importBrand(file).finally(() => discardPicked([file]));
    if (!isLatest()) return;
    if (typeof imported === "string") {
      const limits = { megabytes: MAX_BRAND_MEGABYTES, megapixels: MAX_BRAND_MEGAPIXELS };
      return showWarning(i18n.t(`editor.${imported}`, limits));
    }
    dismissNotice();
    changeBrand(role, imported);
  } catch (error) {
    showError(`importing a ${role}`)(error);
  } finally {
    if (isLatest()) setImporting(role, false);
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
