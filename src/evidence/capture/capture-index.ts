import { createStore } from "zustand/vanilla";

import { type Capture, captureSchema, parseStored } from "../../validation";
import type { KeyValues, LogError } from "../ports";

const PREFIX = "capture.";
const BULK_GROUP = 250;
const NEWEST_NAMES = 32;

export type CaptureIndex = {
  /** Newest first. The same array comes back until something changes. */
  all(): Capture[];
  /** The first of `all`, found without reading the others. */
  newest(): Capture | undefined;
  names(): string[];
  get(fileName: string): Capture | undefined;
  put(capture: Capture): void;
  drop(fileName: string): void;
  /** Picks up what another browser tab has stored. */
  refresh(): void;
  /** While `work` runs, listeners hear of changes in groups and not one by one. */
  inBulk<T>(work: () => Promise<T>): Promise<T>;
  subscribe(listener: () => void): () => void;
};

/**
 * One key for each capture. The folder is the record and this is its cache: a damaged entry reads
 * as absent, one that cannot be stored is kept in memory, and recovery rebuilds both.
 */
export const createCaptureIndex = (store: KeyValues, logError: LogError): CaptureIndex => {
  const parsed = new Map<string, { text: string | undefined; capture: Capture | undefined }>();
  const unsaved = new Map<string, Capture>();
  const revision = createStore(() => 0);
  let sorted: Capture[] | undefined;
  /** The names that have changed since `sorted` was made. */
  const changed = new Set<string>();
  let [bulkJobs, untold] = [0, 0];

  const get = (fileName: string): Capture | undefined => {
    if (unsaved.has(fileName)) return unsaved.get(fileName);
    const text = store.get(PREFIX + fileName);
    const known = parsed.get(fileName);
    if (known && known.text === text) return known.capture;
    const stored = parseStored(captureSchema, text);
    const capture = stored?.fileName === fileName ? stored : undefined;
    parsed.set(fileName, { text, capture });
    return capture;
  };

  const newestFirst = (captures: Capture[]): Capture[] =>
    captures.sort((a, b) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0));

  const names = (): string[] => {
    const stored = store
      .keys()
      .flatMap((key) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : []));
    return Array.from(new Set([...stored, ...unsaved.keys()]));
  };

  const all = (): Capture[] => {
    if (sorted && changed.size === 0) return sorted;
    const toRead = sorted ? changed : names();
    const kept = sorted?.filter(({ fileName }) => !changed.has(fileName)) ?? [];
    sorted = newestFirst([...Array.from(toRead).flatMap((name) => get(name) ?? []), ...kept]);
    changed.clear();
    return sorted;
  };

  let found: { newest: Capture | undefined } | undefined;
  // A name starts with its time, to the second, and a second holds fewer captures than this.
  const newest = (): Capture | undefined =>
    sorted
      ? all()[0]
      : (found ??= {
          newest: newestFirst(
            names()
              .sort()
              .slice(-NEWEST_NAMES)
              .flatMap((name) => get(name) ?? []),
          )[0],
        }).newest;

  const tell = (): void => {
    found = undefined;
    untold = 0;
    revision.setState((before) => before + 1, true);
  };

  const markChanged = (fileName: string): void => {
    changed.add(fileName);
    if (bulkJobs === 0 || (untold += 1) >= BULK_GROUP) tell();
  };

  return {
    all,
    newest,
    names,
    get,
    refresh: () => {
      sorted = undefined;
      tell();
    },
    inBulk: (work) => {
      bulkJobs += 1;
      return work().finally(() => {
        bulkJobs -= 1;
        tell();
      });
    },
    put: (capture) => {
      try {
        store.set(PREFIX + capture.fileName, JSON.stringify(capture));
        unsaved.delete(capture.fileName);
        // Read back now, so that no screen has to parse thousands at once.
        get(capture.fileName);
      } catch (error) {
        logError("storing an index entry")(error);
        unsaved.set(capture.fileName, capture);
      }
      markChanged(capture.fileName);
    },
    drop: (fileName) => {
      store.remove(PREFIX + fileName);
      unsaved.delete(fileName);
      parsed.delete(fileName);
      markChanged(fileName);
    },
    subscribe: revision.subscribe,
  };
};
