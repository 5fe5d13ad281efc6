import { endOfWholeFragments, type MediaStamper, partialName } from "../../evidence";
import { captureFolder } from "../files/folders";

export const rescueClip: MediaStamper["rescueClip"] = async ({ shot }) => {
  const file = await captureFolder.open(partialName(shot.fileName));
  return file !== null && (await endOfWholeFragments(file)) > 0;
};
