import type * as Phone from "./volume-keys";

export const takeVolumeKeys: typeof Phone.takeVolumeKeys = null;
