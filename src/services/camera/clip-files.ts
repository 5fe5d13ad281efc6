import type { StreamTargetChunk } from "mediabunny";

import { type Bytes, namesOf, partialName, utf8 } from "../../evidence";
import { logError } from "../../utils";
import type { Outcome } from "../../validation";
import { betweenProbes } from "../files/browser-room";
import { captureFolder } from "../files/folders";
import { openInPlace } from "../files/in-place-file";

/** Enough for a clip's facts, its manifest and its thumbnail. */
const RESERVE_BYTES = 512 * 1024;

/** The files that a browser writes while it records. All that is written outlives a kill. */
export type ClipFiles = {
  clip: WritableStream<StreamTargetChunk>;
  log(progress: Omit<Outcome, "durationSec">): void;
  /** Gives the reserve back, and adds the clip's last box if there is one. */
  close(trailer?: Bytes): Promise<void>;
};

export const openClipFiles = async (fileName: string): Promise<ClipFiles> => {
  const names = namesOf(fileName);
  const [clip, log] = await Promise.all([
    openInPlace("captures", partialName(fileName)),
    openInPlace("captures", names.progress),
    captureFolder
      .write(names.reserve, [new Uint8Array(RESERVE_BYTES)])
      .catch(logError("reserving room")),
  ]);
  return {
    clip: new WritableStream({
      write: ({ data, position }) => betweenProbes(() => clip.write(data, position)),
    }),
    log: (progress) =>
      void betweenProbes(() => log.write(utf8(`${JSON.stringify(progress)}\n`))).catch(
        logError("logging a recording's facts"),
      ),
    close: async (trailer) => {
      try {
        await betweenProbes(log.close);
        await captureFolder.remove(names.reserve);
        if (trailer) await clip.write(trailer);
      } finally {
        await clip.close();
      }
    },
  };
};
