import { findingOf } from "../../../jest/checking";
import {
  aSnapshot,
  clockAt,
  deferred,
  memoryFile,
  NOON,
  OUTCOME,
  sensorsWith,
  sha256,
} from "../../../jest/fixtures";
import { emptyDisk, startRun } from "../../../jest/memory-capture-deps";
import { entryFromSnapshot } from "./entries";
import { removeCaptures, removeMissing } from "./removal";
import { refreshEntry } from "./stored-entry";

const manifestIn = (disk, { shot }) => JSON.parse(disk.files.get(`${shot.fileName}.manifest.json`));
const turn = () => new Promise((resolve) => setImmediate(resolve));

const expectReadyAndCorrect = async (disk, run, snapshot, frame) => {
  const { fileName } = snapshot.shot;
  const bytes = disk.files.get(fileName);
  const { clockDiffers, ...timeAndPlace } = snapshot.timeAndPlace;
  expect(run.index.get(fileName)).toMatchObject({
    status: "ready",
    sha256: sha256(bytes),
    sizeBytes: bytes.length,
  });
  expect(manifestIn(disk, snapshot)).toMatchObject({
    ...snapshot.shot,
    ...timeAndPlace,
    stampLines: [frame],
  });
  const finding = await findingOf(
    memoryFile(fileName, bytes),
    memoryFile("m", disk.files.get(`${fileName}.manifest.json`)),
  );
  expect(finding).toMatchObject({ verdict: "match", facts: { fileName } });
};

const withCaptures = async (count) => {
  const disk = emptyDisk();
  const run = startRun(disk);
  const snapshots = Array.from({ length: count }, () => aSnapshot());
  for (const snapshot of snapshots) await run.queue.take(snapshot, run.camera("frame"));
  return { disk, run, snapshots, names: snapshots.map(({ shot }) => shot.fileName) };
};

const restart = async (disk, fault) => {
  const run = startRun(disk, fault);
  await run.queue.recover();
  return run;
};

test("the steps come in order, and the hash is of the bytes read back", async () => {
  const { run, names } = await withCaptures(1);
  const steps = run.steps
    .map((step) => step.replace(names[0], "X"))
    .filter((step) => !/^(has |open|remove|series)/.test(step));
  expect(steps).toEqual([
    "index processing",
    "write X.snapshot",
    "save raw",
    "draw",
    "write X.part",
    "rename X",
    "hash X",
    "sign",
    "write X.manifest.json.part",
    "rename X.manifest.json",
    "thumbnail",
    "write X.thumb.part",
    "rename X.thumb",
    "index ready",
  ]);
});

describe.each(["photo", "video"])("a %s", (kind) => {
  test.each(["kill", "fail"])(
    "survives a %s at each step, and another at each step of its recovery",
    async (blow) => {
      const rehearsal = startRun(emptyDisk());
      await rehearsal.queue.take(aSnapshot({ kind }), rehearsal.camera("frame"));
      const rawSaved = rehearsal.steps.indexOf("save raw");
      const endings = new Set();

      // A kill before the first step has left nothing to recover.
      for (let at = blow === "kill" ? 1 : 0; at < rehearsal.steps.length; at += 1) {
        for (let again = -1, reached = true; reached; again += 1) {
          const disk = emptyDisk();
          const snapshot = aSnapshot({ kind });
          const { fileName } = snapshot.shot;
          const first = startRun(disk, (_step, index) => (index === at ? blow : undefined));
          await Promise.race([first.queue.take(snapshot, first.camera("frame")), first.killed]);
          const second = startRun(disk, (_step, index) => (index === again ? blow : undefined));
          await Promise.race([second.queue.recover().catch(() => {}), second.killed]);
          reached = again < second.steps.length;

          const last = await restart(disk);
          const { status } = last.index.get(fileName);
          endings.add(status);
          const notices = [first, second, last].flatMap((run) =>
            run.settled.map((capture) => capture.status),
          );
          expect(status === "ready" || notices.includes("failed")).toBe(true);
          expect(status === "ready" || !notices.includes("ready")).toBe(true);
          if (at <= rawSaved && status === "failed") continue;

          // Once the raw frame is safe, nothing is lost: a failed clip needs only its retry.
          if (kind === "video") await last.queue.retry(fileName);
          await expectReadyAndCorrect(disk, last, snapshot, "frame");
          expect([...disk.files.keys()].sort()).toEqual([
            fileName,
            `${fileName}.manifest.json`,
            `${fileName}.thumb`,
          ]);
        }
      }
      expect([...endings].sort()).toEqual(["failed", "ready"]);
    },
  );
});

test("a press during the exposure is refused, and starts nothing", async () => {
  const run = startRun(emptyDisk());
  const [sensor, second] = [deferred(), jest.fn()];
  const first = run.queue.take(aSnapshot(), () => sensor.promise);
  expect([run.queue.shutter(), run.queue.take(aSnapshot(), second)]).toEqual(["exposing", null]);
  sensor.resolve(await run.camera("frame")());
  await first;
  expect(second).not.toHaveBeenCalled();
  expect([run.queue.shutter(), run.index.all().length]).toEqual(["free", 1]);
});

