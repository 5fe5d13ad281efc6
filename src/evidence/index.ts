export type { CaptureDeps } from "./capture/capture-deps";
export { createCaptureIndex } from "./capture/capture-index";
export { createCaptureQueue, type ShutterState } from "./capture/capture-queue";
export { openExisting, readWhole, writeWhole } from "./capture/folder-io";
export { compactTime, MIME_TYPES, namesOf, partialName } from "./capture/names";
export { removeCaptures, removeMissing } from "./capture/removal";
export { createSnapshot } from "./capture/snapshot";
export { type BundleOutput, bundleRefusal, planBundle, writeBundle } from "./export/bundle";
export {
  type BrandRefusal,
  judgeBrandFile,
  MAX_BRAND_MEGABYTES,
  MAX_BRAND_MEGAPIXELS,
} from "./file/brand-file";
export { factsBox } from "./file/facts-box";
export { factsOf, manifestBytes, manifestOf } from "./file/manifest";
export { photoFile } from "./file/photo-file";
export { clockMarkOf, nextLatestSeen } from "./place/clock-check";
export { formatAccuracy, formatCoordinates } from "./place/coordinates";
export { metresBetween, type Point } from "./place/distance";
export { isCoarse, judgeFix, type Reading } from "./place/fix";
export { addReading, type FixHistory, holdFix, NO_FIXES } from "./place/fix-choice";
export { fixStateOf } from "./place/fix-state";
export { practiceReading } from "./place/practice-route";
export { formatSpeed, NO_READING } from "./place/speed";
export { formatAge, formatClipLength, formatDuration, formatTime, formatZone } from "./place/time";
export { timeAndPlaceAt } from "./place/time-and-place";
export {
  type Bytes,
  type Exposure,
  type Folder,
  type HasRoom,
  type KeyValues,
  type MediaStamper,
  ONE_SHOT_HASH_BYTES,
  type ReadableFile,
  type StampedPhoto,
  type TaskOptions,
} from "./ports";
export { createSeries, type KeyPair, type Series, type SeriesStorage } from "./series/series";
export { keyFingerprint, type VerifyEcdsa } from "./series/signature";
export { fitInside, overlaps, placeAtAnchor, type Rect, type Size } from "./stamp/geometry";
export {
  layoutStamp,
  type MeasureText,
  type PictureItem,
  type PictureRole,
  type TextItem,
  type TextRun,
} from "./stamp/stamp-layout";
export {
  addressText,
  clockMarkText,
  readsRightToLeft,
  stalenessText,
  wantsMap,
} from "./stamp/stamp-text";
export { checkFiles, checkPair, type CheckRow, withWaiting } from "./verify/check-files";
export { describeResult, type ResultTone } from "./verify/describe-result";
export { isSafeVerifierUrl, onlineReplySchema, UPLOAD_FIELDS } from "./verify/online-reply";
export { summarise, worstFirst, worstTone } from "./verify/summary";
export type { Verdict } from "./verify/verdict";
export type { VerdictText } from "./verify/verdict-text";
export { containerTags } from "./video/container-tags";
export { canKeepRecording, LOW_SPACE_MB, roomBeforeRecording } from "./video/recording-room";
export { parseTimeline, timelineLine, timelineSpans } from "./video/timeline";
export { addClipSecond, isInStartingMap } from "./video/whole-clip";
