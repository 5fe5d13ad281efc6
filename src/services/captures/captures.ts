import { createStore } from "zustand/vanilla";

import { type CaptureDeps, createCaptureIndex, createCaptureQueue } from "../../evidence";
import { logError, withinTime, yieldIfBusy } from "../../utils";
import type { FailedCapture, ReadyCapture } from "../../validation";
import { isOutOfSpace } from "../files/files";
import { captureFolder } from "../files/folders";
import { openKeyValues } from "../key-values/key-values";
import { series } from "../series/series-storage";
import { stamper } from "../stamper/stamper";
import { withCaptureLock } from "../tabs/tabs";

type Settled = ReadyCapture | FailedCapture;

const lastSettled = createStore<Settled | null>(() => null);

/** Calls `listener` for each capture that becomes ready or fails. */
export const onCaptureSettled = (listener: (capture: Settled) => void): (() => void) =>
  lastSettled.subscribe((capture) => capture && listener(capture));

export const captureIndex = createCaptureIndex(openKeyValues("index"), logError);

export const captureDeps: CaptureDeps = {
  folder: captureFolder,
  index: captureIndex,
  stamper,
  series,
  withLock: withCaptureLock,
  isOutOfSpace,
  withinTime,
  yieldIfBusy,
  onSettled: (capture) => lastSettled.setState(capture, true),
  logError,
};

export const captureQueue = createCaptureQueue(captureDeps);
