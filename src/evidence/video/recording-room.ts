const MEGABYTE = 1024 * 1024;

export const LOW_SPACE_MB = 200;
/** Covers a few more seconds of 4K, the manifest and the stamp pictures. */
const RESERVE_BYTES = 50 * MEGABYTE;
/** The stamped copy is encoded anew and can come out larger than the raw clip. */
const COPY_FACTOR = 1.5;

export const roomBeforeRecording = (freeBytes: number): "enough" | "low" | "none" => {
  if (freeBytes <= RESERVE_BYTES) return "none";
  return freeBytes < LOW_SPACE_MB * MEGABYTE ? "low" : "enough";
};

/** `bytesToCopy` is the size so far of a clip that must still be written a second time. */
export const mustStopRecording = (freeBytes: number, bytesToCopy: number): boolean =>
  freeBytes <= RESERVE_BYTES + bytesToCopy * COPY_FACTOR;
