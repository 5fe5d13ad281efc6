import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon, Thumbnail } from "../../components";
import { useNewestCapture } from "../../hooks";

type Props = { onPress(): void };

export const GalleryButton = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const latest = useNewestCapture();
  return (
    <Pressable
      role="button"
      testID="open-gallery"
      aria-label={t("gallery.title")}
      onPress={onPress}
      className="h-14 w-14 items-center justify-center border-2 border-phosphor active:opacity-60"
    >
      {latest ? <Thumbnail capture={latest} /> : <Icon name="gallery" />}
    </Pressable>
  );
};
