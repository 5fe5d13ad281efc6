import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { cleanUpGallery, LISTING_DELAY_MS } from "../../actions";
import {
  ActionRow,
  IconButton,
  MenuScreen,
  PanelButton,
  ProgressBar,
  StateCard,
  StorageWarning,
} from "../../components";
import { useCaptures, useCaptureWork, useIndexState } from "../../hooks";
import type { Capture } from "../../validation";
import type { ScreenProps } from "../routes";
import { CaptureList } from "./CaptureList";
import { RebuildNotice } from "./RebuildNotice";
import { SelectionActions } from "./SelectionActions";

export const Gallery = ({ navigation }: ScreenProps<"Gallery">): ReactElement => {
  const { t } = useTranslation();
  const indexState = useIndexState();
  const work = useCaptureWork();
  // Deleting from the top would otherwise draw screen after screen of tiles that are about to go.
  const captures = useCaptures(work.progress !== null);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const [empty, complete] = [captures.length === 0, indexState === "complete"];
  const selecting = selection !== null && !empty;
  const selected = selection ? captures.filter(({ fileName }) => selection.has(fileName)) : [];

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(cleanUpGallery, LISTING_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  /** Selects them all, unless all are selected already. */
  const toggle = useCallback((group: Capture[]) => {
    setSelection((before) => {
      const after = new Set(before);
      const change = group.every(({ fileName }) => after.has(fileName)) ? "delete" : "add";
      for (const { fileName } of group) after[change](fileName);
      return after;
    });
  }, []);
  const open = useCallback(
    ({ fileName }: Capture) => navigation.navigate("CaptureDetail", { fileName }),
    [navigation],
  );
  const endSelection = (): void => setSelection(null);

  const footer = selecting ? (
    <SelectionActions
      {...{ selected, complete, work }}
      onDeleted={endSelection}
      onSelectAll={() => setSelection(new Set(captures.map(({ fileName }) => fileName)))}
    />
  ) : (
    <>
      {empty ? null : <StorageWarning />}
      <ActionRow>
        <PanelButton
          label={t("verify.title")}
          testID="open-verify"
          onPress={() => navigation.navigate("Verify")}
        />
        <PanelButton
          label={t("gallery.select")}
          testID="start-selecting"
          disabled={empty}
          onPress={() => setSelection(new Set())}
        />
      </ActionRow>
    </>
  );

  return (
    <MenuScreen
      title={selecting ? t("gallery.selected", { number: selected.length }) : t("gallery.title")}
      leading={
        selecting ? (
          <IconButton
            icon="close"
            label={t("common.cancel")}
            testID="end-selecting"
            disabled={work.busy}
            onPress={endSelection}
          />
        ) : undefined
      }
      footer={work.progress ? <ProgressBar {...work.progress} /> : footer}
      scrolls={empty}
    >
      {empty && complete ? (
        <StateCard title={t("gallery.empty")}>
          <PanelButton
            look="main"
            label={t("gallery.toCamera")}
            onPress={() => navigation.popTo("Camera")}
          />
        </StateCard>
      ) : null}
      {indexState === "rebuilding" || (empty && !complete) ? <RebuildNotice alone={empty} /> : null}
      {empty ? null : (
        <CaptureList
          {...{ captures, selection, complete }}
          disabled={work.busy}
          onOpen={open}
          onToggle={toggle}
        />
      )}
    </MenuScreen>
  );
};
