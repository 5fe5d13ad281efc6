import {
  type Facts,
  type Manifest,
  type Outcome,
  type Snapshot,
  timeAndPlaceSchema,
} from "../../validation";
import type { Bytes } from "../ports";
import { asciiJson, utf8 } from "./text";

const NOTICE =
  "The Photos library and messaging apps may re-encode this file, which changes its hash. " +
  "Verify the original, as shared from the app.";

export const deviceName = ({ make, model }: Snapshot["device"]): string =>
  model.toLowerCase().startsWith(make.toLowerCase()) ? model : `${make} ${model}`;

export const factsOf = ({ shot, timeAndPlace, device }: Snapshot, outcome: Outcome): Facts => {
  const known = timeAndPlaceSchema.parse(outcome.timeAndPlace ?? timeAndPlace);
  const { widthPx, heightPx, durationSec, stampLines } = outcome;
  return {
    version: 1,
    algorithm: "SHA-256",
    ...shot,
    ...known,
    widthPx,
    heightPx,
    durationSec,
    stampLines,
    device: deviceName(device),
    appVersion: device.appVersion,
  };
};

export const manifestOf = (facts: Facts, hash: string, sizeBytes: number): Manifest => {
  const { version, captureId, fileName, algorithm, ...rest } = facts;
  return { version, captureId, fileName, algorithm, hash, sizeBytes, ...rest, notice: NOTICE };
};

export const manifestBytes = (manifest: Manifest): Bytes => utf8(`${asciiJson(manifest, 2)}\n`);
