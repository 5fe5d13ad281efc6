import { Image } from "expo-image";
import type { ReactElement } from "react";

import type { Size } from "../../evidence";

export type ScaledPhotoProps = { uri: string; size: Size };

/** A full-size photo, shown small. */
export const ScaledPhoto = ({ uri, size }: ScaledPhotoProps): ReactElement => (
  <Image source={{ uri }} cachePolicy="none" contentFit="cover" style={size} />
);
