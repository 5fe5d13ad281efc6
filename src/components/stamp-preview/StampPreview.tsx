import type { ReactElement } from "react";

import { useTimeAndPlace } from "../../hooks";
import { StampView, type StampViewProps } from "./StampView";

/** The stamp that a press would burn in now. */
export const StampPreview = (
  props: Omit<StampViewProps, "timeAndPlace" | "texts">,
): ReactElement => <StampView {...props} timeAndPlace={useTimeAndPlace()} />;
