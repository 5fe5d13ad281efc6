export * from "./camera/Camera";
export * from "./capture-detail/CaptureDetail";
export * from "./gallery/Gallery";
export * from "./onboarding/Onboarding";
export * from "./overlay-editor/OverlayEditor";
export * from "./routes";
export * from "./settings/Settings";
export * from "./verify/Verify";
