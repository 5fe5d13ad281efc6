import { Directory, File, Paths } from "expo-file-system";

import { captureSupport } from "../../../modules/capture-support";
import { type MediaStamper, namesOf } from "../../evidence";
import { logError } from "../../utils";
import { cameraFileExposure } from "../files/phone-paths";

/** The camera makes its file within this time of the press. File systems may round times down. */
const MADE_WITHIN_MS = { before: 1_000, after: 10_000 };

/**
 * expo-camera records into its own folder in the cache. iOS writes a fragment there every ten
 * seconds, so an interrupted movie plays up to the last one. Android's file may not play at all.
 */
export const rescueClip: MediaStamper["rescueClip"] = async ({ shot, timeAndPlace }) => {
  const folder = new Directory(Paths.cache, "Camera");
  const afterPressMs = ({ creationTime }: File): number =>
    (creationTime ?? NaN) - Date.parse(timeAndPlace.createdAt);
  const [clip] = (folder.exists ? folder.list() : [])
    .filter((entry): entry is File => entry instanceof File && /\.(mov|mp4)$/.test(entry.name))
    .filter(
      (file) =>
        afterPressMs(file) >= -MADE_WITHIN_MS.before && afterPressMs(file) <= MADE_WITHIN_MS.after,
    )
    .sort((a, b) => afterPressMs(a) - afterPressMs(b));
  if (!clip) return false;

  const found = await captureSupport
    ?.inspectClip(clip.uri)
    .catch(logError("reading an interrupted recording"));
  if (found?.durationSec) await cameraFileExposure(clip.uri).saveAs(namesOf(shot.fileName).raw);
  else clip.delete();
  return Boolean(found?.durationSec);
};
