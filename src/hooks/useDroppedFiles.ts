import { useEffect } from "react";

import type { PickedFile } from "../evidence";
import { type StoredFile, watchDroppedFiles } from "../services";

/** On a computer, calls `onDrop` with the files of whatever is dropped on the screen, folders included. */
export const useDroppedFiles = (onDrop: (files: PickedFile<StoredFile>[]) => void): void =>
  useEffect(() => watchDroppedFiles?.(onDrop), [onDrop]);
