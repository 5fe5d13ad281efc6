import type { VideoSample } from "mediabunny";

import { fitInside, type Size, timeAndPlaceAt } from "../../evidence";
import { readClock } from "../clock/clock";
import { createTiler, type Tile } from "../painter/browser-tiles";
import { mapPicture } from "../painter/map-picture";
import type { StampPainter, StampPicture } from "../painter/stamp-painter";
import { drawFrame, opaqueContext } from "../stamper/browser-canvas";
import type { RecordingJob } from "./types";

export type LiveCamera = { track: MediaStreamVideoTrack; frame: Size; crop(): number };

type FrameStamper = {
  process(sample: VideoSample): OffscreenCanvas;
  /** The text on the first frame. */
  firstLines(): string[];
  dispose(): void;
};

/** Draws each camera frame under the stamp, which is painted again each second. */
export const createFrameStamper = (
  job: RecordingJob,
  camera: LiveCamera,
  size: Size,
  painter: StampPainter,
): FrameStamper => {
  const context = opaqueContext(size);
  const tile = createTiler();
  let tiles: Tile[] = [];
  let paintedSecond: number | undefined;
  let map: StampPicture | undefined;
  const mapLoaded = job.map.then((bytes) => (map = mapPicture(job.snapshot.shot.captureId, bytes)));
  let firstLines: string[] | undefined;
  return {
    firstLines: () => firstLines ?? [],
    process: (sample) => {
      const clock = readClock();
      const second = Math.floor(clock.wallMs / 1000);
      if (second !== paintedSecond) {
        const { layers, lines } = painter(timeAndPlaceAt(job.sensors(), clock), size, map);
        [tiles, paintedSecond] = [tile(layers), second];
        firstLines ??= lines;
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
