import { generateKeyPairSync, sign } from "node:crypto";

import { createCaptureIndex, createCaptureQueue, createSeries, namesOf } from "../src/evidence";
import { withinTime } from "../src/utils";
import { memoryFile, memoryKeyValues, OUTCOME, tinyJpeg } from "./fixtures";

export const emptyDisk = () => ({
  files: new Map(),
  keys: new Map(),
  locks: new Set(),
  signingKeys: [],
});

/**
 * One run of the app over `disk`. `fault(step)` is asked before every step that touches the outside,
 * and may answer "fail" (the step throws) or "kill" (it and all that follow never happen).
 * A write that is hit leaves half its bytes behind.
 */
export const startRun = (disk, fault = () => undefined) => {
  const { files } = disk;
  const run = { steps: [], settled: [], logged: [] };
  const held = new Set();
  let dead = false;
  let die;
  run.killed = new Promise((resolve) => (die = resolve));

  const meet = (name) => {
    if (dead) return "kill";
    run.steps.push(name);
    const outcome = fault(name, run.steps.length - 1);
    if (outcome === "kill") {
      dead = true;
      held.forEach((lock) => disk.locks.delete(lock));
      die();
    }
    return outcome;
  };
  const step = async (name, act, tear = () => {}) => {
    const wasDead = dead;
    const outcome = meet(name);
    if (!outcome) return act();
    if (!wasDead) tear();
    if (outcome === "fail") throw new Error(`${name} failed`);
    return new Promise(() => {});
  };

  const folder = {
    list: () => step("list", () => [...files.keys()]),
    has: (name) => step(`has ${name}`, () => files.has(name)),
    open: (name) =>
      step(`open ${name}`, () => {
        if (!files.has(name)) return null;
        const file = memoryFile(name, files.get(name));
        return { ...file, sha256: () => step(`hash ${name}`, file.sha256) };
      }),
    write: (name, parts) => {
      const bytes = Buffer.concat(parts);
      return step(
        `write ${name}`,
        () => void files.set(name, bytes),
        () => files.set(name, bytes.subarray(0, bytes.length >> 1)),
      );
    },
    append: (name, bytes) =>
      step(`append ${name}`, () => void files.set(name, Buffer.concat([files.get(name), bytes]))),
    copyIn: async (source, name) => folder.write(name, [await source.read(0, source.size)]),
    rename: (from, to) =>
      step(`rename ${to}`, () => {
        files.set(to, files.get(from));
        files.delete(from);
      }),
    remove: (name) => step(`remove ${name}`, () => void files.delete(name)),
  };

  const logError = () => (error) => void run.logged.push(error);
  const keys = memoryKeyValues(disk.keys);
  const set = (key, value) => {
    const outcome = meet(`index ${JSON.parse(value).status}`);
    if (outcome === "fail") throw new Error("The index is full");
    if (!outcome) keys.set(key, value);
  };

  const rawOf = ({ shot }) => {
    if (!files.has(namesOf(shot.fileName).raw)) throw new Error("No raw frame");
    return files.get(namesOf(shot.fileName).raw);
  };
  // The stamp's lines tell which raw frame and which map went into a capture.
  const stamper = {
    stampPhoto: (snapshot, map) =>
      step("draw", async () => ({
        ...OUTCOME,
        jpeg: await tinyJpeg(),
        stampLines: [rawOf(snapshot).toString(), ...(map ? [Buffer.from(map).toString()] : [])],
      })),
    stampVideo: async (snapshot, _map, target, trailer) => {
      const outcome = await step("draw", () => ({
        ...OUTCOME,
        durationSec: 2,
        stampLines: [rawOf(snapshot).toString()],
      }));
      await folder.write(target, [Buffer.from("\0\0\0\x08ftyp", "latin1"), trailer(outcome)]);
      return outcome;
    },
    rescueClip: ({ shot }) => step("rescue", () => files.has(`${shot.fileName}.part`)),
    thumbnail: () => step("thumbnail", () => Buffer.from("small")),
  };

  const series = createSeries({
    // Like a Web Lock, it is shared by the runs on one disk, and let go when its holder dies.
    exclusively: (work) => {
      const done = (disk.seriesLock ?? Promise.resolve()).then(work);
      disk.seriesLock = Promise.race([done.catch(() => {}), run.killed]);
      return done;
    },
    readCounter: () => step("series read counter", () => disk.counter),
    writeCounter: (counter) => step("series write counter", () => void (disk.counter = counter)),
    readKeys: () => step("series read keys", () => disk.signingKeys),
    writeKeys: (keys) => step("series write keys", () => void (disk.signingKeys = keys)),
    generateKey: async () => {
      const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
      return {
        point: publicKey.export({ type: "spki", format: "der" }).subarray(-65),
        secret: privateKey,
      };
    },
    sign: (key, message) =>
      step("sign", () => sign("sha256", message, { key, dsaEncoding: "ieee-p1363" })),
  });

  run.index = createCaptureIndex({ ...keys, set }, logError);
  run.deps = {
    folder,
    stamper,
    index: run.index,
    series,
    withLock: async (name, work) => {
      if (disk.locks.has(name)) return;
      disk.locks.add(name);
      held.add(name);
      await work().finally(() => {
        disk.locks.delete(name);
        held.delete(name);
      });
    },
    isOutOfSpace: async () => Boolean(disk.full),
    onSettled: (capture) => dead || run.settled.push(capture),
    withinTime,
    yieldIfBusy: async () => {},
    logError,
  };
  run.queue = createCaptureQueue(run.deps);
  /** A camera that delivers `frame`. Its file is moved into place, so it is never half there. */
  run.camera = (frame) => async () => ({
    type: "file",
    saveAs: (name) => step("save raw", () => void files.set(name, Buffer.from(frame))),
  });
  return run;
};
