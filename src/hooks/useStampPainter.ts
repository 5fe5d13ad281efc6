import { useEffect, useState } from "react";

import { loadStampPainter, type StampPainter, stampStyleOf } from "../services";
import { useSettings } from "../stores";
import { logError } from "../utils";

/** The painter for the current settings, once its fonts and images have loaded. */
export const useStampPainter = (): StampPainter | undefined => {
  const settings = useSettings();
  const [painter, setPainter] = useState<StampPainter>();
  useEffect(() => {
    let current = true;
    loadStampPainter(stampStyleOf(settings)).then(
      (loaded) => current && setPainter(() => loaded),
      logError("loading the stamp"),
    );
    return () => {
      current = false;
    };
  }, [settings]);
  return painter;
};
