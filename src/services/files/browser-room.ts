import type { HasRoom } from "../../evidence";
import { fileHandle, isNamed } from "./browser-paths";

const PROBE = "room-probe";

/** A probe holds the room that it asks about for a moment. Long writes take turns with it. */
export const betweenProbes = (write: () => Promise<void>): Promise<void> =>
  navigator.locks.request(PROBE, write);

/** Reserves the room and lets it go. Chromium's `storage.estimate()` always says 10 GiB are free. */
export const probeRoom: HasRoom = (bytes) =>
  navigator.locks.request(PROBE, async () => {
    try {
      const probe = await (await fileHandle("scratch", PROBE, { create: true })).createWritable();
      await probe.truncate(Math.ceil(bytes));
      await probe.abort();
      return true;
    } catch (error) {
      if (isNamed(error, "QuotaExceededError")) return false;
      throw error;
    }
  });
