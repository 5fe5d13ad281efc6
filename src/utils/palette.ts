import colours from "../../tailwind.palette.json";

/** The Tailwind colours, for the places that take a value instead of a class. */
export const palette = colours;

export type Colour = keyof typeof palette;
