import type { Size } from "../../evidence";
import type { Encode, Encoded, Hold, Job } from "./encoder-worker";

type Encoder = <Reply>(job: Job, transfer: Transferable[]) => Promise<Reply>;

const startEncoder = (): Encoder => {
  const worker = new Worker(new URL("./encoder-worker", window.location.href));
  const waiting = new Set<(reply: Error) => void>();
  let stopped: Error | undefined;
  worker.onerror = ({ message }) => {
    const error = (stopped = new Error(`The encoder stopped: ${message}`));
    waiting.forEach((answer) => answer(error));
  };
  return <Reply>(job: Job, transfer: Transferable[]) =>
    new Promise<Reply>((resolve, reject) => {
      if (stopped) throw stopped;
      const { port1, port2 } = new MessageChannel();
      const answer = (reply: Reply | Error): void => {
        waiting.delete(answer);
        port1.close();
        if (reply instanceof Error) reject(reply);
        else resolve(reply);
      };
      waiting.add(answer);
      port1.onmessage = ({ data }: MessageEvent<Reply | Error>) => answer(data);
      worker.postMessage(job, [port2, ...transfer]);
    });
};

// Two, so that one is always free to take a frame and give the camera its buffer back. They start
// with the app, so that the first photo needs no network to fetch their script.
const [first, second] = [startEncoder(), startEncoder()];
let encoding: Encoder | undefined;
let frames = 0;

export type HeldFrame = Size & { encode(job: Encode): Promise<Encoded>; drop(): Promise<void> };

/** Hands a frame to a worker, which keeps its pixels until they are dropped. */
export const holdFrame = async (
  frame: Hold["frame"],
  size: Size,
  crop: number,
): Promise<HeldFrame> => {
  const encoder = encoding === first ? second : first;
  const id = (frames += 1);
  await encoder({ id, hold: { frame, size, crop } }, [frame]);
  return {
    ...size,
    encode: (encode) => {
      encoding = encoder;
      return encoder<Encoded>(
        { id, encode },
        encode.tiles.map(({ pixels }) => pixels),
      ).finally(() => (encoding = undefined));
    },
    drop: () => encoder({ id, drop: true }, []),
  };
};
