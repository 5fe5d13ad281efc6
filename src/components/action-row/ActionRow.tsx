import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode };

/** Buttons side by side. They wrap when their labels are long. */
export const ActionRow = ({ children }: Props): ReactElement => (
  <View className="w-full flex-row flex-wrap gap-2">{children}</View>
);
