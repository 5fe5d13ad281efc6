import { createCaptureIndex, createCaptureQueue, type Workshop } from "../../evidence";
import { report } from "../../utils";
import type { Capture } from "../../validation";
import { darkroom } from "../darkroom/darkroom";
import { isOutOfSpace } from "../files/files";
import { captureFolder } from "../files/folders";
import { openKeyValues } from "../key-values/key-values";
import { claimCapture } from "../tabs/tabs";

const listeners = new Set<(capture: Capture) => void>();

/** Hears of each capture that becomes ready or fails. */
export const onCaptureSettled = (listener: (capture: Capture) => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const captureIndex = createCaptureIndex(openKeyValues("index"));

export const workshop: Workshop = {
  folder: captureFolder,
  index: captureIndex,
  darkroom,
  claim: claimCapture,
  isOutOfSpace,
  announce: (capture) => listeners.forEach((listener) => listener(capture)),
  log: report,
};

export const captureQueue = createCaptureQueue(workshop);
