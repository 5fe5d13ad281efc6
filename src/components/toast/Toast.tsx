import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissNotice, useNotices } from "../../stores";
import { NoticeCard } from "./NoticeCard";

const SHOWN_FOR_MS = { good: 4000, caution: 8000, bad: 8000 };
const BELOW_HEADER = 68;

/** The latest notice. Presses go through it, unless it has a button. */
export const Toast = (): ReactElement | null => {
  const notice = useNotices((state) => state.notice);
  const placedByScreen = useNotices((state) => state.placedByScreen);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismissNotice, SHOWN_FOR_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice || placedByScreen) return null;
  return (
    <View
      className={`absolute inset-x-4 items-center ${notice.action ? "" : "pointer-events-none"}`}
      style={{ top: top + BELOW_HEADER }}
    >
      <NoticeCard notice={notice} />
    </View>
  );
};
