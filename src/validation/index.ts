export {
  type Capture,
  type CaptureFacts,
  captureFactsSchema,
  type CaptureFailure,
  type CaptureName,
  captureSchema,
  type FailedCapture,
  hasFacts,
  isReady,
  type ProcessingCapture,
  type ReadyCapture,
  readyCaptureSchema,
} from "./capture";
export {
  type AltitudeDatum,
  type CaptureKind,
  clipProgressSchema,
  type Facts,
  factsSchema,
  type Lens,
  type LocationFix,
  type Manifest,
  manifestSchema,
  type Numbering,
  type Orientation,
  type Outcome,
  type Shot,
  type TimeAndPlace,
  timeAndPlaceSchema,
} from "./facts";
export {
  type Anchor,
  anchorSchema,
  BRAND_OPACITY,
  BRAND_SCALE,
  type BrandImage,
  type BrandRole,
  characterCount,
  MAX_OVERLAY_TEXT_LENGTH,
  MAX_OVERLAY_TEXTS,
  type OverlayText,
  overlayTextSchema,
} from "./overlays";
export { parseStored } from "./parse-stored";
export {
  type Clock,
  type HeldFix,
  type KnownAddress,
  type SensorState,
  type TimelineEntry,
  timelineEntrySchema,
  type Witness,
} from "./sensors";
export { counterSchema, phoneKeysSchema } from "./series";
export {
  defaultSettings,
  type FlashMode,
  type Language,
  LANGUAGES,
  overlaySettingsSchema,
  type Settings,
  settingsSchema,
  type VideoRes,
} from "./settings";
export {
  type Device,
  type Snapshot,
  type StampStyle,
  type StampTimeAndPlace,
  type StampWords,
  storedSnapshotSchema,
  toStoredSnapshot,
} from "./snapshot";
