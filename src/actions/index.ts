export { addToGallery } from "./add-to-gallery";
export { changeBrand, pickBrand, removeBrand, removeUnusedBrandFiles } from "./brands";
export { finishOnboarding, holdShutter, startPractice, switchLens, switchMode } from "./camera";
export { checkClockNow } from "./clock";
export { showError } from "./errors";
export { explainFix } from "./explain-fix";
export {
  checkStoredCapture,
  cleanUpGallery,
  confirmDeletion,
  deleteCaptures,
  LISTING_DELAY_MS,
  retryCapture,
} from "./gallery";
export { addOverlayText, changeOverlayText, removeOverlayText } from "./overlays";
export { recordVideo } from "./record-video";
export { saveToPhotos } from "./save-to-photos";
export { loadSeries, startNewSeries } from "./series";
export { shareReceipt, shareSelection, shareStored } from "./share";
export { warnOfStampOmissions } from "./stamp-omissions";
export { checkStorageProtection } from "./storage";
export { showRefusal, takePhoto } from "./take-photo";
