import { transfer } from "comlink";
import pLimit from "p-limit";

import type { BlobFile } from "../src/browser/blob-file";
import { connectWorker } from "../src/browser/connect-worker";
import type { PickedFile } from "../src/evidence/verify/archive";
import type { RowView } from "../src/evidence/verify/describe-set";
import type { Finding } from "../src/evidence/verify/verdict";
import { nextTask } from "../src/utils/next-task";
import type { CaptureKind } from "../src/validation";
import { element } from "./page-dom";
import { firstFrame } from "./page-first-frame";
import type { Shrinker } from "./page-shrink.worker";

/** Put in by the build. */
declare const SHRINK_WORKER_SOURCE: string;

/** Longer sides in pixels, enough for about 250 to the inch in print. */
const [SIDE, SIDE_ALONE] = [800, 1800];
const [OPENED_AT_ONCE, DECODED_AT_ONCE] = [4, 2];
const MAX_STANDBY_BYTES = 256 * 1024 * 1024;
/** Stated, so that a browser never takes a file for anything that could run. */
const TYPES = { photo: "image/jpeg", video: "video/mp4" };

export type Picture = {
  frame: HTMLElement;
  /** Fills the frame, once. It never rejects: the frame says so if there is no picture. */
  make(options?: { standBy: boolean }): Promise<void>;
};

export type Pictures = {
  pictureOf(view: RowView<BlobFile>, alone: boolean): Picture | undefined;
  close(): void;
};

const workerUrl = URL.createObjectURL(
  new Blob([SHRINK_WORKER_SOURCE], { type: "text/javascript" }),
);

const showIn = (frame: HTMLElement, content: Node | string): void => {
  const shown = frame.querySelector("img");
  if (shown) URL.revokeObjectURL(shown.src);
  frame.replaceChildren(content);
};

const loadImage = (content: Blob, alt: string): Promise<HTMLImageElement> =>
  new Promise((resolve, reject) => {
    const image = Object.assign(new Image(), { alt, src: URL.createObjectURL(content) });
    image.onload = () => resolve(image);
    image.onerror = () => {
      URL.revokeObjectURL(image.src);
      reject(new Error("The file is not a picture that this browser can show"));
    };
  });

/** The pictures of one set, which are kept as it grows. */
export const startPictures = (): Pictures => {
  const [large, small] = [new Map<Finding, Picture>(), new Map<Finding, Picture>()];
  const [opening, shrinking] = [pLimit(OPENED_AT_ONCE), pLimit(DECODED_AT_ONCE)];
  const worker = new Worker(workerUrl);
  const inWorker = connectWorker<Shrinker>(worker);
  let standbyBytes = 0;

  const createPicture = (file: PickedFile<BlobFile>, kind: CaptureKind, side: number): Picture => {
    const frame = element("figure", { className: kind });
    const alt = `${kind === "photo" ? "Photo" : "First frame of"} ${file.name}`;
    const open = async (): Promise<Blob> => {
      // A picked file opens at once, so without this every picture would start before the summary shows.
      await nextTask();
      return new Blob([(await file.open()).content], { type: TYPES[kind] });
    };

    // The browser's own print command waits for nothing, so until a photo has been shrunk its
    // original can stand by. That is hidden on the screen, and so is decoded only for a print.
    const standBy = async (): Promise<Blob> => {
      const content = await open();
      showIn(frame, Object.assign(await loadImage(content, alt), { className: "print-only" }));
      return content;
    };

    const make: Picture["make"] = async (options) => {
      const bytes =
        options?.standBy && kind === "photo" && standbyBytes < MAX_STANDBY_BYTES ? file.size : 0;
      standbyBytes += bytes;
      try {
        const opened = bytes > 0 ? await opening(standBy) : undefined;
        const shrunk = await shrinking(async () => {
          const content = opened ?? (await open());
          // Decoded here, since WebKit lets no worker read a Blob on a page opened from disk.
          const whole = await (kind === "photo" ? createImageBitmap(content) : firstFrame(content));
          return inWorker((api) => api.shrink(transfer(whole, [whole]), side));
        });
        showIn(frame, await loadImage(shrunk, alt));
      } catch (error) {
        console.warn("Error while drawing a picture:", error);
        showIn(frame, "No preview");
      }
      standbyBytes -= bytes;
    };

    let made: Promise<void> | undefined;
    return { frame, make: (options) => (made ??= make(options)) };
  };

  return {
    pictureOf: (view, alone) => {
      if ("problem" in view || "problem" in view.row) return undefined;
      const { file, finding } = view.row;
      if (!file || !view.kind) return undefined;
      const known = alone ? large : small;
      const picture =
        known.get(finding) ?? createPicture(file, view.kind, alone ? SIDE_ALONE : SIDE);
      known.set(finding, picture);
      return picture;
    },
    close: () => {
      opening.clearQueue();
      shrinking.clearQueue();
      worker.terminate();
      for (const { frame } of [...large.values(), ...small.values()]) showIn(frame, "");
    },
  };
};
