export type ScriptFont = { family: string; covers: RegExp; asset: number };

/** On phones Skia falls back to the system's fonts, so none need to ship. */
export const SCRIPT_FONTS: ScriptFont[] = [];
