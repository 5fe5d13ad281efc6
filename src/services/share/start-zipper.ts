import { connectWorker } from "../../browser/connect-worker";
import { once } from "../../utils";
import type { Zipper } from "./zip-worker";

export const startZipper = once(async () => {
  const call = connectWorker<Zipper>(new Worker(new URL("./zip-worker", window.location.href)));
  await call((zipper) => zipper.ready());
  return call;
});
