import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../evidence";

/** A view's size, and its `onLayout`. A hidden view keeps the size that it last had. */
export const useLayoutSize = (): [Size | undefined, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout];
};
