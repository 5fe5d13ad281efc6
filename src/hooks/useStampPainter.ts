import { useEffect, useState } from "react";

import { loadStampPainter, type StampPainter, stampStyleOf } from "../services";
import { useSettings } from "../stores";
import { logError } from "../utils";
import type { OverlayText } from "../validation";

/** The painter for the current settings, once its fonts and images have loaded. `texts` replace the saved ones. */
export const useStampPainter = (texts?: OverlayText[]): StampPainter | undefined => {
  const settings = useSettings();
  const [painter, setPainter] = useState<StampPainter>();
  useEffect(() => {
    let current = true;
    loadStampPainter(stampStyleOf({ ...settings, texts: texts ?? settings.texts })).then(
      (loaded) => current && setPainter(() => loaded),
      logError("loading the stamp"),
    );
    return () => {
      current = false;
    };
  }, [settings, texts]);
  return painter;
};
