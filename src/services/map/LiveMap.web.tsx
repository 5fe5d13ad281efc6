import { type ReactElement, useState } from "react";

import { metresBetween } from "../../evidence";
import type { LiveMapProps } from "./LiveMap";
import { useLoadLimit } from "./load-limit";
import { staticMapUrl } from "./static-map";

const REDRAW_AFTER_M = 25;

// A static picture, so that no script of Google's runs in the page that holds the captures.
export const LiveMap = ({ point, side, onUnavailable }: LiveMapProps): ReactElement => {
  const [shown, setShown] = useState(point);
  if (metresBetween(shown, point) > REDRAW_AFTER_M) setShown(point);
  const url = staticMapUrl(shown);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  useLoadLimit(loadedUrl !== url, onUnavailable);
  return (
    <img
      src={url}
      width={side}
      height={side}
      alt=""
      draggable={false}
      onLoad={() => setLoadedUrl(url)}
      onError={onUnavailable}
    />
  );
};
