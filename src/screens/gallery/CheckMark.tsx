import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../../components";

type Props = { checked: boolean };

export const CheckMark = ({ checked }: Props): ReactElement => (
  <View
    className={`h-7 w-7 items-center justify-center border-2 border-phosphor ${checked ? "bg-phosphor" : "bg-ground"}`}
  >
    {checked ? <Icon name="check" colour="ground" side={20} /> : null}
  </View>
);
