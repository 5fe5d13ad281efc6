import type { ReactElement } from "react";

import type { ScaledPhotoProps } from "./ScaledPhoto";

// expo-image cannot ask for this decoding, and without it the page waits for every photo in view.
export const ScaledPhoto = ({ uri, size }: ScaledPhotoProps): ReactElement => (
  <img src={uri} alt="" decoding="async" loading="lazy" style={{ ...size, objectFit: "cover" }} />
);
