import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissNotice, useNotices } from "../../stores";
import { FloatingNotice } from "./FloatingNotice";

const SHOWN_FOR_MS = { good: 4000, caution: 8000, bad: 8000 };
const BELOW_HEADER = 68;

/** The latest notice, below the header unless the screen places it. */
export const Toast = (): ReactElement | null => {
  const notice = useNotices((state) => state.notice);
  const placedByScreen = useNotices((state) => state.screensPlacing > 0);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismissNotice, SHOWN_FOR_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice || placedByScreen) return null;
  return (
    <FloatingNotice notice={notice} style={{ top: top + BELOW_HEADER, left: 16, right: 16 }} />
  );
};
