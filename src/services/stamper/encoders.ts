import { transfer } from "comlink";

import { connectWorker, type WorkerCall } from "../../browser/connect-worker";
import type { Size } from "../../evidence";
import type { Encode, Encoded, Encoder, Hold } from "./encoder-worker";

const startEncoder = (): WorkerCall<Encoder> =>
  connectWorker(new Worker(new URL("./encoder-worker", window.location.href)));

let encoders: [WorkerCall<Encoder>, WorkerCall<Encoder>] | undefined;

/** Two, so that one is always free to take a frame and give the camera its buffer back. */
export const startEncoders = (): NonNullable<typeof encoders> =>
  (encoders ??= [startEncoder(), startEncoder()]);

let encoding: WorkerCall<Encoder> | undefined;
let frames = 0;

export type HeldFrame = Size & { encode(job: Encode): Promise<Encoded>; drop(): Promise<void> };

/** Hands a frame to a worker, which keeps its pixels until they are dropped. */
export const holdFrame = async (
  frame: Hold["frame"],
  size: Size,
  crop: number,
): Promise<HeldFrame> => {
  const [first, second] = startEncoders();
  const call = encoding === first ? second : first;
  const id = (frames += 1);
  await call((encoder) => encoder.hold(id, transfer({ frame, size, crop }, [frame])));
  return {
    ...size,
    encode: (job) => {
      encoding = call;
      const bitmaps = job.tiles.map(({ pixels }) => pixels);
      return call((encoder) => encoder.encode(id, transfer(job, bitmaps))).finally(
        () => (encoding = undefined),
      );
    },
    drop: () => call((encoder) => encoder.drop(id)),
  };
};
