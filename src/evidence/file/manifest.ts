import {
  type Facts,
  type Manifest,
  type Outcome,
  type Snapshot,
  timeAndPlaceSchema,
} from "../../validation";
import type { Bytes } from "../ports";
import { customTexts } from "../stamp/stamp-text";
import { asciiJson, utf8 } from "./text";

/** Verifiers compare this with the manifest's, so it cannot change within version 1. */
export const MANIFEST_NOTICE =
  "The Photos library and messaging apps may re-encode this file, which changes its hash. " +
  "Verify the original, as shared from the app.";

export const deviceName = ({ make, model }: Snapshot["device"]): string =>
  model.toLowerCase().startsWith(make.toLowerCase()) ? model : `${make} ${model}`;

export const factsOf = (snapshot: Snapshot, outcome: Outcome): Facts => {
  const { shot, timeAndPlace, device, numbering } = snapshot;
  const known = timeAndPlaceSchema.parse(outcome.timeAndPlace ?? timeAndPlace);
  const { widthPx, heightPx, durationSec, stampLines, cutShort } = outcome;
  return {
    version: 1,
    algorithm: "SHA-256",
    ...shot,
    ...known,
    widthPx,
    heightPx,
    durationSec,
    cutShort,
    stampLines,
    texts: customTexts(snapshot),
    device: deviceName(device),
    platform: device.platform,
    appVersion: device.appVersion,
    ...numbering,
  };
};

export const manifestOf = (
  facts: Facts,
  hash: string,
  sizeBytes: number,
  signature?: string,
): Manifest => {
  const { version, captureId, fileName, algorithm, ...rest } = facts;
  return {
    version,
    captureId,
    fileName,
    algorithm,
    hash,
    sizeBytes,
    ...rest,
    signature,
    notice: MANIFEST_NOTICE,
  };
};

export const manifestBytes = (manifest: Manifest): Bytes => utf8(`${asciiJson(manifest, 2)}\n`);
