import { connectWorker } from "../../browser/connect-worker";
import { once } from "../../utils";
import type { FilesWorker } from "./files-worker";

export const startFilesWorker = once(async () =>
  connectWorker<FilesWorker>(new Worker(new URL("./files-worker", window.location.href))),
);
