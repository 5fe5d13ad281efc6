import type { ReactElement } from "react";

import { FloatingNotice } from "../../components";
import { usePlacedNotice } from "../../hooks";

const PLACE = { bottom: 8, left: 16, right: 16 };

/** The latest notice, at the foot of its parent. Below the header it would cover the summary. */
export const NoticeAtFoot = (): ReactElement | null => {
  const notice = usePlacedNotice();
  return notice && <FloatingNotice notice={notice} style={PLACE} />;
};
