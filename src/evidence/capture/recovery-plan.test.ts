import { aSnapshot } from "../../../jest/fixtures";
import { entryFromSnapshot } from "./entries";
import { planRecovery } from "./recovery-plan";

const snapshot = aSnapshot();
const processing = entryFromSnapshot(snapshot);
const failed = { ...processing, status: "failed", failure: "processing" };
const ready = { status: "ready" };
const raw = { snapshot, hasRaw: true };

test.each([
  ["ready", { indexed: ready, hasMedia: true }, "tidy", "tidy"],
  ["ready, with its file gone", { indexed: ready }, "leave", "leave"],
  ["a raw frame and its snapshot", raw, "finish", "finish"],
  ["tried three times", { ...raw, indexed: { ...failed, attempts: 3 } }, "leave", "finish"],
  ["a failed clip", { ...raw, indexed: failed, fileName: "a.mp4" }, "leave", "finish"],
  ["no picture", { snapshot, indexed: processing }, "markFailed", "markFailed"],
  [
    "a damaged manifest",
    { snapshot, hasMedia: true, hasManifestFile: true },
    "markFailed",
    "markFailed",
  ],
])("%s", (_state, found, atLaunch, onRetry) => {
  const actions = ["launch", "retry"].map(
    (trigger) => planRecovery({ fileName: processing.fileName, ...found }, trigger).action,
  );
  expect(actions).toEqual([atLaunch, onRetry]);
});

test("a file with no facts is known by its name alone", () => {
  const fileName = "20270106T082009Z-1a2b3c4d.jpg";
  expect(planRecovery({ fileName, hasMedia: true }, "launch").entry).toEqual({
    fileName,
    kind: "photo",
    createdAt: "2027-01-06T08:20:09.000Z",
    status: "failed",
    failure: "manifest-lost",
    attempts: 0,
  });
});
