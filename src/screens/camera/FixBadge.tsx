import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Readout } from "../../components";
import { formatAccuracy, isCoarse, stalenessText } from "../../evidence";
import { useMoment } from "../../hooks";
import { openSystemSettings } from "../../services";
import { useSurroundings } from "../../stores";
import type { StampMoment } from "../../validation";

type Look = "bg-phosphor" | "bg-caution" | "bg-alarm";

const describe = (moment: StampMoment, t: TFunction): [Look, string] => {
  const { location, locationStatus, mocked } = moment;
  if (locationStatus === "off") return ["bg-alarm", t("stamp.locationOff")];
  if (!location) return ["bg-caution", t("stamp.noFix")];
  if (locationStatus === "stale")
    return ["bg-caution", stalenessText(moment, t("stamp", { returnObjects: true }))];
  // Kept on one line, and in order after an Arabic word.
  const accuracy = `\u200e${formatAccuracy(location.accuracyM).replace(" ", "\u00a0")}`;
  if (mocked) return ["bg-caution", `${t("stamp.simulated")} ${accuracy}`];
  return isCoarse(location)
    ? ["bg-caution", `${t("camera.coarse")} ${accuracy}`]
    : ["bg-phosphor", `${t("camera.fresh")} ${accuracy}`];
};

/** The state of the fix, in a word and a colour. It leads to the system settings when they can help. */
export const FixBadge = (): ReactElement => {
  const { t } = useTranslation();
  const [look, text] = describe(useMoment(), t);
  const access = useSurroundings((live) => live.access);
  const help = access === "precise" ? null : openSystemSettings;
  return (
    <Pressable
      testID="fix-state"
      role={help ? "button" : undefined}
      focusable={help !== null}
      onPress={help ?? undefined}
      className={`min-h-11 justify-center px-2 ${look}`}
    >
      <Readout size="large" tone="inverse" className="text-center">
        {text}
      </Readout>
      {help ? (
        <Readout size="small" tone="inverse" className="text-center underline">
          {t(access === "off" ? "common.openSettings" : "camera.allowPrecise")}
        </Readout>
      ) : null}
    </Pressable>
  );
};
