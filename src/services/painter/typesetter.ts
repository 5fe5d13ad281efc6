import plexMono from "@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf";
import {
  type SkCanvas,
  Skia,
  type SkParagraph,
  type SkParagraphBuilder,
  type SkTypeface,
  TextAlign,
  TextDirection,
} from "@shopify/react-native-skia";
import { Asset } from "expo-asset";

import {
  type MeasureText,
  readsRightToLeft,
  type Size,
  type TextItem,
  type TextRun,
} from "../../evidence";
import { once, palette, logError, withinTime } from "../../utils";
import { readUri } from "../files/files";
import { SCRIPT_FONTS } from "./script-fonts";

const MEASURES_KEPT = 400;
const FONT_LIMIT_MS = 3000;

export type Typesetter = {
  measure: MeasureText;
  draw(canvas: SkCanvas, item: TextItem, colour: string): void;
  /** The characters of `text` that would come out as empty boxes. With system fonts there are none. */
  lacking(text: string): string[];
};

export type FontWait = "limited" | "unlimited";

type Face = { family: string; typeface: SkTypeface };

const faceLoader = (family: string, asset: number): (() => Promise<Face>) =>
  once(async () => {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(await readUri(localUri ?? uri)),
    );
    if (!typeface) throw new Error(`The ${family} font could not be read`);
    return { family, typeface };
  });

/** One download has one limit, so a stalled font does not hold up each photo again. */
const limited = (load: () => Promise<Face>): (() => Promise<Face>) => {
  let last: { download: Promise<Face>; limit: Promise<Face> } | undefined;
  return () => {
    const download = load();
    if (last?.download !== download)
      last = { download, limit: withinTime(FONT_LIMIT_MS, download) };
    return Promise.race([download, last.limit]);
  };
};

const loadStampFace = faceLoader("Stamp", plexMono);
const scriptFaces = SCRIPT_FONTS.map(({ family, covers, asset }) => {
  const unlimited = faceLoader(family, asset);
  return { covers, unlimited, limited: limited(unlimited) };
});

const createTypesetter = (faces: Face[]): Typesetter => {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const { typeface, family } of faces) provider.registerFont(typeface, family);
  const fontFamilies = faces.map(({ family }) => family);

  // A builder owns a font collection and its caches, so builders are kept and reset.
  const builders = new Map<string, SkParagraphBuilder>();
  const shape = (
    run: TextRun,
    width: number,
    textAlign: TextAlign,
    colour: string,
  ): SkParagraph => {
    const textDirection = readsRightToLeft(run) ? TextDirection.RTL : TextDirection.LTR;
    const key = `${textAlign} ${textDirection}`;
    const builder =
      builders.get(key) ?? Skia.ParagraphBuilder.Make({ textAlign, textDirection }, provider);
    builders.set(key, builder);
    builder.reset();
    builder.pushStyle({ fontFamilies, fontSize: run.fontSize, color: Skia.Color(colour) });
    const paragraph = builder.addText(run.text).build();
    paragraph.layout(width);
    return paragraph;
  };

  const measured = new Map<string, Size>();
  return {
    measure: (run, maxWidth) => {
      const key = `${run.role} ${run.fontSize} ${maxWidth} ${run.text}`;
      const known = measured.get(key);
      if (known) return known;
      const paragraph = shape(run, maxWidth, TextAlign.Left, palette.white);
      // The spare pixel keeps rounding from wrapping the longest line when it is drawn.
      const width = Math.min(maxWidth, Math.ceil(paragraph.getLongestLine()) + 1);
      const size = { width, height: Math.ceil(paragraph.getHeight()) };
      paragraph.dispose();
      if (measured.size >= MEASURES_KEPT) measured.clear();
      measured.set(key, size);
      return size;
    },
    draw: (canvas, item, colour) => {
      const { anchor, box } = item;
      const toRight = anchor.endsWith("R") || readsRightToLeft(item);
      const align = anchor.endsWith("C")
        ? TextAlign.Center
        : toRight
          ? TextAlign.Right
          : TextAlign.Left;
      const paragraph = shape(item, box.width, align, colour);
      paragraph.paint(canvas, box.x, box.y);
      paragraph.dispose();
    },
    lacking: (text) =>
      SCRIPT_FONTS.length === 0
        ? []
        : Array.from(
            new Set(text.replace(/[\s\p{Control}\p{Default_Ignorable_Code_Point}]/gu, "")),
          ).filter((character) =>
            faces.every(({ typeface }) => !typeface.getGlyphIDs(character, 1)[0]),
          ),
  };
};

const typesetters = new Map<string, Typesetter>();

/**
 * A typesetter with the fonts that `text` needs. A script font that fails or is late never costs a
 * photo: it is left out, and `fontMissing` says whether the text suffers for it.
 */
export const loadTypesetter = async (
  text: string,
  wait: FontWait = "limited",
): Promise<Typesetter & { fontMissing: boolean }> => {
  const wanted = scriptFaces.filter(({ covers }) => covers.test(text));
  const loaded = await Promise.all([
    loadStampFace(),
    ...wanted.map((face) => face[wait]().catch(logError("loading a font"))),
  ]);
  const faces = loaded.filter((face) => face !== undefined);
  const key = faces.map(({ family }) => family).join();
  const typesetter = typesetters.get(key) ?? createTypesetter(faces);
  typesetters.set(key, typesetter);
  const fontMissing = faces.length < loaded.length && typesetter.lacking(text).length > 0;
  return { ...typesetter, fontMissing };
};

/** The characters that the app has no font for. While a font is missing, none is ruled out. */
export const undrawableCharacters = async (text: string): Promise<string[]> => {
  if (SCRIPT_FONTS.length === 0) return [];
  const { lacking, fontMissing } = await loadTypesetter(text);
  return fontMissing ? [] : lacking(text);
};
