import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissNotice, useNotices } from "../../stores";
import { PanelButton } from "../panel-button/PanelButton";
import { Readout } from "../readout/Readout";

const SHOWN_FOR_MS = { info: 4000, problem: 8000 };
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
        className={`w-full max-w-sm gap-2 border-2 bg-ground px-4 py-2 ${tone === "info" ? "border-phosphor" : "border-caution"}`}
      >
        <Readout
          testID="toast"
          tone={tone === "info" ? "normal" : "caution"}
          className="text-center"
        >
          {text}
        </Readout>
        {action ? <PanelButton label={action.label} onPress={action.run} /> : null}
      </View>
    </View>
  );
};
