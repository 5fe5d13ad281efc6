export { setCameraInfo, setZoom, useCamera } from "./camera";
export {
  askToConfirm,
  dismissNotice,
  showExplanation,
  showMinorToast,
  showToast,
  showWarning,
  useNotices,
} from "./notices";
export { currentSensors, setPractice, useSensors } from "./sensors";
export { changeSettings, reloadSettings, useSettings } from "./settings";
