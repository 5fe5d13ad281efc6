export {
  addCapture,
  type AddOutcome,
  type CheckedCapture,
  checkedCaptures,
} from "./capture/add-capture";
export type { CaptureDeps } from "./capture/capture-deps";
export { createCaptureIndex } from "./capture/capture-index";
export { createCaptureQueue, type IndexState, type ShutterState } from "./capture/capture-queue";
export { type Day, groupByDay, whenOf } from "./capture/days";
export { openExisting, readWhole, writeWhole } from "./capture/folder-io";
export { compactTime, MIME_TYPES, namesOf, partialName } from "./capture/names";
export { removeCaptures, removeMissing } from "./capture/removal";
export { createSnapshot } from "./capture/snapshot";
export { refreshEntry } from "./capture/stored-entry";
export {
  type BundleEntry,
  contentBytes,
  inBatches,
  planBundle,
  zipBytesAtMost,
} from "./export/bundle";
export { receiptText } from "./export/receipt";
export {
  type BrandRefusal,
  judgeBrandFile,
  MAX_BRAND_MEGABYTES,
  MAX_BRAND_MEGAPIXELS,
} from "./file/brand-file";
export { factsBox } from "./file/facts-box";
export { factsOf, manifestBytes, manifestOf } from "./file/manifest";
export { photoFile } from "./file/photo-file";
export { decodeText, utf8 } from "./file/text";
export { mapWithProgress, partOf, PROGRESS_EVERY_MS, throwIfCancelled } from "./map-with-progress";
export { clockMarkOf, nextLatestSeen } from "./place/clock-check";
export { formatAccuracy, formatCoordinates } from "./place/coordinates";
export { metresBetween, type Point } from "./place/distance";
export { isCoarse, judgeFix, type Reading } from "./place/fix";
export { addReading, type FixHistory, holdFix, NO_FIXES } from "./place/fix-choice";
export { fixStateOf } from "./place/fix-state";
export { practiceReading } from "./place/practice-route";
export { formatSpeed, NO_READING } from "./place/speed";
export {
  formatAge,
  formatClipLength,
  formatDate,
  formatDuration,
  formatTime,
  formatTimeOfDay,
  formatZone,
} from "./place/time";
export { timeAndPlaceAt } from "./place/time-and-place";
export {
  type Bytes,
  type Exposure,
  type Folder,
  type HashOptions,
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
export { asPicked, type OpenArchive, type PickedFile } from "./verify/archive";
export { type Caution, cautionsOf } from "./verify/cautions";
export { type CheckSet, createCheckSet, EMPTY_REPORT, type SetReport } from "./verify/check-set";
export type { ReasonLine, ResultTone } from "./verify/describe-result";
export { describeRow, describeSet, type SetView, someOf } from "./verify/describe-set";
export { isSafeVerifierUrl, onlineReplySchema, UPLOAD_FIELDS } from "./verify/online-reply";
export type { CheckRow, VerdictRow } from "./verify/set-rows";
export { baseName, examineFile, openManifest } from "./verify/sort-files";
export { judge, type Verdict } from "./verify/verdict";
export type { VerdictText } from "./verify/verdict-text";
export { containerTags } from "./video/container-tags";
export { endOfWholeFragments } from "./video/fragments";
export { canKeepRecording, LOW_SPACE_MB, roomBeforeRecording } from "./video/recording-room";
export { parseTimeline, timelineLine, timelineSpans } from "./video/timeline";
export { addClipSecond, isInStartingMap } from "./video/whole-clip";
export { copyPacked, readZipDirectory } from "./zip/read-zip";
export { STORED, type ZipEntry } from "./zip/zip-format";
export { createZipWriter } from "./zip/zip-writer";
