import type { Snapshot } from "../../validation";
import type { CaptureDeps } from "./capture-deps";
import { namesOf } from "./names";

/** True when something of a recording that did not end as it should can still be finished. */
export const rescueInterrupted = async (
  { folder, stamper, logError }: CaptureDeps,
  snapshot: Snapshot,
): Promise<boolean> => {
  const { kind, fileName } = snapshot.shot;
  if (kind !== "video") return false;
  const { reserve, interrupted } = namesOf(fileName);
  try {
    await folder.remove(reserve);
    // First, so that no kill can leave a rescued clip that does not say so.
    await folder.write(interrupted, []);
    return await stamper.rescueClip(snapshot);
  } catch (error) {
    return logError("rescuing a recording")(error) ?? false;
  }
};
