import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Readout } from "../../components";
import { fixStateOf, formatAccuracy, stalenessText } from "../../evidence";
import { useTimeAndPlace } from "../../hooks";
import { openSystemSettings } from "../../services";
import { useSensors } from "../../stores";
import type { StampTimeAndPlace } from "../../validation";

type Look = "bg-phosphor" | "bg-caution" | "bg-alarm";

const describe = (timeAndPlace: StampTimeAndPlace, t: TFunction): [Look, string] => {
  const { location } = timeAndPlace;
  const fix = fixStateOf(timeAndPlace);
  if (fix.quality === "off") return ["bg-alarm", t("stamp.locationOff")];
  if (!location) return ["bg-caution", t("stamp.noFix")];
  if (fix.quality === "stale")
    return ["bg-caution", stalenessText(fix, t("stamp", { returnObjects: true }))];
  // Kept on one line, and in order after an Arabic word.
  const accuracy = `\u200e${formatAccuracy(location.accuracyM).replace(" ", "\u00a0")}`;
  const word = t(
    fix.simulated ? "stamp.simulated" : fix.quality === "coarse" ? "camera.coarse" : "camera.fresh",
  );
  return [fix.reliable ? "bg-phosphor" : "bg-caution", `${word} ${accuracy}`];
};

/** The state of the fix, in a word and a colour. It leads to the system settings when they can help. */
export const FixBadge = (): ReactElement => {
  const { t } = useTranslation();
  const [look, text] = describe(useTimeAndPlace(), t);
  const access = useSensors((live) => live.access);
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
