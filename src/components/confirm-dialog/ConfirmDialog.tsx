import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";

import { useNotices } from "../../stores";
import { ActionRow } from "../action-row/ActionRow";
import { DirectionView } from "../direction-view/DirectionView";
import { PanelButton } from "../panel-button/PanelButton";
import { Readout } from "../readout/Readout";

export const ConfirmDialog = (): ReactElement | null => {
  const { t } = useTranslation();
  const question = useNotices((state) => state.question);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Modal transparent supportedOrientations={["portrait", "landscape"]} onRequestClose={decline}>
      <DirectionView>
        <View className="flex-1 items-center justify-center bg-black/80 p-4">
          <View
            role="alertdialog"
            testID="dialog"
            className="max-h-full w-full max-w-sm gap-4 border-2 border-phosphor bg-ground p-4"
          >
            <ScrollView>
              <Readout>{question.text}</Readout>
            </ScrollView>
            <ActionRow>
              {question.accept ? (
                <PanelButton label={t("common.cancel")} testID="decline" onPress={decline} />
              ) : null}
              <PanelButton
                look={question.look ?? "main"}
                label={question.accept ?? t("common.close")}
                testID="confirm"
                onPress={() => question.answer(true)}
              />
            </ActionRow>
          </View>
        </View>
      </DirectionView>
    </Modal>
  );
};
