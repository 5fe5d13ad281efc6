import { randomUUID } from "expo-crypto";

import { changeSettings, useSettings } from "../stores";
import type { OverlayText } from "../validation";

const editTexts = (edit: (texts: OverlayText[]) => OverlayText[]): void =>
  changeSettings({ texts: edit(useSettings.getState().texts) });

export const addOverlayText = (): void =>
  editTexts((texts) => [...texts, { id: randomUUID(), text: "", anchor: "TL", enabled: true }]);

export const changeOverlayText = (id: string, change: Partial<OverlayText>): void =>
  editTexts((texts) => texts.map((text) => (text.id === id ? { ...text, ...change } : text)));

export const removeOverlayText = (id: string): void =>
  editTexts((texts) => texts.filter((text) => text.id !== id));
