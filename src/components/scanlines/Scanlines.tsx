import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";

import { palette } from "../../utils";

/** Lies behind a screen's content, so it never falls on a picture. */
export const Scanlines = (): ReactElement => {
  const id = useId().replace(/\W/g, "");
  return (
    <View className="pointer-events-none absolute inset-0" aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={64} height={4} patternUnits="userSpaceOnUse">
            <Rect width={64} height={1} fill={palette.divider} opacity={0.45} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};
