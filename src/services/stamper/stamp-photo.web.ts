import { type MediaStamper, namesOf, openExisting } from "../../evidence";
import { captureFolder } from "../files/folders";
import { holdFrame } from "./encoders";
import { stampHeldFrame } from "./stamp-held-frame";

export const stampPhoto: MediaStamper["stampPhoto"] = async (snapshot, map) => {
  const { content } = await openExisting(captureFolder, namesOf(snapshot.shot.fileName).raw);
  const picture = await createImageBitmap(content as File);
  const frame = await holdFrame(picture, { width: picture.width, height: picture.height }, 1);
  return stampHeldFrame(frame, snapshot, map);
};
