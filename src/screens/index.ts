export { Camera } from "./camera/Camera";
export { CaptureDetail } from "./capture-detail/CaptureDetail";
export { Gallery } from "./gallery/Gallery";
export { Onboarding } from "./onboarding/Onboarding";
export { OverlayEditor } from "./overlay-editor/OverlayEditor";
export type { Routes, ScreenProps } from "./routes";
export { Settings } from "./settings/Settings";
export { Verify } from "./verify/Verify";
