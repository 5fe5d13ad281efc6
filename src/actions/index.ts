export { changeBrand, pickBrand, removeBrand, removeUnusedBrandFiles } from "./brands";
export { startPractice, switchLens, switchMode } from "./camera";
export { showError } from "./errors";
export { cleanUpGallery, deleteCaptures, LISTING_DELAY_MS, retryCapture } from "./gallery";
export { addOverlayText, changeOverlayText, removeOverlayText } from "./overlays";
export { hasRoomToRecord, startRecording } from "./record-video";
export { saveToPhotos } from "./save-to-photos";
export { shareSelection, shareStored } from "./share";
export { takePhoto } from "./take-photo";
