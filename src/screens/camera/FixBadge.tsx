import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { explainFix, showError } from "../../actions";
import { Readout } from "../../components";
import { clockMarkOf, fixStateOf, formatAccuracy, stalenessText } from "../../evidence";
import { useTimeAndPlace } from "../../hooks";
import { numbersInOrder } from "../../services";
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

/** The state of the fix and of the clock, in words and a colour. A press explains them. */
export const FixBadge = (): ReactElement => {
  const { t } = useTranslation();
  const shown = useTimeAndPlace();
  const [look, text] = describe(shown, t);
  const clockMark = clockMarkOf(shown);
  const approximate = useSensors(({ access }) => access === "approximate");
  return (
    <Pressable
      testID="fix-state"
      role="button"
      onPress={() => explainFix(shown).catch(showError("asking for location"))}
      className={`min-h-11 justify-center px-2 active:opacity-60 ${clockMark && look === "bg-phosphor" ? "bg-caution" : look}`}
    >
      <Readout size="large" tone="inverse" className="text-center">
        {numbersInOrder(text)}
      </Readout>
      {clockMark ? (
        <Readout tone="inverse" className="text-center">
          {numbersInOrder(t(`stamp.${clockMark.key}`, { amount: clockMark.amount }))}
        </Readout>
      ) : null}
      {approximate ? (
        <Readout size="small" tone="inverse" className="text-center underline">
          {t("camera.allowPrecise")}
        </Readout>
      ) : null}
    </Pressable>
  );
};
