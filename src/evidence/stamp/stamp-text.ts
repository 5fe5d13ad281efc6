import type { Anchor, StampStyle, StampTimeAndPlace, StampWords } from "../../validation";
import { type ClockMark, clockMarkOf } from "../place/clock-check";
import { formatAccuracy, formatCoordinates } from "../place/coordinates";
import { type FixState, fixStateOf } from "../place/fix-state";
import { formatSpeed } from "../place/speed";
import { formatAge, formatTime } from "../place/time";

export type Stamp = { timeAndPlace: StampTimeAndPlace; style: StampStyle };

/** A fact stays on one line. Addresses and custom texts wrap, and custom texts keep their line breaks. */
export type TextBlock = { role: "fact" | "address" | "custom"; text: string; anchor: Anchor };

/** Hebrew or Arabic, after nothing but digits, punctuation, symbols and emoji. */
const STARTS_RIGHT_TO_LEFT = /^[ -@[-`{-\u00bf\u2000-\u2bff\ud800-\udfff]*[\u05d0-\u08ff]/;
const ARABIC_BEFORE_NUMBER = /([\u0621-\u0652]) (?=[\d+-])/g;

export const readsRightToLeft = ({ role, text }: Pick<TextBlock, "role" | "text">): boolean =>
  role !== "fact" && STARTS_RIGHT_TO_LEFT.test(text);

/** Without the mark, a number after an Arabic word is drawn before it, apart from its unit. */
const keepNumbersInOrder = (text: string): string =>
  text.replace(ARABIC_BEFORE_NUMBER, "$1\u200e ");

const oneParagraph = (text: string): string =>
  // eslint-disable-next-line no-control-regex
  text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, " ").trim();

const withoutBlankLines = (text: string): string =>
  text
    .split(/[\n\v\f\r\u0085\u2028\u2029]/)
    .map(oneParagraph)
    .filter(Boolean)
    .join("\n");

const TIDY = { fact: keepNumbersInOrder, address: oneParagraph, custom: withoutBlankLines };

export const stalenessText = ({ clockDiffers, ageMs }: FixState, words: StampWords): string =>
  `${words.stale} ${clockDiffers ? `(${words.clockDiffers})` : formatAge(ageMs)}`;

export const clockMarkText = ({ key, amount }: ClockMark, words: StampWords): string =>
  words[key].replace("{{amount}}", amount);

export const addressText = (address: string, cached: boolean, words: StampWords): string =>
  cached ? `${address} (${words.cached})` : address;

const coordinatesText = ({ timeAndPlace, style }: Stamp): string => {
  const { location } = timeAndPlace;
  const fix = fixStateOf(timeAndPlace);
  if (!location) return fix.quality === "off" ? style.words.locationOff : style.words.noFix;
  const place = `${formatCoordinates(location, style.coordFormat)} ${formatAccuracy(location.accuracyM)}`;
  return fix.quality === "stale" ? `${place} ${stalenessText(fix, style.words)}` : place;
};

/** The user's own texts, as the stamp shows them. */
export const customTexts = (stamp: Stamp): string[] =>
  stampBlocks(stamp, false).flatMap(({ role, text }) => (role === "custom" ? [text] : []));

/** Whether a map belongs on this stamp at all. */
export const wantsMap = ({ timeAndPlace, style }: Stamp): boolean =>
  style.showMap && timeAndPlace.locationStatus === "fresh";

/** The words of the stamp, in reading order. */
export const stampBlocks = (stamp: Stamp, mapDrawn: boolean): TextBlock[] => {
  const { timeAndPlace, style } = stamp;
  const { words } = style;
  const off = timeAndPlace.locationStatus === "off";
  const blocks: TextBlock[] = [];
  const add = (role: TextBlock["role"], anchor: Anchor, text: string): void => {
    const clean = TIDY[role](text);
    const saidAlready =
      role === "fact" && blocks.some((block) => block.anchor === anchor && block.text === clean);
    if (clean && !saidAlready) blocks.push({ role, anchor, text: clean });
  };

  if (timeAndPlace.mocked) add("fact", style.coordsAnchor, words.simulated);
  if (style.showTime) add("fact", style.timeAnchor, formatTime(timeAndPlace, style));
  const clockMark = clockMarkOf(timeAndPlace);
  if (clockMark) add("fact", style.timeAnchor, clockMarkText(clockMark, words));
  if (style.showCoords) add("fact", style.coordsAnchor, coordinatesText(stamp));
  if (style.showMap && !mapDrawn && (off || !style.showCoords)) {
    add("fact", style.mapAnchor, coordinatesText(stamp));
  }
  if (style.showSpeed) {
    const speed = formatSpeed(timeAndPlace.speedMps, style.speedUnit);
    add("fact", style.speedAnchor, off ? words.locationOff : speed);
  }
  if (style.showAddress && off) add("fact", style.addressAnchor, words.locationOff);
  if (style.showAddress && timeAndPlace.address) {
    add(
      "address",
      style.addressAnchor,
      addressText(timeAndPlace.address, timeAndPlace.addressCached, words),
    );
  }
  for (const { enabled, anchor, text } of style.texts) if (enabled) add("custom", anchor, text);
  return blocks;
};
