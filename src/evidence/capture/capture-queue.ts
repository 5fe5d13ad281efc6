import type { CaptureKind, Snapshot } from "../../validation";
import { asciiJson, utf8 } from "../file/text";
import type { Bytes } from "../ports";
import { withinTime } from "../time-limit";
import { entryFromSnapshot } from "./entries";
import { finishCapture, markError } from "./finish";
import { writeWhole } from "./folder-io";
import { kindOf, namesOf } from "./names";
import { capturesToMend, type Finish, mendCapture } from "./recovery";
import type { Workshop } from "./workshop";

export const MAX_WAITING = 10;

/** A picture taken later than this is refused rather than given the time of the press. */
const EXPOSURE_LIMIT_MS = 10_000;

/** Puts the frame or clip that the camera has delivered where the darkroom will look for it. */
export type Secure = (rawName: string) => Promise<void>;

export type ShutterState = "free" | "exposing" | "busy";

export type CaptureQueue = {
  shutter(): ShutterState;
  /** Captures accepted and not yet ready or failed. */
  pending(): number;
  /**
   * Starts the camera and the map request at once, unless the shutter is not free: then it does
   * nothing and gives null. The promise never rejects.
   */
  take(
    snapshot: Snapshot,
    expose: () => Promise<Secure>,
    fetchMap?: () => Promise<Bytes | null>,
  ): Promise<void> | null;
  /** Finishes or fails whatever an earlier run left, and rebuilds the index where it lacks entries. */
  recover(): Promise<void>;
  retry(fileName: string): Promise<void>;
  subscribe(listener: () => void): () => void;
};

export const createCaptureQueue = (workshop: Workshop): CaptureQueue => {
  const { folder, index, claim, log } = workshop;
  const listeners = new Set<() => void>();
  const notify = (): void => listeners.forEach((listener) => listener());
  let exposing = false;
  let pending = 0;

  // One at a time, but a photo does not wait the minutes that a long clip takes.
  const lanes: Record<CaptureKind, Promise<void>> = {
    photo: Promise.resolve(),
    video: Promise.resolve(),
  };
  const finishInTurn: Finish = (snapshot, entry) =>
    (lanes[entry.kind] = lanes[entry.kind]
      .then(() => finishCapture(workshop, snapshot, entry))
      .catch(log));

  const shutter = (): ShutterState =>
    exposing ? "exposing" : pending > MAX_WAITING ? "busy" : "free";

  const take: CaptureQueue["take"] = (snapshot, expose, fetchMap) => {
    if (shutter() !== "free") return null;
    const entry = entryFromSnapshot(snapshot);
    const names = namesOf(entry.fileName);
    exposing = true;
    pending += 1;
    const started = new Promise<Secure>((resolve) => resolve(expose()));
    const exposure = entry.kind === "photo" ? withinTime(EXPOSURE_LIMIT_MS, started) : started;
    const map = fetchMap?.().catch(() => null);
    const release = (): void => {
      exposing = false;
      notify();
    };
    exposure.then(release, release);
    notify();

    const work = async (): Promise<void> => {
      index.put(entry);
      // Without its snapshot on disk a capture cannot survive a kill, but it can still succeed.
      await folder.write(names.snapshot, [utf8(asciiJson(snapshot))]).catch(log);
      const mapKept = map
        ?.then((bytes) => (bytes ? writeWhole(folder, names.map, [bytes]) : undefined))
        .catch(log);
      try {
        await (
          await exposure
        )(names.raw);
      } catch (error) {
        await mapKept;
        return markError(workshop, entry, error, "camera");
      }
      await mapKept;
      return finishInTurn(snapshot, entry);
    };
    return claim(entry.fileName, work)
      .catch(log)
      .finally(() => {
        pending -= 1;
        notify();
      });
  };

  const mend = (fileName: string, trigger: "launch" | "retry"): Promise<void> =>
    claim(fileName, () => mendCapture(workshop, fileName, finishInTurn, trigger));

  return {
    shutter,
    pending: () => pending,
    take,
    recover: async () => {
      const names = await capturesToMend(workshop);
      const mendAll = async (kind: CaptureKind): Promise<void> => {
        for (const name of names) if (kindOf(name) === kind) await mend(name, "launch").catch(log);
      };
      await Promise.all([mendAll("photo"), mendAll("video")]);
    },
    retry: (fileName) => mend(fileName, "retry"),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
