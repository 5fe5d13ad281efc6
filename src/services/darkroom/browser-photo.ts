import { type Darkroom, namesOf, openExisting } from "../../evidence";
import { captureFolder } from "../files/folders";
import { createTiler } from "../painter/browser-tiles";
import { mapPicture } from "../painter/map-picture";
import { loadStampPainter } from "../painter/stamp-painter";
import type { Encoded, EncodeJob } from "./encoder-worker";
import { THUMBNAIL } from "./photo-thumbnail";

export type HeldFrame = Pick<EncodeJob, "frame" | "crop">;

/** Camera frames wait here, by their raw name: storing one would take longer than finishing it. */
export const heldFrames = new Map<string, HeldFrame>();

const takeFrame = async (rawName: string): Promise<HeldFrame> => {
  const held = heldFrames.get(rawName);
  heldFrames.delete(rawName);
  return (
    held ?? {
      frame: await createImageBitmap((await openExisting(captureFolder, rawName)).content as File),
      crop: 1,
    }
  );
};

// Started with the app, so that the first photo does not need the network to fetch its script.
const worker = new Worker(new URL("./encoder-worker", window.location.href));
let stopped: Error | undefined;
let answer: (reply: Encoded | Error) => void = () => undefined;
worker.onmessage = ({ data }: MessageEvent<Encoded | Error>) => answer(data);
worker.onerror = ({ message }) => answer((stopped = new Error(`The encoder stopped: ${message}`)));

const encode = async (job: EncodeJob): Promise<Encoded> => {
  if (stopped) throw stopped;
  const reply = await new Promise<Encoded | Error>((resolve) => {
    answer = resolve;
    worker.postMessage(job, [job.frame, ...job.tiles.map(({ pixels }) => pixels as ImageBitmap)]);
  });
  if (reply instanceof Error) throw reply;
  return reply;
};

const tile = createTiler();

export const stampPhoto: Darkroom["stampPhoto"] = async (
  { shot, moment, style, photoQuality },
  mapBytes,
) => {
  const { frame, crop } = await takeFrame(namesOf(shot.fileName).raw);
  const { width, height } = frame;
  const map = mapPicture(shot.captureId, mapBytes);
  try {
    const { patches, lines } = (await loadStampPainter(style))(moment, { width, height }, map);
    const tiles = await Promise.all(
      tile(patches).map(async (one) => ({ ...one, pixels: await createImageBitmap(one.pixels) })),
    );
    const encoded = await encode({
      frame,
      crop,
      tiles,
      quality: photoQuality,
      thumbnail: THUMBNAIL,
    });
    return { ...encoded, widthPx: width, heightPx: height, stampLines: lines };
  } finally {
    frame.close();
    map?.image.dispose();
  }
};
