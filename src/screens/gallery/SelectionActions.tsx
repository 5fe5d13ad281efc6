import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, PanelButton, Readout } from "../../components";
import type { CaptureWork } from "../../hooks";
import { addToPhotos } from "../../services";
import { type Capture, isReady } from "../../validation";
import { formatSize } from "./format-size";

type Props = {
  selected: Capture[];
  /** False while there may be captures that are not listed yet. */
  complete: boolean;
  work: CaptureWork;
  onSelectAll(): void;
  onDeleted(): void;
};

export const SelectionActions = ({
  selected,
  complete,
  work,
  onSelectAll,
  onDeleted,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const disabled = selected.length === 0;
  const bytes = selected.filter(isReady).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <>
      <Readout testID="selection-size" size="small" className="text-center">
        {t("gallery.selectedSize", { size: formatSize(bytes) })}
      </Readout>
      <ActionRow>
        <PanelButton
          label={t("gallery.selectAll")}
          testID="select-all"
          disabled={!complete}
          onPress={onSelectAll}
        />
        <PanelButton
          label={t("share.saveToPhotos")}
          testID="save-selected"
          disabled={disabled || !addToPhotos}
          onPress={() => work.saveToPhotos(selected)}
        />
        <PanelButton
          look="danger"
          label={t("common.delete")}
          testID="delete-selected"
          disabled={disabled}
          onPress={() => work.remove(selected, onDeleted)}
        />
        <PanelButton
          label={t("share.receipt")}
          testID="share-receipt"
          disabled={disabled}
          onPress={() => work.shareReceipt(selected)}
        />
        <PanelButton
          look="main"
          label={t("gallery.share")}
          testID="share-selected"
          disabled={disabled}
          onPress={() => work.shareZip(selected)}
        />
      </ActionRow>
    </>
  );
};
