import { useEffect } from "react";

import { checkClockNow } from "../actions";
import { logError } from "../utils";

const CHECK_EVERY_MS = 1000;

/** Checks the clock for as long as the app is open, whichever screen shows. */
export const useClockWatch = (): void =>
  useEffect(() => {
    const check = (): void => void checkClockNow().catch(logError("checking the clock"));
    const timer = setInterval(check, CHECK_EVERY_MS);
    check();
    return () => clearInterval(timer);
  }, []);
