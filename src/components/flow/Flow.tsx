import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

type Props = { direction: "ltr" | "rtl"; children: ReactNode };

/** Fills its parent and sets the direction of what it holds, with no restart of the app. */
export const Flow = ({ direction, children }: Props): ReactElement => (
  <View
    className="flex-1"
    {...(Platform.OS === "web" ? { dir: direction } : { style: { direction } })}
  >
    {children}
  </View>
);
