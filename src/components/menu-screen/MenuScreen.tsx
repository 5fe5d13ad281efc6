import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../icon-button/IconButton";
import { Readout } from "../readout/Readout";
import { Scanlines } from "../scanlines/Scanlines";

const FILL = { flex: 1 };

type Props = {
  title: string;
  children: ReactNode;
  /** Replaces the back button. Null leaves its place empty. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in view: above the content, or beside it on a wide screen. */
  pinned?: ReactNode;
  /** Stays at the bottom. */
  footer?: ReactNode;
  /** False for content that does its own scrolling. */
  scrolls?: boolean;
};

/** The frame of every screen but the camera. */
export const MenuScreen = ({
  title,
  children,
  leading,
  trailing,
  pinned,
  footer,
  scrolls = true,
}: Props): ReactElement => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const content = scrolls ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-3xl grow gap-4 self-center p-4"
    >
      {children}
    </ScrollView>
  ) : (
    children
  );
  const back = (
    <IconButton
      icon={i18n.dir() === "rtl" ? "forward" : "back"}
      label={t("common.back")}
      testID="back"
      onPress={navigation.goBack}
    />
  );
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <Scanlines />
      <View className="flex-row items-center gap-2 border-b-2 border-divider px-4 py-2">
        <View className="h-11 w-11">{leading === undefined ? back : leading}</View>
        <Readout
          role="heading"
          size={title.length > 16 ? "large" : "title"}
          numberOfLines={2}
          className="flex-1 text-center uppercase"
        >
          {title}
        </Readout>
        <View className="w-11">{trailing}</View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        {pinned ? (
          <View className={`flex-1 ${wide ? "flex-row" : ""}`}>
            <View className={`flex-[2] border-divider p-2 ${wide ? "" : "border-b-2"}`}>
              {pinned}
            </View>
            <View className="flex-[3]">{content}</View>
          </View>
        ) : (
          content
        )}
        {footer ? (
          <View className="border-t-2 border-divider">
            <View className="w-full max-w-3xl gap-2 self-center px-4 py-3">{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};
