import type { VideoSample } from "mediabunny";

import {
  addClipSecond,
  fitInside,
  isInStartingMap,
  type Size,
  timeAndPlaceAt,
} from "../../evidence";
import type { Outcome, TimeAndPlace } from "../../validation";
import { readClock } from "../clock/clock";
import { createTiler, type Tile } from "../painter/browser-tiles";
import { mapPicture } from "../painter/map-picture";
import type { StampPainter, StampPicture } from "../painter/stamp-painter";
import { drawFrame, opaqueContext } from "../stamper/browser-canvas";
import type { FrameWatch } from "./frame-watch";
import type { RecordingJob } from "./types";

export type LiveCamera = {
  track: MediaStreamVideoTrack;
  frame: Size;
  frames: FrameWatch;
  crop(): number;
};

type FrameStamper = {
  process(sample: VideoSample): OffscreenCanvas;
  /** The text on the first frame, and the facts of all the frames so far. */
  stamped(): Pick<Outcome, "stampLines" | "timeAndPlace">;
  dispose(): void;
};

/** Draws each camera frame under the stamp, which is painted again each second. */
export const createFrameStamper = (
  job: RecordingJob,
  camera: LiveCamera,
  size: Size,
  painter: StampPainter,
  onSecond: () => void,
): FrameStamper => {
  const context = opaqueContext(size);
  const tile = createTiler();
  let tiles: Tile[] = [];
  let paintedSecond: number | undefined;
  let map: StampPicture | undefined;
  const mapLoaded = job.map.then((bytes) => (map = mapPicture(job.snapshot.shot.captureId, bytes)));
  let firstLines: string[] | undefined;
  let wholeClip: TimeAndPlace = job.snapshot.timeAndPlace;
  return {
    stamped: () => ({ stampLines: firstLines ?? [], timeAndPlace: wholeClip }),
    process: (sample) => {
      const clock = readClock();
      const second = Math.floor(clock.wallMs / 1000);
      if (second !== paintedSecond) {
        const now = timeAndPlaceAt(job.sensors(), clock);
        const shownMap = isInStartingMap(wholeClip, now) ? map : undefined;
        const { layers, lines } = painter(now, size, shownMap);
        wholeClip = addClipSecond(wholeClip, now);
        [tiles, paintedSecond] = [tile(layers), second];
        firstLines ??= lines;
        onSecond();
      }
      // A phone's browser turns the frames when it is turned. They are fitted in, never stretched.
      const fitted = fitInside({ width: sample.displayWidth, height: sample.displayHeight }, size);
      if (fitted.width < size.width || fitted.height < size.height)
        context.clearRect(0, 0, size.width, size.height);
      drawFrame(context, sample.toCanvasImageSource(), fitted, camera.crop());
      for (const { pixels, x, y } of tiles) context.drawImage(pixels, x, y);
      return context.canvas;
    },
    dispose: () => void mapLoaded.then(() => map?.image.dispose()),
  };
};
