import { type ReactElement, useLayoutEffect, useRef, useState } from "react";

import { createTiler } from "./browser-tiles";
import type { LayerViewProps } from "./LayerView";

// Skia's own view needs WebGL. A plain canvas works wherever a capture does.
export const LayerView = ({ layers, frame, size }: LayerViewProps): ReactElement => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [tile] = useState(createTiler);
  const [width, height] = [
    Math.round(size.width * devicePixelRatio),
    Math.round(size.height * devicePixelRatio),
  ];

  useLayoutEffect(() => {
    const context = canvas.current?.getContext("2d");
    context?.clearRect(0, 0, width, height);
    for (const { pixels, x, y } of tile(layers, width / frame.width))
      context?.drawImage(pixels, x, y);
  }, [layers, tile, frame.width, width, height]);

  return <canvas ref={canvas} width={width} height={height} style={size} />;
};