test("a camera that never answers fails its capture and frees the shutter", async () => {
  jest.useFakeTimers();
  const run = startRun(emptyDisk());
  const taking = run.queue.take(aSnapshot(), () => deferred().promise);
  await jest.advanceTimersByTimeAsync(10_000);
  await taking;
  jest.useRealTimers();
  expect(run.settled).toMatchObject([{ status: "failed", failure: "camera" }]);
  expect(run.queue.shutter()).toBe("free");
});

test("of twenty quick presses, ten wait behind the first, and none swaps its facts", async () => {
  const disk = emptyDisk();
  const run = startRun(disk);
  const gate = deferred();
  const { stamper } = run.deps;
  const { stampPhoto } = stamper;
  stamper.stampPhoto = jest.fn((...args) => gate.promise.then(() => stampPhoto(...args)));

  const accepted = [];
  for (let press = 0; press < 20; press += 1) {
    const snapshot = aSnapshot({ sensors: sensorsWith({ lat: press }) });
    const done = run.queue.take(snapshot, run.camera(`frame ${press}`));
    if (done) accepted.push({ snapshot, done, press });
    await turn();
  }
  expect([accepted.length, run.queue.shutter()]).toEqual([11, "busy"]);
  expect(stamper.stampPhoto).toHaveBeenCalledTimes(1);
  gate.resolve();
  for (const { snapshot, done, press } of accepted) {
    await done;
    await expectReadyAndCorrect(disk, run, snapshot, `frame ${press}`);
  }
  expect(run.queue.shutter()).toBe("free");
});

test("the shutter does not wait for the map, which is kept with the raw frame", async () => {
  const disk = emptyDisk();
  const run = startRun(disk, (step) => (step === "draw" ? "kill" : undefined));
  const [snapshot, map] = [aSnapshot({ style: { showMap: true } }), deferred()];
  void run.queue.take(snapshot, run.camera("frame"), () => map.promise);
  await turn();
  expect(run.queue.shutter()).toBe("free");
  map.resolve(Buffer.from("map"));
  await run.killed;
  await restart(disk);
  expect(manifestIn(disk, snapshot).stampLines).toEqual(["frame", "map"]);
});

test("a full disk is named as the cause, and damages no earlier capture", async () => {
  const { disk, snapshots } = await withCaptures(1);
  disk.full = true;
  const run = startRun(disk, (step) => (step.startsWith("write") ? "fail" : undefined));
  await run.queue.take(aSnapshot(), run.camera("frame"));
  expect(run.settled).toMatchObject([{ status: "failed", failure: "no-space" }]);
  await expectReadyAndCorrect(disk, run, snapshots[0], "frame");
});

test("a frame that kills the app on every launch is given up after three", async () => {
  const disk = emptyDisk();
  const crash = (step) => (step === "draw" ? "kill" : undefined);
  const first = startRun(disk, crash);
  void first.queue.take(aSnapshot(), first.camera("frame"));
  await first.killed;
  const draws = [];
  for (let launch = 0; launch < 5; launch += 1) {
    const run = startRun(disk, crash);
    await Promise.race([run.queue.recover(), run.killed]);
    draws.push(run.steps.includes("draw"));
  }
  expect(draws).toEqual([true, true, true, false, false]);
  expect(startRun(disk).index.all()).toMatchObject([{ status: "failed" }]);
});

test("a clip killed between its last box and its rename is kept, whole", async () => {
  const [disk, snapshot] = [emptyDisk(), aSnapshot({ kind: "video" })];
  const first = startRun(disk, (step) =>
    step === `rename ${snapshot.shot.fileName}` ? "kill" : undefined,
  );
  const close = async (trailer) =>
    void disk.files.set(
      `${snapshot.shot.fileName}.part`,
      Buffer.concat([Buffer.from("\0\0\0\x08ftyp"), trailer]),
    );
  void first.queue.take(snapshot, async () => ({
    type: "clip",
    outcome: { ...OUTCOME, stampLines: ["live"] },
    close,
  }));
  await first.killed;
  await expectReadyAndCorrect(disk, await restart(disk), snapshot, "live");
  expect(manifestIn(disk, snapshot).cutShort).toBeUndefined();
});

test("recovery counts the captures that it finds lost, once", async () => {
  const { disk } = await withCaptures(1);
  for (const kind of ["photo", "video"]) {
    const run = startRun(disk, (step) => (step === "save raw" ? "kill" : undefined));
    await Promise.race([run.queue.take(aSnapshot({ kind }), run.camera("frame")), run.killed]);
  }
  expect([await startRun(disk).queue.recover(), await startRun(disk).queue.recover()]).toEqual([
    { lost: 2 },
    { lost: 0 },
  ]);
});

test("a second tab leaves the first tab's work alone", async () => {
  const disk = emptyDisk();
  const [first, snapshot, sensor] = [startRun(disk), aSnapshot(), deferred()];
  const taking = first.queue.take(snapshot, () => sensor.promise);
  await turn();
  const second = await restart(disk);
  expect(await removeMissing(second.deps)).toBe(0);
  expect(await removeCaptures(second.deps, [snapshot.shot.fileName])).toBe(0);
  sensor.resolve(await first.camera("frame")());
  await taking;
  expect(second.settled).toEqual([]);
  await expectReadyAndCorrect(disk, second, snapshot, "frame");
});

