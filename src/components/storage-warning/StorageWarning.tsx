import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useStorageUnprotected } from "../../stores";
import { Readout } from "../readout/Readout";

/** A standing line and not a toast, since it is true at every launch until it is put right. */
export const StorageWarning = (): ReactElement | null => {
  const { t } = useTranslation();
  if (!useStorageUnprotected()) return null;
  return (
    <Readout testID="storage-warning" size="small" tone="caution">
      {t(Platform.OS === "web" ? "common.storageMayBeCleared" : "common.storageInBackups")}
    </Readout>
  );
};
