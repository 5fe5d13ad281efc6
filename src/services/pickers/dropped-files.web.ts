import { watchDrops } from "../../browser/watch-drops";
import type * as Phone from "./dropped-files";

export const watchDroppedFiles: typeof Phone.watchDroppedFiles = watchDrops;
