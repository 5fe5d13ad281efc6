export * from "./next-in-cycle";
export * from "./once";
export * from "./palette";
export * from "./report";
