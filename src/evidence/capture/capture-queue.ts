import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { type Capture, type Snapshot, toStoredSnapshot } from "../../validation";
import { asciiJson, utf8 } from "../file/text";
import { mapWithProgress } from "../map-with-progress";
import type { Bytes, Exposure } from "../ports";
import type { CaptureDeps } from "./capture-deps";
import { entryFromSnapshot } from "./entries";
import { finishCapture, type FinishJob } from "./finish";
import { writeWhole } from "./folder-io";
import { capturesToRecover, type ListedCapture } from "./inspect";
import { rescueInterrupted } from "./interrupted-clip";
import { namesOf } from "./names";
import { recoverCapture } from "./recovery";
import { markError } from "./status";

export const MAX_WAITING = 10;

/** A picture taken later than this is refused rather than given the time of the press. */
const EXPOSURE_LIMIT_MS = 10_000;

/** A key store that takes longer than this is done without, and the capture is saved unsigned. */
const NUMBER_LIMIT_MS = 3_000;

export type ShutterState = "free" | "exposing" | "busy";

/** Until it is `complete`, the folder may hold captures that the index lacks. */
export type IndexState = "unchecked" | "rebuilding" | "complete";

export type CaptureQueue = {
  indexState(): IndexState;
  /** How far a rebuild has come, in whole percent. */
  rebuiltPercent(): number;
  shutter(): ShutterState;
  /** Captures accepted and not yet ready or failed. */
  pending(): number;
  /**
   * Starts the camera and the map request at once, unless the shutter is not free: then it does
   * nothing and gives null. The promise never rejects.
   */
  take(
    snapshot: Snapshot,
    startCamera: () => Promise<Exposure>,
    fetchMap?: () => Promise<Bytes | null>,
  ): Promise<void> | null;
  /** Finishes or fails whatever an earlier run left, and rebuilds the index where it lacks entries. */
  recover(): Promise<{ lost: number }>;
  retry(fileName: string): Promise<void>;
  subscribe(listener: () => void): () => void;
};

export const createCaptureQueue = (deps: CaptureDeps): CaptureQueue => {
  const { folder, index, series, withLock, withinTime, logError } = deps;
  const state = createStore(() => ({
    exposing: false,
    pending: 0,
    indexState: "unchecked" as IndexState,
    rebuiltPercent: 0,
  }));

  // One at a time, but a photo does not wait the minutes that a long clip takes.
  const lanes = { photo: pLimit(1), video: pLimit(1) };
  const finishInTurn = (job: FinishJob): Promise<void> =>
    lanes[job.entry.kind](() => {
      if (job.entry.attempts) index.put(job.entry);
      return finishCapture(deps, job);
    });

  const shutter = (): ShutterState => {
    const { exposing, pending } = state.getState();
    return exposing ? "exposing" : pending > MAX_WAITING ? "busy" : "free";
  };

  /** Stores what recovery would need after a kill, then finishes the capture. */
  const storeAndFinish = async (
    atPress: Snapshot,
    exposing: Promise<Exposure>,
    map: Promise<Bytes | null | undefined> | undefined,
  ): Promise<void> => {
    const entry = entryFromSnapshot(atPress);
    const names = namesOf(entry.fileName);
    index.put(entry);
    const { numbering, sign } =
      (await withinTime(NUMBER_LIMIT_MS, series.next()).catch(logError("numbering a capture"))) ??
      {};
    const snapshot = { ...atPress, numbering };
    // Without its snapshot on disk a capture cannot survive a kill, but it can still succeed.
    await folder
      .write(names.snapshot, [utf8(asciiJson(toStoredSnapshot(snapshot)))])
      .catch(logError("storing a snapshot"));
    const mapStored = map
      ?.then((bytes) => (bytes ? writeWhole(folder, names.map, [bytes]) : undefined))
      .catch(logError("storing a map"));

    let exposure: Exposure | undefined;
    try {
      exposure = await exposing;
      if (exposure.type === "file") await exposure.saveAs(names.raw);
    } catch (error) {
      await mapStored;
      if (!(await rescueInterrupted(deps, snapshot)))
        return markError(deps, entry, error, "camera");
      logError("recording")(error);
    }
    await mapStored;
    return finishInTurn({ snapshot, entry, exposure, sign });
  };

  const take: CaptureQueue["take"] = (snapshot, startCamera, fetchMap) => {
    if (shutter() !== "free") return null;
    const { fileName, kind } = snapshot.shot;
    state.setState(({ pending }) => ({ exposing: true, pending: pending + 1 }));
    const started = new Promise<Exposure>((resolve) => resolve(startCamera()));
    const exposing = kind === "photo" ? withinTime(EXPOSURE_LIMIT_MS, started) : started;
    const map = fetchMap?.().catch(logError("fetching a map"));
    const freeShutter = (): void => state.setState({ exposing: false });
    exposing.then(freeShutter, freeShutter);

    return withLock(fileName, () => storeAndFinish(snapshot, exposing, map))
      .catch(logError("saving a capture"))
      .finally(() => state.setState(({ pending }) => ({ pending: pending - 1 })));
  };

  const recover: CaptureQueue["recover"] = async () => {
    const failedBefore = new Set(
      index.all().flatMap(({ status, fileName }) => (status === "failed" ? fileName : [])),
    );
    const recovered: string[] = [];
    const jobs: Promise<void>[] = [];
    /** Resolves once the capture is in the index, without waiting for it to be finished. */
    const startRecovery = (listed: ListedCapture): Promise<void> =>
      new Promise((indexed) => {
        const finish = (job: FinishJob): Promise<void> => {
          indexed();
          return finishInTurn(job);
        };
        const recovery = withLock(listed[0], () => {
          recovered.push(listed[0]);
          return recoverCapture(deps, listed, "launch", finish);
        });
        jobs.push(recovery.catch(logError("recovering a capture")).then(indexed));
      });

    try {
      const captures = await capturesToRecover(deps);
      if (captures.some(([fileName]) => !index.get(fileName)))
        state.setState({ indexState: "rebuilding", rebuiltPercent: 0 });
      const onProgress = (done: number): void =>
        state.setState({ rebuiltPercent: Math.floor(100 * done) });
      await index.inBulk(() => mapWithProgress(captures, startRecovery, { onProgress }));
    } finally {
      state.setState({ indexState: "complete" });
    }
    await Promise.all(jobs);
    const isLost = (entry: Capture | undefined): boolean =>
      entry?.status === "failed" && entry.failure !== "manifest-lost";
    return {
      lost: recovered.filter((name) => !failedBefore.has(name) && isLost(index.get(name))).length,
    };
  };

  return {
    shutter,
    pending: () => state.getState().pending,
    take,
    indexState: () => state.getState().indexState,
    rebuiltPercent: () => state.getState().rebuiltPercent,
    recover,
    retry: (fileName) =>
      withLock(fileName, () => recoverCapture(deps, [fileName, []], "retry", finishInTurn)),
    subscribe: state.subscribe,
  };
};
