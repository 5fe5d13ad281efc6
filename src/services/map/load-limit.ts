import { useEffect } from "react";

const LOAD_LIMIT_MS = 10_000;

/** Gives up on a map that stays loading: a hung request or a refused key reports no error. */
export const useLoadLimit = (loading: boolean, onUnavailable: () => void): void =>
  useEffect(() => {
    if (!loading) return;
    const timer = setTimeout(onUnavailable, LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [loading, onUnavailable]);
