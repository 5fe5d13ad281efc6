import { findingOf } from "../../../jest/checking";
import { aCapture, aSnapshot, deferred, memoryFile } from "../../../jest/fixtures";
import { opensslVerdict, scratchFile } from "../../../jest/judges";
import { emptyDisk, startRun } from "../../../jest/memory-capture-deps";

const manifestsIn = (disk) =>
  [...disk.files]
    .filter(([name]) => name.endsWith(".manifest.json"))
    .map(([, bytes]) => JSON.parse(bytes));
const numbersIn = (disk) => manifestsIn(disk).map(({ sequence }) => sequence);

const findingsIn = (disk) =>
  Promise.all(
    manifestsIn(disk).map(async ({ fileName }) => {
      const files = [fileName, `${fileName}.manifest.json`].map((name) =>
        memoryFile(name, disk.files.get(name)),
      );
      return findingOf(...files);
    }),
  );

const take = (run, options) =>
  Promise.race([run.queue.take(aSnapshot(options), run.camera("frame")), run.killed]);

const killedAt = async (disk, name, options) =>
  take(
    startRun(disk, (step) => (step.startsWith(name) ? "kill" : undefined)),
    options,
  );

test("captures are numbered from 1 across runs, and OpenSSL accepts their signatures", async () => {
  const disk = emptyDisk();
  for (const kind of ["photo", "video", "photo"]) await take(startRun(disk), { kind });
  expect(numbersIn(disk)).toEqual([1, 2, 3]);
  for (const manifest of manifestsIn(disk))
    expect(opensslVerdict(scratchFile("file", disk.files.get(manifest.fileName)), manifest)).toBe(
      "Verified OK",
    );
});

test.each(["kill", "fail"])(
  "a %s at any step, in a first or a later capture, never uses a number twice",
  async (blow) => {
    for (const earlier of [0, 1]) {
      for (let at = 0, reached = true; reached; at += 1) {
        const disk = emptyDisk();
        if (earlier) await take(startRun(disk));
        const hit = startRun(disk, (_step, index) => (index === at ? blow : undefined));
        await take(hit);
        reached = at < hit.steps.length;
        const next = startRun(disk);
        await Promise.all([take(next), next.queue.recover()]);

        const signed = manifestsIn(disk).filter(({ publicKey }) => publicKey);
        expect(new Set(signed.map(({ publicKey, sequence }) => publicKey + sequence)).size).toBe(
          signed.length,
        );
        const hadFrame =
          hit.steps.slice(0, at).includes("save raw") ||
          (blow === "fail" && hit.steps[at] !== "save raw");
        expect((await findingsIn(disk)).map(({ verdict }) => verdict)).toEqual(
          Array(earlier + 1 + hadFrame).fill("match"),
        );
      }
    }
  },
);

test("two tabs that press at once share one key and take different numbers", async () => {
  const disk = emptyDisk();
  await Promise.all([take(startRun(disk)), take(startRun(disk))]);
  expect([numbersIn(disk).sort(), disk.signingKeys.length]).toEqual([[1, 2], 1]);
});

test("a lost counter starts a new series", async () => {
  const disk = emptyDisk();
  await take(startRun(disk));
  delete disk.counter;
  await take(startRun(disk));
  const [before, after] = manifestsIn(disk);
  expect([after.sequence, after.publicKey === before.publicKey]).toEqual([1, false]);
});

test("a capture that is unfinished when a new series starts is signed by its own key", async () => {
  const disk = emptyDisk();
  await killedAt(disk, "sign");
  const run = startRun(disk);
  const [old, fresh] = [await run.deps.series.publicKey(), await run.deps.series.startNew(true)];
  await run.queue.recover();
  await take(run);
  expect(manifestsIn(disk)).toMatchObject([
    { publicKey: old, sequence: 1 },
    { publicKey: fresh, sequence: 1 },
  ]);
  expect(await findingsIn(disk)).toMatchObject([{ cautions: [] }, { cautions: [] }]);
  await run.deps.series.startNew(false);
  expect(disk.signingKeys).toHaveLength(1);
});

test.each(["photo", "video"])(
  "a %s whose key is gone before it is signed is kept, as unsigned",
  async (kind) => {
    const disk = emptyDisk();
    await killedAt(disk, "sign", { kind });
    disk.signingKeys = [];
    await startRun(disk).queue.recover();
    expect(await findingsIn(disk)).toMatchObject([
      { verdict: "match", cautions: [{ key: "unsigned" }] },
    ]);
  },
);

test("a key store that never answers costs no capture", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const disk = { ...emptyDisk(), seriesLock: deferred().promise };
  const taking = take(startRun(disk));
  await jest.advanceTimersByTimeAsync(3000);
  jest.useRealTimers();
  await taking;
  expect(numbersIn(disk)).toEqual([undefined]);
});

test("a file put in the place of an unfinished capture is not signed", async () => {
  const disk = emptyDisk();
  await killedAt(disk, "draw");
  const [{ fileName }] = startRun(disk).index.all();
  disk.files.set(fileName, (await aCapture()).bytes);
  await startRun(disk).queue.recover();
  expect(manifestsIn(disk)).toMatchObject([{ fileName, stampLines: ["frame"] }]);
});
