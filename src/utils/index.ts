export { logError } from "./log-error";
export { nextInCycle } from "./next-in-cycle";
export { once } from "./once";
export { type Colour, palette } from "./palette";
export { withinTime } from "./time-limit";
export { yieldIfBusy } from "./yield-if-busy";
