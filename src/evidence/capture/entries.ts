import {
  captureFactsSchema,
  type CaptureName,
  type Manifest,
  type ProcessingCapture,
  type ReadyCapture,
  readyCaptureSchema,
  type Snapshot,
} from "../../validation";
import { deviceName } from "../file/manifest";
import { keyFingerprint } from "../series/signature";
import { kindOf, timeInName } from "./names";

export const entryFromSnapshot = ({ shot, timeAndPlace, device }: Snapshot): ProcessingCapture => ({
  ...captureFactsSchema.parse({ ...shot, ...timeAndPlace, device: deviceName(device) }),
  status: "processing",
});

export const entryFromManifest = (manifest: Manifest): ReadyCapture =>
  readyCaptureSchema.parse({
    ...manifest,
    sha256: manifest.hash,
    keyFingerprint: manifest.publicKey && keyFingerprint(manifest.publicKey),
    status: "ready",
  });

/** For files whose facts are all lost. It keeps them in the gallery, dated by their name. */
export const entryFromName = (fileName: string): CaptureName => ({
  fileName,
  kind: kindOf(fileName),
  createdAt: new Date(Date.parse(timeInName(fileName)) || 0).toISOString(),
});
