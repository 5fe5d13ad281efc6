import type { PickedFile } from "../../evidence";
import type { StoredFile } from "../files/types";

/** Gives the function that stops it. Null where nothing can be dropped. */
export const watchDroppedFiles:
  ((onDrop: (files: PickedFile<StoredFile>[]) => void) => () => void) | null = null;
