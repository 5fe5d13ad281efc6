import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

type Props = { direction?: "ltr"; children: ReactNode };

/** Fills its parent and lays it out in the language's direction, with no restart of the app. */
export const DirectionView = ({ direction, children }: Props): ReactElement => {
  const { i18n } = useTranslation();
  const dir = direction ?? i18n.dir();
  return (
    <View
      className="flex-1"
      {...(Platform.OS === "web" ? { dir, lang: i18n.language } : { style: { direction: dir } })}
    >
      {children}
    </View>
  );
};
