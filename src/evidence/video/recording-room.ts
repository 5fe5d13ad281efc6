import type { HasRoom } from "../ports";

const MEGABYTE = 1024 * 1024;

export const LOW_SPACE_MB = 200;
/** Covers a few more seconds of 4K, the manifest and the stamp pictures. */
const RESERVE_BYTES = 50 * MEGABYTE;
/** The stamped copy is encoded anew and can come out larger than the raw clip. */
const COPY_FACTOR = 1.5;

/** `bytesToCopy` is the size so far of a clip that must still be written a second time. */
export const canKeepRecording = (hasRoom: HasRoom, bytesToCopy: number): Promise<boolean> =>
  hasRoom(RESERVE_BYTES + bytesToCopy * COPY_FACTOR);

export const roomBeforeRecording = async (hasRoom: HasRoom): Promise<"enough" | "low" | "none"> => {
  if (await hasRoom(LOW_SPACE_MB * MEGABYTE)) return "enough";
  return (await canKeepRecording(hasRoom, 0)) ? "low" : "none";
};
