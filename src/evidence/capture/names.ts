import type { CaptureKind } from "../../validation";

const CAPTURE_NAME = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z-[0-9a-f]{8}\.(?:jpg|mp4)/;

export const MIME_TYPES = { photo: "image/jpeg", video: "video/mp4" } as const;

export const compactTime = (iso: string): string => `${iso.slice(0, 19).replace(/[-:]/g, "")}Z`;

/** For example `20270106T082009Z-1a2b3c4d.jpg`. */
export const captureFileName = (createdAt: string, captureId: string, kind: CaptureKind): string =>
  `${compactTime(createdAt)}-${captureId.slice(0, 8)}.${kind === "photo" ? "jpg" : "mp4"}`;

export const kindOf = (fileName: string): CaptureKind =>
  fileName.endsWith(".jpg") ? "photo" : "video";

/** The capture that a file in the folder belongs to. */
export const ownerOf = (name: string): string | undefined => CAPTURE_NAME.exec(name)?.[0];

export const isCaptureName = (name: string): boolean => ownerOf(name) === name;

export const timeInName = (fileName: string): string =>
  fileName.replace(CAPTURE_NAME, "$1-$2-$3T$4:$5:$6.000Z");

export const partialName = (name: string): string => `${name}.part`;

export type CaptureNames = Record<
  | "manifest"
  | "thumbnail"
  | "snapshot"
  | "raw"
  | "map"
  | "timeline"
  | "progress"
  | "reserve"
  | "interrupted"
  | "added",
  string
>;

export const namesOf = (fileName: string): CaptureNames => ({
  manifest: `${fileName}.manifest.json`,
  thumbnail: `${fileName}.thumb`,
  snapshot: `${fileName}.snapshot`,
  // Players go by the ending, and whoever is sent this clip should see what it is.
  raw: kindOf(fileName) === "video" ? `${fileName}.unstamped.mp4` : `${fileName}.raw`,
  map: `${fileName}.map`,
  timeline: `${fileName}.timeline`,
  progress: `${fileName}.progress`,
  // Room that a browser holds back while it records, to finish the clip if space runs out.
  reserve: `${fileName}.reserve`,
  // An empty file, which says that the recording did not end as it should.
  interrupted: `${fileName}.interrupted`,
  // An empty file, which says that the capture came from a checked set.
  added: `${fileName}.added`,
});

/** The files that only an unfinished capture needs. The snapshot goes last. */
export const workFilesOf = (fileName: string): string[] => {
  const { raw, map, timeline, progress, reserve, interrupted, snapshot } = namesOf(fileName);
  return [
    raw,
    map,
    ...(kindOf(fileName) === "video" ? [timeline, progress, reserve, interrupted] : []),
    snapshot,
  ];
};
