import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { type Colour, palette } from "../../utils";

const PATHS = {
  back: "M15 4l-8 8 8 8",
  forward: "M9 4l8 8-8 8",
  collapse: "M5 15l7-7 7 7",
  close: "M5 5l14 14M19 5L5 19",
  check: "M4 13l5 5L20 6",
  gear: "M10 2h4v3l2 1 3-2 2 4-2 2v4l2 2-2 4-3-2-2 1v3h-4v-3l-2-1-3 2-2-4 2-2v-4L3 8l2-4 3 2 2-1zM10 10h4v4h-4z",
  flash: "M13 2L5 14h6l-1 8 9-12h-6z",
  lens: "M4 11V6h15M16 2l4 4-4 4M20 13v5H5M8 22l-4-4 4-4",
  grid: "M3 3h18v18H3zM9 3v18M15 3v18M3 9h18M3 15h18",
  level: "M2 8h20v8H2zM9 8v8M15 8v8",
  gallery: "M3 4h18v16H3zM3 17l6-6 5 5 3-3 4 4",
  map: "M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14",
  photo: "M2 7h5l2-3h6l2 3h5v13H2zM9 10h6v6H9z",
  video: "M2 6h14v12H2zM16 11l6-4v10l-6-4",
  warning: "M12 3l10 18H2zM12 10v4M12 17v1",
  verify: "M4 3h16v11l-8 8-8-8zM8 11l3 3 5-6",
};

export type IconName = keyof typeof PATHS;

type Props = { name: IconName; colour?: Colour; side?: number };

export const Icon = ({ name, colour = "phosphor", side = 24 }: Props): ReactElement => (
  <Svg width={side} height={side} viewBox="0 0 24 24" aria-hidden>
    <Path
      d={PATHS[name]}
      fill="none"
      stroke={palette[colour]}
      strokeWidth={2}
      strokeLinecap="square"
    />
  </Svg>
);