test.each([
  ["lost", (keys) => keys.clear()],
  [
    "damaged",
    (keys) =>
      [...keys.keys()].forEach((key, at) => keys.set(key, ["{", "null", '{"status":"ready"}'][at])),
  ],
])("a %s index is rebuilt from the folder", async (_state, harm) => {
  const { disk, run, names } = await withCaptures(3);
  const before = names.map(run.index.get);
  harm(disk.keys);
  const after = await restart(disk);
  expect(names.map(after.index.get)).toEqual(before);
  expect(after.index.all()).toHaveLength(3);
  expect(after.settled).toEqual([]);
});

test("a ready file that was altered is never hashed into its manifest", async () => {
  const { disk, names, snapshots } = await withCaptures(1);
  const { hash } = manifestIn(disk, snapshots[0]);
  disk.files.set(names[0], Buffer.concat([disk.files.get(names[0]), Buffer.of(0)]));
  disk.keys.clear();
  expect((await restart(disk)).index.all()).toMatchObject([{ sha256: hash }]);

  disk.keys.clear();
  disk.files.delete(`${names[0]}.manifest.json`);
  const run = await restart(disk);
  await run.queue.retry(names[0]);
  expect(run.index.all()).toMatchObject([
    { status: "failed", failure: "manifest-lost", location: { lat: 51.47788 } },
  ]);
  expect([disk.files.has(names[0]), disk.files.has(`${names[0]}.manifest.json`)]).toEqual([
    true,
    false,
  ]);
});

test("deleting removes the file, its manifest and its thumbnail, and no other", async () => {
  const { disk, run, names } = await withCaptures(2);
  expect(await removeCaptures(run.deps, [names[0]])).toBe(1);
  expect([...disk.files.keys()].map((name) => name.startsWith(names[1]))).toEqual([
    true,
    true,
    true,
  ]);
  expect((await restart(disk)).index.all()).toMatchObject([{ fileName: names[1] }]);
});

test("deleting everything leaves no stray manifest, thumbnail or swap file", async () => {
  const { disk, run, names } = await withCaptures(2);
  disk.files.set(`${names[0]}.snapshot.crswap`, Buffer.from("a position"));
  disk.files.delete(names[1]);
  run.index.drop(names[1]);
  expect(await removeCaptures(run.deps, [names[0]])).toBe(1);
  expect([disk.files.size, disk.keys.size]).toEqual([0, 0]);
});

test("the newest capture is found without reading the whole index", async () => {
  const run = startRun(emptyDisk());
  const put = (seconds) =>
    run.index.put(entryFromSnapshot(aSnapshot({ clock: clockAt(NOON + seconds * 1000) })));
  for (let second = 0; second < 200; second += 1) put((second * 7) % 200);
  for (const seconds of [200.1, 200.9, 200.5]) put(seconds);
  expect(run.index.newest().createdAt).toBe("2027-01-06T12:03:20.900Z");
  expect(run.index.newest()).toBe(run.index.all()[0]);
});

test("an index entry that disagrees with the folder gives way", async () => {
  const { run, names } = await withCaptures(1);
  const entry = run.index.get(names[0]);
  run.index.put({ ...entry, sha256: "0".repeat(64), location: null, exported: true });
  await refreshEntry(run.deps, names[0]);
  expect(run.index.all()).toEqual([{ ...entry, exported: true }]);
});

test("the index is complete once every capture is in it, without waiting for one to be finished", async () => {
  const { disk } = await withCaptures(2);
  const killed = startRun(disk, (step) => (step === "draw" ? "kill" : undefined));
  await Promise.race([killed.queue.take(aSnapshot(), killed.camera("frame")), killed.killed]);
  disk.keys.clear();
  const run = startRun(disk);
  run.deps.stamper.stampPhoto = () => deferred().promise;
  const stateNow = () => `${run.queue.indexState()} ${run.queue.rebuiltPercent()}`;
  const states = [stateNow()];
  run.queue.subscribe(() => states.push(stateNow()));
  void run.queue.recover();
  await turn();
  expect(states.join(", ")).toBe(
    "unchecked 0, rebuilding 0, rebuilding 33, rebuilding 66, rebuilding 100, complete 100",
  );
  expect(run.index.all()).toHaveLength(3);
});

test("cleanup marks a vanished capture missing and then removes it, but not on an error", async () => {
  const { disk, names } = await withCaptures(2);
  disk.files.delete(names[0]);
  const failing = startRun(disk, (step) => (step === "list" ? "fail" : undefined));
  await expect(removeMissing(failing.deps)).rejects.toThrow("list failed");

  const run = await restart(disk);
  expect(run.index.all()).toHaveLength(2);
  expect(await removeMissing(run.deps)).toBe(1);
  expect(run.steps).toContain("index missing");
  expect(run.index.all()).toMatchObject([{ fileName: names[1] }]);
});
