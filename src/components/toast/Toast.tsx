import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissNotice, useNotices } from "../../stores";
import { PanelButton } from "../panel-button/PanelButton";
import { Readout, TEXT_TONES } from "../readout/Readout";

const SHOWN_FOR_MS = { good: 4000, caution: 8000, bad: 8000 };
const BORDERS = { good: "border-phosphor", caution: "border-caution", bad: "border-alarm" };
const BELOW_HEADER = 68;

/** The latest notice. Presses go through it, unless it has a button. */
export const Toast = (): ReactElement | null => {
  const notice = useNotices((state) => state.notice);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismissNotice, SHOWN_FOR_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { text, tone, action } = notice;
  return (
    <View
      className={`absolute inset-x-4 items-center ${action ? "" : "pointer-events-none"}`}
      style={{ top: top + BELOW_HEADER }}
    >
      <View
        role="alert"
        className={`w-full max-w-sm gap-2 border-2 bg-ground px-4 py-2 ${BORDERS[tone]}`}
      >
        <Readout testID="toast" tone={TEXT_TONES[tone]} className="text-center">
          {text}
        </Readout>
        {action ? <PanelButton label={action.label} onPress={action.run} /> : null}
      </View>
    </View>
  );
};
