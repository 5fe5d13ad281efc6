import {
  type Capture,
  captureSchema,
  type Facts,
  type Manifest,
  type Snapshot,
} from "../../validation";
import { deviceName } from "../file/manifest";
import { momentAt } from "../place/moment";
import { kindOf, timeInName } from "./names";

export const entryFromSnapshot = ({ shot, moment, device }: Snapshot): Capture => {
  const { clockDiffers, ...known } = moment;
  return { ...shot, ...known, device: deviceName(device), status: "processing" };
};

export const entryFromFacts = (facts: Facts): Capture =>
  captureSchema.parse({ ...facts, status: "processing" });

export const entryFromManifest = (manifest: Manifest): Capture => ({
  ...entryFromFacts(manifest),
  sha256: manifest.hash,
  sizeBytes: manifest.sizeBytes,
  status: "ready",
});

/** For files whose facts are all lost. It keeps them in sight, dated by their name. */
export const entryFromName = (fileName: string): Capture => {
  const wallMs = Date.parse(timeInName(fileName)) || 0;
  const nothing = { locationOn: true, held: null, address: null, practice: false };
  const { clockDiffers, ...moment } = momentAt(nothing, { wallMs, monotonicMs: 0, tzOffsetMin: 0 });
  return {
    ...moment,
    captureId: fileName,
    fileName,
    kind: kindOf(fileName),
    lens: "back",
    zoom: 1,
    orientation: "portrait",
    device: "",
    status: "processing",
  };
};
