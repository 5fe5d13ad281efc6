import { verdictWording } from "./wording";

export type VerdictText = (
  key: keyof typeof verdictWording,
  values?: Record<string, string | number | undefined>,
) => string;

export const englishText: VerdictText = (key, values) =>
  verdictWording[key].replace(/\{\{(\w+)\}\}/g, (_whole, name: string) => String(values?.[name]));
