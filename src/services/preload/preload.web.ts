import { startFilesWorker } from "../files/start-files-worker";
import { loadTypesetter } from "../painter/typesetter";
import { startZipper } from "../share/start-zipper";
import { loadVerifierPage } from "../share/verifier-page";
import { startEncoders } from "../stamper/encoders";
import type * as Phone from "./preload";

// All of these are fetched, and the network may be gone by the time they are needed.
export const preload: typeof Phone.preload = () =>
  Promise.all([
    loadTypesetter(""),
    startEncoders(),
    startFilesWorker(),
    startZipper(),
    loadVerifierPage(),
  ]);
