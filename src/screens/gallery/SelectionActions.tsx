import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { deleteCaptures, saveToPhotos, shareSelection, showError } from "../../actions";
import { ActionRow, PanelButton, ProgressBar } from "../../components";
import { useTask } from "../../hooks";
import { addToPhotos } from "../../services";
import type { Capture } from "../../validation";

type Props = { selected: Capture[]; onSelectAll(): void; onDeleted(): void };

export const SelectionActions = ({ selected, onSelectAll, onDeleted }: Props): ReactElement => {
  const { t } = useTranslation();
  const zipping = useTask();
  if (zipping.progress !== null)
    return (
      <ProgressBar
        label={t("share.zipping")}
        fraction={zipping.progress}
        onCancel={zipping.cancel}
      />
    );

  const none = selected.length === 0;
  const share = (): void =>
    zipping.run(
      (progress) => shareSelection(selected, progress),
      showError("making a ZIP", t("share.failed")),
    );
  const remove = async (): Promise<void> => {
    if (await deleteCaptures(selected)) onDeleted();
  };
  return (
    <ActionRow>
      <PanelButton label={t("gallery.selectAll")} testID="select-all" onPress={onSelectAll} />
      <PanelButton
        label={t("share.saveToPhotos")}
        testID="save-selected"
        disabled={none || !addToPhotos}
        onPress={() => saveToPhotos(selected)}
      />
      <PanelButton
        look="danger"
        label={t("common.delete")}
        testID="delete-selected"
        disabled={none}
        onPress={remove}
      />
      <PanelButton
        look="main"
        label={t("gallery.share")}
        testID="share-selected"
        disabled={none}
        onPress={share}
      />
    </ActionRow>
  );
};
