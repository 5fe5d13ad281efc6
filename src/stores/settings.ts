import type { z } from "zod";
import { create } from "zustand";

import type { KeyValues } from "../evidence";
import { deviceRegion, i18n, openKeyValues } from "../services";
import { logError } from "../utils";
import { defaultSettings, parseStored, type Settings, settingsSchema } from "../validation";
import { showWarning } from "./notices";

/** Each setting has a key of its own, so a damaged one falls back alone. */
export const readSettings = (store: KeyValues, region: string | null): Settings => {
  const stored = Object.entries<z.ZodType>(settingsSchema.shape)
    .map(([key, schema]) => [key, parseStored(schema, store.get(key))] as const)
    .filter(([, value]) => value !== undefined);
  const settings: Settings = { ...defaultSettings(region), ...Object.fromEntries(stored) };
  // A lamp that starts flashing by itself is a hazard.
  return settings.flashMode === "strobe" ? { ...settings, flashMode: "off" } : settings;
};

const store = openKeyValues("settings");

export const useSettings = create<Settings>(() => readSettings(store, deviceRegion()));

export const reloadSettings = (): void => useSettings.setState(readSettings(store, deviceRegion()));

export const changeSettings = (change: Partial<Settings>): void => {
  useSettings.setState(change);
  try {
    for (const [key, value] of Object.entries(change)) store.set(key, JSON.stringify(value));
  } catch (error) {
    logError("storing a setting")(error);
    showWarning(i18n.t("common.settingNotSaved"));
  }
};
