import type { TFunction } from "i18next";

import type { Option } from "../../components";
import { addressSource, addToPhotos, hasMapsKey, takeVolumeKeys } from "../../services";
import { changeSettings } from "../../stores";
import { nextInCycle } from "../../utils";
import { anchorSchema, type Settings, settingsSchema, type VideoRes } from "../../validation";

const QUALITIES = [0.5, 0.6, 0.7, 0.8, 0.9, 1];

type KeysOf<Value> = {
  [Key in keyof Settings]: Settings[Key] extends Value ? Key : never;
}[keyof Settings];

export type OptionGroups = Record<"stamp" | "overlays" | "camera" | "app", Option[]>;

/** Every setting as a row whose press moves to the next value. */
export const settingOptions = (
  settings: Settings,
  resolutions: VideoRes[],
  t: TFunction,
): OptionGroups => {
  const cycle = <Key extends keyof Settings>(
    key: Key,
    label: string,
    values: readonly Settings[Key][],
    name: (value: Settings[Key]) => string,
  ): Option => ({
    label,
    value: name(settings[key]),
    testID: `setting-${key}`,
    onPress: () => changeSettings({ [key]: nextInCycle(values, settings[key]) }),
  });
  const toggle = (key: KeysOf<boolean>, label: string, note?: string): Option => ({
    ...cycle(key, label, [true, false], (on) => t(on ? "common.on" : "common.off")),
    note,
  });
  const overlay = (
    name: "Time" | "Coords" | "Speed" | "Address" | "Map",
    label: string,
    note?: string,
  ): Option[] => {
    const key = `${name.toLowerCase() as Lowercase<typeof name>}Anchor` as const;
    const position = cycle(key, t("settings.position"), anchorSchema.options, (anchor) =>
      t(`anchor.${anchor}`),
    );
    return [toggle(`show${name}`, label, note), { ...position, nested: true }];
  };
  const { shape } = settingsSchema;
  const phoneOnly = t("settings.phoneOnly");

  return {
    stamp: [
      cycle("coordFormat", t("settings.coordFormat"), shape.coordFormat.options, (format) =>
        t(`settings.${format}`),
      ),
      cycle("clock24h", t("settings.clock24h"), [true, false], (is24h) =>
        is24h ? "24 h" : "12 h",
      ),
      cycle("dateFormat", t("settings.dateFormat"), shape.dateFormat.options, (format) =>
        format === "iso" ? "ISO" : t("settings.localDate"),
      ),
      cycle("speedUnit", t("settings.speedUnit"), shape.speedUnit.options, (unit) =>
        unit === "kmh" ? "KM/H" : "MPH",
      ),
      cycle("textSize", t("settings.textSize"), shape.textSize.options, (size) =>
        t(`settings.${size}`),
      ),
      cycle("textColor", t("settings.textColor"), shape.textColor.options, (colour) =>
        t(`settings.${colour}`),
      ),
    ],
    overlays: [
      ...overlay("Time", t("detail.time")),
      ...overlay("Coords", t("detail.coordinates")),
      ...overlay("Speed", t("detail.speed")),
      ...overlay(
        "Address",
        t("detail.address"),
        t(addressSource ? "settings.addressNote" : "settings.noGeocoder"),
      ),
      ...overlay(
        "Map",
        t("settings.map"),
        [t("settings.mapNote"), ...(hasMapsKey() ? [] : [t("settings.noMapKey")])].join(" "),
      ),
    ],
    camera: [
      cycle(
        "photoQuality",
        t("settings.photoQuality"),
        QUALITIES,
        (quality) => `${Math.round(quality * 100)}%`,
      ),
      cycle(
        "videoRes",
        t("settings.videoRes"),
        resolutions.length > 0 ? resolutions : shape.videoRes.options,
        (resolution) => resolution,
      ),
      toggle("gridOn", t("camera.grid")),
      toggle("levelOn", t("camera.level")),
      toggle("audibleShutter", t("settings.audibleShutter")),
      toggle("volumeShutter", t("settings.volumeShutter"), takeVolumeKeys ? undefined : phoneOnly),
      toggle(
        "autoSaveToPhotos",
        t("settings.autoSaveToPhotos"),
        addToPhotos ? undefined : phoneOnly,
      ),
    ],
    app: [toggle("zipIncludesPage", t("settings.zipIncludesPage"), t("settings.zipPageNote"))],
  };
};
