export * from "./camera";
export * from "./notices";
export * from "./settings";
export * from "./surroundings";
