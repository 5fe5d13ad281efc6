import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import type { Rect, Size } from "../../evidence";

const SMALLEST_TARGET = 44;

/** Widens a span about its middle to suit a thumb, and keeps it within `room`. */
const widen = (start: number, length: number, room: number): [start: number, length: number] => {
  const wide = Math.max(length, SMALLEST_TARGET);
  return [Math.max(0, Math.min(start - (wide - length) / 2, room - wide)), wide];
};

type Props = { rects: Rect[]; size: Size; onPress(): void };

/** A button over each rectangle of the stamp. Screen readers and keyboards meet only the topmost. */
export const StampTargets = ({ rects, size, onPress }: Props): ReactElement[] => {
  const { t } = useTranslation();
  return rects.map((rect, at) => {
    const [left, width] = widen(rect.x, rect.width, size.width);
    const [top, height] = widen(rect.y, rect.height, size.height);
    const topmost = at === rects.length - 1;
    return (
      <Pressable
        key={at}
        testID={topmost ? "edit-stamp" : undefined}
        role="button"
        aria-label={t("camera.editOverlays")}
        aria-hidden={!topmost}
        tabIndex={topmost ? 0 : -1}
        onPress={onPress}
        className="absolute active:bg-phosphor/20"
        style={{ left, top, width, height }}
      />
    );
  });
};
