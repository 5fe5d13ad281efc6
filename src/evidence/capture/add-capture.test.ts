import { aCheckSet, pickOf, picksOf } from "../../../jest/checking";
import { aCapture } from "../../../jest/fixtures";
import { emptyDisk, startRun } from "../../../jest/memory-capture-deps";
import { addCapture, checkedCaptures } from "./add-capture";
import { refreshEntry } from "./stored-entry";

const checked = async (capture) =>
  checkedCaptures((await aCheckSet().add(picksOf(capture))).rows)[0];

const relaunch = async (disk) => {
  const run = startRun(disk);
  await run.queue.recover();
  return run;
};

test("a capture comes in byte for byte, marked as added, once, and stays so when the index is lost", async () => {
  const [disk, capture] = [emptyDisk(), await aCapture({ key: null })];
  const respelled = { ...capture.manifest, createdAt: "2027-01-06 12:00:01+0000" };
  capture.manifestText = Buffer.from(`\ufeff${JSON.stringify(respelled)}`, "utf16le");
  const run = startRun(disk);
  const match = await checked({ ...capture, name: "renamed.jpg" });
  expect([await addCapture(run.deps, match), await addCapture(run.deps, match)]).toEqual([
    "added",
    "present",
  ]);
  expect([disk.files.get(capture.name), disk.files.get(`${capture.name}.manifest.json`)]).toEqual([
    capture.bytes,
    capture.manifestText,
  ]);
  expect(run.steps.filter((step) => /^(series|sign)/.test(step))).toEqual([]);

  const entries = run.index.all();
  expect(entries).toMatchObject([
    { status: "ready", added: true, createdAt: capture.manifest.createdAt },
  ]);
  disk.keys.clear();
  expect((await relaunch(disk)).index.all()).toEqual(entries);
});

test("a manifest that is edited after its check comes in as it was checked", async () => {
  const [disk, capture] = [emptyDisk(), await aCapture()];
  const [file, manifest] = picksOf(capture);
  let onDisk = manifest;
  const { rows } = await aCheckSet().add([file, { ...manifest, open: () => onDisk.open() }]);
  onDisk = pickOf(manifest.name, JSON.stringify({ ...capture.manifest, address: "Elsewhere" }));
  expect(await addCapture(startRun(disk).deps, checkedCaptures(rows)[0])).toBe("added");
  expect(disk.files.get(manifest.name)).toEqual(Buffer.from(capture.manifestText));
});

test.each(["kill", "fail"])(
  "a %s at any step leaves the whole capture or nothing",
  async (blow) => {
    const capture = await aCapture();
    const match = await checked(capture);
    const endings = new Set();
    for (let at = 0, reached = true; reached; at += 1) {
      const disk = emptyDisk();
      const hit = startRun(disk, (_step, index) => (index === at ? blow : undefined));
      await Promise.race([addCapture(hit.deps, match).catch(() => {}), hit.killed]);
      reached = at < hit.steps.length;
      const { index } = await relaunch(disk);
      const left = [...disk.files.keys()].map((name) => name.replace(capture.name, "X")).sort();
      endings.add([...index.all().map(({ status }) => status), ...left].join(" "));
    }
    expect([...endings].sort()).toEqual(["", "ready X X.added X.manifest.json X.thumb"]);
  },
);

test.each([
  "../settings",
  "20270106T120001Z-1a2b3c4d.jpg.snapshot",
  "20270106T120001Z-1a2b3c4d.mp4",
])("a photo that calls itself %s is refused", async (fileName) => {
  const disk = emptyDisk();
  expect(
    await addCapture(startRun(disk).deps, await checked(await aCapture({ facts: { fileName } }))),
  ).toBe("refused");
  expect(disk.files.size).toBe(0);
});

test("it never replaces another file of the same name, and brings back a lost manifest", async () => {
  const [disk, capture] = [emptyDisk(), await aCapture()];
  const { deps, index } = startRun(disk);
  await addCapture(deps, await checked(capture));
  disk.files.delete(`${capture.name}.manifest.json`);
  expect(await refreshEntry(deps, capture.name)).toMatchObject({
    status: "failed",
    failure: "manifest-lost",
  });
  expect(
    await addCapture(deps, await checked(await aCapture({ facts: { fileName: capture.name } }))),
  ).toBe("refused");
  expect(await addCapture(deps, await checked(capture))).toBe("added");
  expect([disk.files.get(capture.name), index.get(capture.name).status]).toEqual([
    capture.bytes,
    "ready",
  ]);
});
