import { en } from "./en";

type English = typeof en;
type Plurals<Key> = Key extends `${infer Base}_other`
  ? `${Base}_${"zero" | "one" | "two" | "few" | "many"}`
  : never;

/** Every key of the English, with whichever plural forms the language has. */
export type Translation = {
  [Group in keyof English]: Record<Exclude<keyof English[Group], `${string}_one`>, string> &
    Partial<Record<Plurals<keyof English[Group]>, string>>;
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
