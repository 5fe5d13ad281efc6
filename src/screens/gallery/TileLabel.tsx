import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, Readout } from "../../components";

type Props = { text: string; icon?: IconName; tone?: "caution" | "alarm"; testID: string };

/** A word or two laid over a tile's picture. */
export const TileLabel = ({ text, icon, tone, testID }: Props): ReactElement => (
  <View className="max-w-full flex-row items-center gap-1 self-start bg-ground px-1">
    {icon ? <Icon name={icon} colour={tone} side={14} /> : null}
    <Readout
      testID={testID}
      size="small"
      tone={tone}
      numberOfLines={1}
      className="shrink uppercase"
    >
      {text}
    </Readout>
  </View>
);
