import { useState } from "react";

import type { CameraTrouble } from "../services";

/** The camera's trouble, which is forgotten when `situation` changes, since that may have removed the cause. */
export const useCameraTrouble = (
  situation: string,
): [CameraTrouble | null, (trouble: CameraTrouble | null) => void] => {
  const [trouble, setTrouble] = useState<CameraTrouble | null>(null);
  const [before, setBefore] = useState(situation);
  // Not in an effect, which would run after the viewfinder's and undo what that reports at once.
  if (before !== situation) {
    setBefore(situation);
    setTrouble(null);
  }
  return [trouble, setTrouble];
};
