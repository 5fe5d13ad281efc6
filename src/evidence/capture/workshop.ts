import type { Capture } from "../../validation";
import type { Darkroom, Folder } from "../ports";
import type { CaptureIndex } from "./capture-index";

/** What the capture steps are handed. */
export type Workshop = {
  folder: Folder;
  index: CaptureIndex;
  darkroom: Darkroom;
  /** Runs `work` unless this or another tab is already working on that capture. */
  claim(fileName: string, work: () => Promise<void>): Promise<void>;
  isOutOfSpace(error: unknown): Promise<boolean>;
  /** Called once a capture is ready or has failed. */
  announce(capture: Capture): void;
  /** For errors that the capture survives, or whose cause the notice leaves out. */
  log(error: unknown): void;
};
