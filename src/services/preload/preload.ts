import { loadTypesetter } from "../painter/typesetter";

/** Loads at launch what the first capture would otherwise wait for. */
export const preload = (): Promise<unknown> => loadTypesetter("");
