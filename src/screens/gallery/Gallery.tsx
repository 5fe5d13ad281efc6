import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cleanUpGallery, LISTING_DELAY_MS } from "../../actions";
import { ActionRow, IconButton, MenuScreen, PanelButton, StateCard } from "../../components";
import { useCaptures } from "../../hooks";
import type { Capture } from "../../validation";
import type { ScreenProps } from "../routes";
import { CaptureTile } from "./CaptureTile";
import { SelectionActions } from "./SelectionActions";

const SMALLEST_TILE = 110;
const GUTTER = 12;

export const Gallery = ({ navigation }: ScreenProps<"Gallery">): ReactElement => {
  const { t } = useTranslation();
  const captures = useCaptures();
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const selecting = selection !== null && captures.length > 0;
  const selected = selection ? captures.filter(({ fileName }) => selection.has(fileName)) : [];

  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * GUTTER;
  const columns = Math.max(2, Math.floor(width / SMALLEST_TILE));
  const side = Math.floor(width / columns);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(cleanUpGallery, LISTING_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  const toggle = useCallback(({ fileName }: Capture) => {
    setSelection((before) => {
      const after = new Set(before);
      if (!after.delete(fileName)) after.add(fileName);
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
      selected={selected}
      onDeleted={endSelection}
      onSelectAll={() => setSelection(new Set(captures.map(({ fileName }) => fileName)))}
    />
  ) : (
    <ActionRow>
      <PanelButton
        label={t("verify.title")}
        testID="open-verify"
        onPress={() => navigation.navigate("Verify")}
      />
      <PanelButton
        label={t("gallery.select")}
        testID="start-selecting"
        disabled={captures.length === 0}
        onPress={() => setSelection(new Set())}
      />
    </ActionRow>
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
            onPress={endSelection}
          />
        ) : undefined
      }
      footer={footer}
      scrolls={captures.length === 0}
    >
      {captures.length === 0 ? (
        <StateCard title={t("gallery.empty")}>
          <PanelButton
            look="main"
            label={t("gallery.toCamera")}
            onPress={() => navigation.popTo("Camera")}
          />
        </StateCard>
      ) : (
        <FlatList
          key={columns}
          data={captures}
          extraData={selection}
          numColumns={columns}
          keyExtractor={({ fileName }) => fileName}
          contentContainerStyle={{ padding: GUTTER }}
          getItemLayout={(_data, row) => ({
            length: side,
            offset: GUTTER + side * row,
            index: row,
          })}
          initialNumToRender={7}
          windowSize={5}
          renderItem={({ item }) => (
            <CaptureTile
              capture={item}
              side={side}
              selected={selection?.has(item.fileName)}
              onPress={selecting ? toggle : open}
              onLongPress={toggle}
            />
          )}
        />
      )}
    </MenuScreen>
  );
};
