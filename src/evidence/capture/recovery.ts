import type { CaptureDeps } from "./capture-deps";
import { entryFromName } from "./entries";
import type { FinishJob } from "./finish";
import { inspectCapture, leftoversIn, type ListedCapture } from "./inspect";
import { rescueInterrupted } from "./interrupted-clip";
import { namesOf } from "./names";
import { planRecovery, type RecoveryTrigger } from "./recovery-plan";
import { removeListed } from "./removal";
import { ensureThumbnail, markFailed, markReady } from "./status";

/** Brings one capture to ready or failed from what the folder holds, never from a new fix. */
export const recoverCapture = async (
  deps: CaptureDeps,
  listed: ListedCapture,
  trigger: RecoveryTrigger,
  finish: (job: FinishJob) => Promise<void>,
): Promise<void> => {
  const [fileName, files] = listed;
  const { folder, index, series, logError } = deps;
  const tidy = async (): Promise<void> => {
    for (const name of leftoversIn(listed)) await folder.remove(name);
    if (!files.includes(namesOf(fileName).thumbnail))
      await ensureThumbnail(deps, entryFromName(fileName));
  };

  const found = await inspectCapture(deps, fileName);
  if (found.snapshot && !found.hasMedia && !found.hasRaw)
    found.hasRaw = await rescueInterrupted(deps, found.snapshot);
  const plan = planRecovery(found, trigger);
  switch (plan.action) {
    case "leave":
      return;
    case "discard":
      return removeListed(deps, listed);
    case "tidy":
      return tidy();
    case "reindex":
      index.put(plan.entry);
      return tidy();
    case "markReady":
      await ensureThumbnail(deps, plan.entry);
      return markReady(deps, plan.entry);
    case "finish": {
      const { entry, snapshot } = plan;
      // The attempt is counted when its turn comes, so that one bad frame does not use up the others'.
      index.put({ ...entry, attempts: (entry.attempts ?? 1) - 1 });
      const signer = snapshot.numbering && series.signerFor(snapshot.numbering.publicKey);
      return finish({
        entry,
        snapshot,
        sign: await signer?.catch(logError("reading the signing key")),
      });
    }
    case "markFailed":
      return markFailed(deps, plan.entry);
  }
};
