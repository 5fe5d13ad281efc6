import { createStore } from "zustand/vanilla";

import { type Capture, captureSchema, parseStored } from "../../validation";
import type { KeyValues, LogError } from "../ports";

const PREFIX = "capture.";

export type CaptureIndex = {
  /** Newest first. The same array comes back until something changes. */
  all(): Capture[];
  get(fileName: string): Capture | undefined;
  put(capture: Capture): void;
  drop(fileName: string): void;
  /** Picks up what another browser tab has stored. */
  refresh(): void;
  subscribe(listener: () => void): () => void;
};

/**
 * One key for each capture. The folder is the record and this is its cache: a damaged entry reads
 * as absent, one that cannot be stored is kept in memory, and recovery rebuilds both.
 */
export const createCaptureIndex = (store: KeyValues, logError: LogError): CaptureIndex => {
  const parsed = new Map<string, { text: string | undefined; capture: Capture | undefined }>();
  const unsaved = new Map<string, Capture>();
  // Undefined until the list is asked for.
  const list = createStore<{ sorted?: Capture[] }>(() => ({}));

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

  const all = (): Capture[] => {
    const state = list.getState();
    if (state.sorted) return state.sorted;
    const stored = store
      .keys()
      .flatMap((key) => (key.startsWith(PREFIX) ? [key.slice(PREFIX.length)] : []));
    const names = new Set([...stored, ...unsaved.keys()]);
    return (state.sorted = newestFirst(Array.from(names).flatMap((name) => get(name) ?? [])));
  };

  const changed = (fileName: string, capture?: Capture): void => {
    const others = list.getState().sorted?.filter((other) => other.fileName !== fileName);
    list.setState({ sorted: others && capture ? newestFirst([capture, ...others]) : others });
  };

  return {
    all,
    get,
    refresh: () => list.setState({ sorted: undefined }),
    put: (capture) => {
      try {
        store.set(PREFIX + capture.fileName, JSON.stringify(capture));
        unsaved.delete(capture.fileName);
      } catch (error) {
        logError("storing an index entry")(error);
        unsaved.set(capture.fileName, capture);
      }
      changed(capture.fileName, capture);
    },
    drop: (fileName) => {
      store.remove(PREFIX + fileName);
      unsaved.delete(fileName);
      parsed.delete(fileName);
      changed(fileName);
    },
    subscribe: list.subscribe,
  };
};
