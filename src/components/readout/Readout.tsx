import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

const TONES = {
  normal: "text-phosphor",
  muted: "text-muted",
  caution: "text-caution",
  alarm: "text-alarm",
  inverse: "text-ground",
};

const SIZES = {
  hash: "font-stamp text-hash",
  small: "font-screen text-small",
  body: "font-screen text-body",
  large: "font-screen text-large",
  title: "font-screen text-title",
};

/** VT323 would squeeze "fi" and "ff" into one cell. */
const UNJOINED: TextStyle = { fontVariant: ["no-common-ligatures"] };

export type Tone = keyof typeof TONES;

export const TEXT_TONES = { good: "normal", caution: "caution", bad: "alarm" } as const;

type Props = Omit<TextProps, "style"> & {
  tone?: Tone;
  size?: keyof typeof SIZES;
  className?: string;
};

/** The one text primitive. */
export const Readout = ({
  tone = "normal",
  size = "body",
  className = "",
  ...props
}: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={1.6}
    style={UNJOINED}
    className={`${SIZES[size]} ${TONES[tone]} ${className}`}
    {...props}
  />
);
