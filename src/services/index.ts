export { addressSource } from "./address/address";
export { createAddressFinder } from "./address/address-finder";
export { discardOpenedArchives, openArchive } from "./archive/open-archive";
export { importBrand, removeBrandFiles } from "./brands/brands";
export { flashInUse, STROBE_HALF_PERIOD_MS } from "./camera/flash";
export { PracticeViewfinder } from "./camera/PracticeViewfinder";
export {
  type CameraHandle,
  type CameraInfo,
  type CameraTrouble,
  type Recorder,
  type Recording,
  uprightSize,
} from "./camera/types";
export { Viewfinder } from "./camera/Viewfinder";
export { clampZoom, formatZoom, MIN_ZOOM, ZOOM_STEP, zoomLimit } from "./camera/zoom";
export { captureDeps, captureIndex, captureQueue, onCaptureSettled } from "./captures/captures";
export { readClock, readLatestSeen, readSatelliteTime, storeLatestSeen } from "./clock/clock";
export { thisDevice } from "./device/device";
export { discardPicked, hasRoom, isOutOfSpace, linkTo, protectStorage } from "./files/files";
export { brandFolder, captureFolder } from "./files/folders";
export type { AppFolder, FileLink, StoredFile } from "./files/types";
export { openKeyValues } from "./key-values/key-values";
export { deviceRegion, i18n, languageOf, stampStyleOf, verdictText } from "./language/language";
export { numbersInOrder } from "./language/number-order";
export { LiveMap } from "./map/LiveMap";
export { fetchStaticMap, hasLiveMapKey, hasMapsKey } from "./map/static-map";
export { isLevel, orientationOf, type Turns } from "./motion/attitude";
export { watchAttitude } from "./motion/gravity";
export { holdScreen, watchScreenTurns } from "./motion/screen-turns";
export { watchOnline } from "./network/network";
export {
  checkOnline,
  isTooLargeToUpload,
  UPLOAD_LIMIT_MB,
  verifierUrl,
} from "./online-check/online-check";
export { LayerView } from "./painter/LayerView";
export { mapOutline } from "./painter/map-picture";
export { onStampOmissions } from "./painter/stamp-omissions";
export { loadStampPainter, type StampPainter } from "./painter/stamp-painter";
export { undrawableCharacters } from "./painter/typesetter";
export { askPermission, askUnlessRefused, openSystemSettings } from "./permissions/permissions";
export { type Permission, refusedPermissions } from "./permissions/refusals";
export { addToPhotos } from "./photo-library/photo-library";
export { watchDroppedFiles } from "./pickers/dropped-files";
export { pickFiles } from "./pickers/file-picker";
export { pickFromPhotos } from "./pickers/photo-picker";
export { positionSource } from "./position/position";
export { practiceSource } from "./position/practice-position";
export { type Position, trackPosition } from "./position/tracker";
export { preload } from "./preload/preload";
export { series, verifyEcdsa } from "./series/series-storage";
export { shareFile } from "./share/share";
export { clearExports, removeExportsSoon, shareBundle } from "./share/share-bundle";
export { shareText } from "./share/share-text";
export { playShutterSound } from "./sound/shutter-sound";
export { onOtherTabChange, warnOnClose } from "./tabs/tabs";
export { takeVolumeKeys } from "./volume-keys/volume-keys";
