import { nextLatestSeen } from "../evidence";
import { readClock, readLatestSeen, readSatelliteTime, storeLatestSeen } from "../services";
import { currentSensors, useSensors } from "../stores";
import { logError } from "../utils";

/** Reads the satellite clock, and moves the latest time seen on. */
export const checkClockNow = async (): Promise<void> => {
  const satellite = await readSatelliteTime().catch(logError("reading the satellite clock"));
  if (satellite) useSensors.setState({ satellite });
  const latestMs = nextLatestSeen(currentSensors(), readClock());
  if (latestMs !== readLatestSeen()) storeLatestSeen(latestMs);
};
