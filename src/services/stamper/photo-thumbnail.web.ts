import { startEncoders } from "./encoders";
import type * as Phone from "./photo-thumbnail";

let made = 0;

/** The encoders take turns. The page's own thread would encode only while it has nothing else to do. */
export const photoThumbnail: typeof Phone.photoThumbnail = (fileName) => {
  const [first, second] = startEncoders();
  const call = (made += 1) % 2 === 0 ? first : second;
  return call((encoder) => encoder.storedThumbnail(fileName));
};
