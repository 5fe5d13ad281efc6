import type { FailedCapture, ReadyCapture } from "../../validation";
import type { Folder, LogError, MediaStamper, YieldIfBusy } from "../ports";
import type { Series } from "../series/series";
import type { CaptureIndex } from "./capture-index";

/** What the capture steps are handed. */
export type CaptureDeps = {
  folder: Folder;
  index: CaptureIndex;
  stamper: MediaStamper;
  series: Series;
  /** Runs `work` unless this or another tab is already working on that capture. */
  withLock(fileName: string, work: () => Promise<void>): Promise<void>;
  isOutOfSpace(error: unknown): Promise<boolean>;
  /** Rejects when `work` has not settled in time. */
  withinTime<T>(limitMs: number, work: Promise<T>): Promise<T>;
  yieldIfBusy: YieldIfBusy;
  /** Called once a capture is ready or has failed. */
  onSettled(capture: ReadyCapture | FailedCapture): void;
  logError: LogError;
};
