export * from "./capture";
export * from "./facts";
export * from "./overlays";
export * from "./parse-stored";
export * from "./settings";
export * from "./snapshot";
export * from "./surroundings";
