import type { Anchor, BrandRole } from "../../validation";
import { type Rect, placeAtAnchor, type Size } from "./geometry";
import { type Stamp, stampBlocks, type TextBlock, wantsMap } from "./stamp-text";

/** Shares of the frame's short side. */
const FONT_SIZE = { small: 0.03, medium: 0.038, large: 0.046 };
const MARGIN = 0.025;
const MAP_SIDE = 0.32;

export type PictureRole = BrandRole | "map";
export type TextRun = Pick<TextBlock, "role" | "text"> & { fontSize: number };

/** The size that a text takes when wrapped at `maxWidth`. */
export type MeasureText = (run: TextRun, maxWidth: number) => Size;

/** `rect` is the text's plate, and `box` is where its lines go. */
export type TextItem = TextRun & { kind: "text"; anchor: Anchor; rect: Rect; box: Rect };
export type PictureItem = { kind: "picture"; role: PictureRole; opacity: number; rect: Rect };

export type StampLayout = {
  /** In drawing order, on whole pixels. */
  items: (PictureItem | TextItem)[];
  /** The text, in reading order. */
  lines: string[];
};

/** How much of its natural size each kind of thing keeps. */
type Squeeze = { custom: number; pictures: number; rest: number };

/** Tried in turn until all fits: custom text gives way first, then pictures, the facts last. */
const SQUEEZES: Squeeze[] = [
  ...[1, 0.9, 0.8, 0.7, 0.6, 0.5].map((custom) => ({ custom, pictures: 1, rest: 1 })),
  ...[0.85, 0.7, 0.55, 0.4, 0.3, 0.2, 0.1].map((pictures) => ({ custom: 0.5, pictures, rest: 1 })),
  ...[0.85, 0.7, 0.55, 0.4, 0.25, 0.1].map((rest) => ({
    custom: 0.5 * rest,
    pictures: 0.1 * rest,
    rest,
  })),
];

/** Line breaks give way before the facts do: those of long texts first, then all. */
const ATTEMPTS = [
  ...SQUEEZES.filter(({ pictures }) => pictures === 1).map((squeeze) => ({
    squeeze,
    maxLines: Infinity,
  })),
  ...SQUEEZES.filter(({ rest }) => rest === 1).map((squeeze) => ({ squeeze, maxLines: 3 })),
  ...SQUEEZES.map((squeeze) => ({ squeeze, maxLines: 1 })),
];

/** A text with too many lines runs on, with a mark for each break so that numbers stay apart. */
const limitLines = (block: TextBlock, maxLines: number): TextBlock => {
  const lines = block.text.split("\n");
  return lines.length > maxLines ? { ...block, text: lines.join("¶") } : block;
};

const UNWRAPPED = 1_000_000;

/** Time and coordinates are never wrapped or cut: a long line gets smaller type instead. */
const sizeText = (
  block: TextBlock,
  fontSize: number,
  maxWidth: number,
  measure: MeasureText,
): TextRun & Size => {
  const run = { role: block.role, text: block.text, fontSize };
  if (block.role !== "fact") return { ...run, ...measure(run, maxWidth) };
  let size = measure(run, UNWRAPPED);
  while (size.width > maxWidth && run.fontSize > 1) {
    run.fontSize *= Math.min(0.99, maxWidth / size.width);
    size = measure(run, UNWRAPPED);
  }
  return { ...run, ...size };
};

/** Turns a stamp and a frame size into things to draw. Preview, photo and video all use it. */
export const layoutStamp = (
  stamp: Stamp,
  frame: Size,
  pictures: Partial<Record<PictureRole, Size>>,
  measure: MeasureText,
): StampLayout => {
  const { style } = stamp;
  const short = Math.min(frame.width, frame.height);
  const margin = Math.round(short * MARGIN);
  const gap = Math.round(margin / 2);
  const area = {
    x: margin,
    y: margin,
    width: frame.width - 2 * margin,
    height: frame.height - 2 * margin,
  };
  const map = wantsMap(stamp) ? pictures.map : undefined;
  const wanted = stampBlocks(stamp, map !== undefined);

  const arrange = (blocks: TextBlock[], squeeze: Squeeze): StampLayout["items"] => {
    const taken: Rect[] = [];
    const place = (size: Size, anchor: Anchor): Rect => {
      const rect = placeAtAnchor(size, anchor, area, taken, gap);
      taken.push(rect);
      return rect;
    };

    const baseSize = short * FONT_SIZE[style.textSize];
    const pad = Math.round(baseSize * squeeze.rest * 0.45);
    const stackTexts = (anchor: Anchor): TextItem[] => {
      const runs = blocks
        .filter((block) => block.anchor === anchor)
        .map((block) => {
          const fontSize = baseSize * (block.role === "custom" ? squeeze.custom : squeeze.rest);
          return sizeText(block, fontSize, area.width - 2 * pad, measure);
        });
      const width = Math.max(...runs.map((run) => run.width));
      const edge = Math.round(pad * 0.6);
      const height = runs.reduce((sum, run) => sum + run.height, 2 * edge);
      const plate = place({ width: width + 2 * pad, height }, anchor);
      let y = plate.y + edge;
      return runs.map(({ role, text, fontSize, height }, at) => {
        const box = { x: plate.x + pad, y, width, height };
        const above = at === 0 ? edge : 0;
        const below = at === runs.length - 1 ? edge : 0;
        const rect = { ...plate, y: y - above, height: above + height + below };
        y += height;
        return { kind: "text", role, text, fontSize, anchor, rect, box };
      });
    };
    const texts = Array.from(new Set(blocks.map(({ anchor }) => anchor))).flatMap(stackTexts);

    const images: PictureItem[] = [];
    const addPicture = (
      role: PictureRole,
      shape: Size,
      width: number,
      anchor: Anchor,
      opacity: number,
    ): void => {
      // A very tall picture is held to two thirds of the frame before anything else gives way.
      const scale =
        Math.min(width / shape.width, (frame.height * 2) / 3 / shape.height) * squeeze.pictures;
      const size = {
        width: Math.max(1, Math.round(shape.width * scale)),
        height: Math.max(1, Math.round(shape.height * scale)),
      };
      images.push({ kind: "picture", role, opacity, rect: place(size, anchor) });
    };
    if (map) addPicture("map", map, short * MAP_SIDE, style.mapAnchor, 1);
    for (const brand of [style.logo, style.watermark]) {
      const shape = brand && pictures[brand.role];
      if (shape)
        addPicture(brand.role, shape, frame.width * brand.scale, brand.anchor, brand.opacity);
    }
    return [...images, ...texts];
  };

  let items: StampLayout["items"] = [];
  let blocks = wanted;
  for (const { squeeze, maxLines } of ATTEMPTS) {
    blocks = wanted.map((block) => limitLines(block, maxLines));
    items = arrange(blocks, squeeze);
    if (items.every(({ rect }) => rect.y >= area.y && rect.y + rect.height <= area.y + area.height))
      break;
  }
  return { items, lines: blocks.flatMap(({ text }) => text.split("\n")) };
};
