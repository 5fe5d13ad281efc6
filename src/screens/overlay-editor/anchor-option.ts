import type { TFunction } from "i18next";

import type { Option } from "../../components";
import { nextInCycle } from "../../utils";
import { type Anchor, anchorSchema } from "../../validation";

export const anchorOption = (
  anchor: Anchor,
  testID: string,
  t: TFunction,
  onChange: (anchor: Anchor) => void,
): Option => ({
  label: t("settings.position"),
  value: t(`anchor.${anchor}`),
  testID,
  onPress: () => onChange(nextInCycle(anchorSchema.options, anchor)),
});
