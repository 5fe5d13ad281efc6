import { memo, type ReactElement, useCallback, useMemo } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatDate, groupByDay } from "../../evidence";
import { stampStyleOf } from "../../services";
import { useSettings } from "../../stores";
import type { Capture } from "../../validation";
import { CaptureTile } from "./CaptureTile";
import { DayHeading } from "./DayHeading";
import { type ListRow, listRows } from "./list-rows";

const SMALLEST_TILE = 110;
const GUTTER = 12;
const HEADING_HEIGHT = 48;
/** Two small lines, at the usual text size. */
const CAPTION_HEIGHT = 40;
const LARGEST_FONT_SCALE = 1.6;

type Props = {
  captures: Capture[];
  /** Null outside selection mode. */
  selection: ReadonlySet<string> | null;
  /** False while a day may have captures that are not listed yet. */
  complete: boolean;
  disabled: boolean;
  onOpen(capture: Capture): void;
  onToggle(captures: Capture[]): void;
};

const List = ({
  captures,
  selection,
  complete,
  disabled,
  onOpen,
  onToggle,
}: Props): ReactElement => {
  const settings = useSettings();
  const stampStyle = useMemo(() => stampStyleOf(settings), [settings]);
  const { left, right } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const room = width - left - right - 2 * GUTTER;
  const columns = Math.max(2, Math.floor(room / SMALLEST_TILE));
  const side = Math.floor(room / columns);
  const tileHeight = side + Math.ceil(CAPTION_HEIGHT * Math.min(fontScale, LARGEST_FONT_SCALE));
  const rows = useMemo(
    () => listRows(groupByDay(captures), { columns, heading: HEADING_HEIGHT, tiles: tileHeight }),
    [captures, columns, tileHeight],
  );
  const toggleOne = useCallback((capture: Capture) => onToggle([capture]), [onToggle]);

  const renderRow = ({ item }: { item: ListRow }): ReactElement =>
    item.kind === "heading" ? (
      <DayHeading
        day={formatDate(item.date, stampStyle)}
        height={item.length}
        selected={item.captures.every(({ fileName }) => selection?.has(fileName))}
        disabled={disabled || !complete}
        onPress={() => onToggle(item.captures)}
      />
    ) : (
      <View className="flex-row">
        {item.captures.map((capture) => (
          <CaptureTile
            key={capture.fileName}
            {...{ capture, side, stampStyle, disabled }}
            height={item.length}
            selected={selection?.has(capture.fileName)}
            onPress={selection ? toggleOne : onOpen}
            onLongPress={toggleOne}
          />
        ))}
      </View>
    );

  return (
    <FlatList
      testID="capture-list"
      data={rows}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
      getItemLayout={(_rows, index) => ({
        length: rows[index]?.length ?? 0,
        offset: rows[index]?.offset ?? 0,
        index,
      })}
      initialNumToRender={Math.ceil(height / tileHeight) + 1}
      windowSize={5}
      renderItem={renderRow}
    />
  );
};

export const CaptureList = memo(List);
