/** Gives a handler that logs an error with what was being done. Nothing leaves the device. */
export const logError =
  (doing: string) =>
  (error: unknown): undefined =>
    void console.warn(`Error while ${doing}:`, error);
