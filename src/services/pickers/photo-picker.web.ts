import type * as Phone from "./photo-picker";

export const pickFromPhotos: typeof Phone.pickFromPhotos = null;
