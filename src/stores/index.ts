export { setImporting, useBrandImports } from "./brand-imports";
export { setCameraInfo, setZoom, useCamera } from "./camera";
export {
  askToConfirm,
  dismissNotice,
  type Notice,
  placeNoticesOnScreen,
  showExplanation,
  showMinorToast,
  showResultToast,
  showToast,
  showWarning,
  useNotices,
} from "./notices";
export { currentSensors, setPractice, useSensors } from "./sensors";
export { useSeries } from "./series";
export { changeSettings, reloadSettings, useSettings } from "./settings";
export { useStorageUnprotected } from "./storage";
