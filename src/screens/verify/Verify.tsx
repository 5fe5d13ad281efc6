import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { addToGallery, showError } from "../../actions";
import { ActionRow, MenuScreen, PanelButton, ProgressBar, Readout } from "../../components";
import { checkedCaptures, describeSet, EMPTY_REPORT } from "../../evidence";
import { useTask, useVerification } from "../../hooks";
import { verdictText } from "../../services";
import { showResultToast } from "../../stores";
import type { ScreenProps } from "../routes";
import { NoticeAtFoot } from "./NoticeAtFoot";
import { ReceiptField } from "./ReceiptField";
import { SetSummary } from "./SetSummary";
import { VerdictRowCard } from "./VerdictRowCard";

/** An ordinary set is drawn whole. A larger one is drawn as it is scrolled. */
const ROWS_AT_FIRST = 100;
const ROWS_AT_A_TIME = 6;

export const Verify = ({ route }: ScreenProps<"Verify">): ReactElement => {
  const { t, i18n } = useTranslation();
  const { report, progress, cancel, pick, paste, clear } = useVerification(route.params?.fileName);
  const adding = useTask();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the words follow the language
  const view = useMemo(() => describeSet(report, verdictText), [report, i18n.language]);
  const addable = useMemo(() => checkedCaptures(report.rows), [report]);
  const isEmpty = report === EMPTY_REPORT;

  useEffect(() => {
    if (view.rows.length > 0) showResultToast(view.headline, view.tone);
  }, [view]);

  const add = (): void =>
    adding.run(
      (options) => addToGallery(addable, options),
      showError("adding captures", t("verify.addNoSpace")),
    );
  const footer =
    progress !== null ? (
      <ProgressBar label={t("verify.checking")} fraction={progress} onCancel={cancel} />
    ) : adding.progress !== null ? (
      <ProgressBar label={t("verify.adding")} fraction={adding.progress} onCancel={adding.cancel} />
    ) : (
      <ActionRow>
        {isEmpty ? null : (
          <PanelButton label={t("verify.clear")} testID="verify-clear" onPress={clear} />
        )}
        {addable.some(({ facts }) => facts.fileName !== route.params?.fileName) ? (
          <PanelButton label={t("verify.addToGallery")} testID="add-to-gallery" onPress={add} />
        ) : null}
        <PanelButton look="main" label={t("verify.pick")} testID="verify-pick" onPress={pick} />
      </ActionRow>
    );

  return (
    <MenuScreen title={t("verify.title")} footer={footer} scrolls={false}>
      <View className="flex-1">
        <FlatList
          data={view.rows}
          keyExtractor={({ name }, at) => `${at} ${name}`}
          initialNumToRender={view.rows.length <= ROWS_AT_FIRST ? ROWS_AT_FIRST : ROWS_AT_A_TIME}
          maxToRenderPerBatch={ROWS_AT_A_TIME}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-3xl gap-2 self-center p-4"
          ListHeaderComponent={
            isEmpty ? (
              <Readout tone="muted">{t("verify.intro")}</Readout>
            ) : (
              <SetSummary view={view} />
            )
          }
          renderItem={({ item }) => <VerdictRowCard row={item} alone={view.rows.length === 1} />}
          ListFooterComponent={
            <View className="gap-4 pt-2">
              <ReceiptField
                disabled={progress !== null || adding.progress !== null}
                onSubmit={paste}
              />
              {isEmpty ? null : (
                <Readout size="small" tone="muted">
                  {verdictText("proves")}
                </Readout>
              )}
            </View>
          }
        />
        <NoticeAtFoot />
      </View>
    </MenuScreen>
  );
};
